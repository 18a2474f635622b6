import type { AudioBuffer, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import { getInstrumentName, type Instrument, INSTRUMENTS, selectSample, SUSTAIN_LOOP } from '@/lib/audio/instruments';
import { getVelocityGain } from '@/lib/audio/velocity';
import type { ScheduledBackingNote } from '@/lib/engine/playback-output';
import { GENERAL_MIDI_KIT, OTHER_PERCUSSION_PITCHES, PERCUSSION_PROGRAM } from '@/lib/score/general-midi';
import { getDrumVoice } from '@/lib/score/voices';

import { TrackBuses } from './bus';
import type { SampleBank } from './sample-bank';
import { startDrumStroke } from './start-drum-stroke';
import { createVoiceNodes, type VoiceNodes, VoicePool } from './voice-pool';

const MAX_POLYPHONY = 48;

/** Plays the backing tracks of a score. */
export class BackingSampler {
  readonly voices: VoicePool;
  readonly trackBuses: TrackBuses;

  private readonly context: BaseAudioContext;
  private readonly sampleBank: SampleBank;

  constructor(context: BaseAudioContext, destination: AudioNode, sampleBank: SampleBank) {
    this.context = context;
    this.sampleBank = sampleBank;
    this.voices = new VoicePool(context, MAX_POLYPHONY);
    this.trackBuses = new TrackBuses(context, destination);
  }

  scheduleNote(note: ScheduledBackingNote): void {
    if (note.program === PERCUSSION_PROGRAM) this.schedulePercussionNote(note);
    else this.schedulePitchedNote(note);
  }

  private schedulePercussionNote({ trackIndex, pitch, velocity, timeMs }: ScheduledBackingNote): void {
    const destination = this.trackBuses.getInput(trackIndex);
    const startSeconds = Math.max(0, timeMs / 1000);
    const createNodes = (sample: AudioBuffer): VoiceNodes => createVoiceNodes(this.context, sample);
    const kitNote = GENERAL_MIDI_KIT[pitch];
    if (kitNote) {
      const voice = getDrumVoice(kitNote.lane, kitNote.articulation);
      startDrumStroke(this.voices, this.sampleBank, { voice, velocity, startSeconds, destination }, createNodes);
      return;
    }
    const sample = this.sampleBank.getSamples('percussion').at(OTHER_PERCUSSION_PITCHES.indexOf(pitch));
    if (!sample) return;
    const gain = getVelocityGain(velocity);
    this.voices.startVoice(() => createNodes(sample), {
      destination,
      gain,
      startSeconds,
      durationSeconds: sample.duration,
    });
  }

  private schedulePitchedNote({
    trackIndex,
    program,
    pitch,
    velocity,
    timeMs,
    durationMs,
  }: ScheduledBackingNote): void {
    const name = getInstrumentName(program);
    if (!name) return;
    const instrument = INSTRUMENTS[name];
    const { sampleIndex, playbackRate } = selectSample(instrument, pitch);
    const sample = this.sampleBank.getSamples(name).at(sampleIndex);
    if (!sample) return;
    const maxDurationSeconds = instrument.isSustained ? Infinity : sample.duration / playbackRate;
    this.voices.startVoice(() => this.createNoteNodes(sample, playbackRate, instrument), {
      destination: this.trackBuses.getInput(trackIndex),
      gain: getVelocityGain(velocity),
      startSeconds: Math.max(0, timeMs / 1000),
      durationSeconds: Math.min(durationMs / 1000, maxDurationSeconds),
      releaseTimeConstantSeconds: instrument.releaseMs / 1000,
    });
  }

  private createNoteNodes(sample: AudioBuffer, playbackRate: number, { isSustained }: Instrument): VoiceNodes {
    const { source, envelope } = createVoiceNodes(this.context, sample);
    source.playbackRate.value = playbackRate;
    if (isSustained) {
      // Assigning a buffer resets the native `loopEnd`, so the loop is set afterwards.
      source.loop = true;
      source.loopStart = SUSTAIN_LOOP.startSeconds;
      source.loopEnd = SUSTAIN_LOOP.endSeconds;
    }
    return { source, envelope };
  }
}
