import { createNanoEvents } from 'nanoevents';

import { getProgramSampleSet } from '@/lib/audio/sample-sets';
import { getErrorMessage } from '@/lib/format-text';
import { DRUM_VOICES, type DrumVoice } from '@/lib/score/voices';

import type { AudioHost, ReportWarning } from './audio-host';
import type { AudioOutput } from './audio-output';
import { BackingSampler } from './backing-sampler';
import { Bus } from './bus';
import { DrumSampler } from './drum-sampler';
import { Metronome } from './metronome';
import { RecordingController } from './recording/recording-controller';
import { SampleBank } from './sample-bank';

/** 6 dB of headroom: the native destination rescales each block above 1.0, which is audible as distortion. */
const MAX_MASTER_GAIN = 0.5;
/** A hit that has waited longer than this for the session to activate is dropped. */
const MAX_HIT_DELAY_MS = 250;

/** Builds the audio graph on `host.context`. */
export function createAudioOutput(host: AudioHost): AudioOutput {
  const { context, session } = host;
  const events = createNanoEvents<{ warning: (message: string) => void }>();
  const reportWarning: ReportWarning = (operation, error) =>
    events.emit('warning', `${operation} failed: ${getErrorMessage(error)}`);

  const masterBus = new Bus(context, context.destination, MAX_MASTER_GAIN);
  const metronomeBus = new Bus(context, masterBus.input, 1);
  const sampleBank = new SampleBank(host, reportWarning);
  const drums = new DrumSampler(context, masterBus.input, sampleBank);
  const backing = new BackingSampler(context, masterBus.input, sampleBank);
  const metronome = new Metronome(context, metronomeBus.input);
  const recordings = new RecordingController(context, masterBus.input, reportWarning);
  const scheduledPools = [drums.scheduledVoices, backing.voices, metronome.voices];

  async function playDrumAfterActivation(voice: DrumVoice, velocity: number): Promise<void> {
    const deadlineMs = performance.now() + MAX_HIT_DELAY_MS;
    try {
      await session.activateSession();
      if (session.isRunning() && performance.now() <= deadlineMs) drums.playDrum(voice, velocity);
    } catch (error) {
      reportWarning('Activating the audio session', error);
    }
  }

  return {
    async preparePlayback(backingTracks) {
      const instrumentNames = backingTracks.flatMap(({ program }) => getProgramSampleSet(program) ?? []);
      await Promise.all([session.activateSession(), sampleBank.loadSampleSets([...DRUM_VOICES, ...instrumentNames])]);
      drums.prepareLiveVoices();
    },
    async setSoundPack(soundPack) {
      await sampleBank.setSoundPack(soundPack);
      if (session.isRunning()) drums.prepareLiveVoices();
    },
    playDrum(voice, velocity) {
      // A suspended native context does not drain its graph queue, and a full queue blocks the JavaScript thread.
      if (session.isRunning()) drums.playDrum(voice, velocity);
      else void playDrumAfterActivation(voice, velocity);
    },
    cancelScheduledSounds(fromTimeMs) {
      for (const pool of scheduledPools) pool.cancelVoices(fromTimeMs / 1000);
      recordings.engineStream.endSpans(fromTimeMs);
    },
    stopScheduledSounds() {
      for (const pool of scheduledPools) pool.stopVoices();
      recordings.engineStream.stopSpans();
    },
    getCurrentTimeMs: () => context.currentTime * 1000,
    chokeCymbal: (lane) => drums.chokeCymbal(lane),
    stopLiveDrums: () => drums.liveVoices.stopVoices(),
    scheduleDrum: (voice, velocity, timeMs) => drums.scheduleDrum(voice, velocity, timeMs),
    scheduleClick: (kind, timeMs) => metronome.scheduleClick(kind, timeMs),
    scheduleBackingNote: (note) => backing.scheduleNote(note),
    scheduleRecording: (span) => recordings.engineStream.scheduleSpan(span),
    loadRecording: (files, options) => recordings.loadRecording(files, options),
    setMasterVolume: (volume) => masterBus.setGain(volume * MAX_MASTER_GAIN),
    setMetronomeVolume: (volume) => metronomeBus.setGain(volume),
    setBackingVolumes: (volumes) => backing.trackBuses.setGains(volumes),
    setMixingWithOthers: (isEnabled) => session.setMixingWithOthers(isEnabled),
    subscribeToInterruptions: (listener) => session.subscribeToInterruptions(listener),
    subscribeToWarnings: (listener) => events.on('warning', listener),
  };
}
