import { type DrumModuleProfile, findPadTarget } from './drum-module-profile';
import { getPacketTimeMs, type MidiPacket } from './midi-packet';
import { getTargetVoice, type PadTarget } from './pad-zones';
import { createParserState, type MidiMessage, parseMidiMessages } from './parse-midi-messages';
import { getTriggerFilter, type TriggerFilters } from './trigger-filters';
import { PEDAL_CROSSTALK_MS } from '../engine/lane-hit';
import { CYMBAL_LANES, type LaneId } from '../score/lanes';
import type { DrumVoice } from '../score/voices';

const FOOT_CONTROLLER = 4;

type DecoderSettings = { profile: DrumModuleProfile; triggerFilters: TriggerFilters };

type TimedNote = { channel: number; note: number; velocity: number; timestampMs: number };

/** A note-on and its classification. A note below the minimum velocity is judged only against soft notes. */
export type DecodedNote = TimedNote &
  (
    | { kind: 'hit' | 'belowMinVelocity'; target: PadTarget; voice: DrumVoice; isPenaltyExempt: boolean }
    | { kind: 'pedal' | 'retrigger'; target: PadTarget }
    | { kind: 'unmapped'; target: null }
  );

export type KitEvent = DecodedNote | { kind: 'choke'; note: number; lane: LaneId };

/** Turns the byte stream of one device into mapped and filtered events, in constant memory. */
export class KitDecoder {
  private readonly parserState = createParserState();
  private readonly lastHitTimesMs: Partial<Record<LaneId, number>> = {};
  private lastPedalTimeMs = -Infinity;
  /** The latest value of controller 4. While it is null, the note number selects the hi-hat voice. */
  private pedalPosition: number | null = null;

  decodePacket(packet: MidiPacket, settings: DecoderSettings): KitEvent[] {
    const timestampMs = getPacketTimeMs(packet);
    return parseMidiMessages(this.parserState, packet.bytes)
      .map((message) => this.decodeMessage(message, timestampMs, settings))
      .filter((event) => event !== null);
  }

  private decodeMessage(message: MidiMessage, timestampMs: number, settings: DecoderSettings): KitEvent | null {
    switch (message.kind) {
      case 'noteOn':
        return this.decodeNote({ ...message, timestampMs }, settings);
      case 'controlChange':
        if (message.controller === FOOT_CONTROLLER) this.pedalPosition = message.value;
        return null;
      case 'aftertouch': {
        const { note, pressure } = message;
        const lane = settings.profile.mapping[note];
        return lane && CYMBAL_LANES.includes(lane) && pressure > 0 ? { kind: 'choke', note, lane } : null;
      }
    }
  }

  private decodeNote(timedNote: TimedNote, { profile, triggerFilters }: DecoderSettings): DecodedNote {
    const { note, velocity, timestampMs } = timedNote;
    const target = findPadTarget(profile, note);
    if (!target) return { ...timedNote, kind: 'unmapped', target };
    if (target.zone === 'pedal') {
      this.lastPedalTimeMs = timestampMs;
      return { ...timedNote, kind: 'pedal', target };
    }

    const { lane } = target;
    const { minVelocity, retriggerMs } = getTriggerFilter(triggerFilters, lane);
    const intervalMs = Math.abs(timestampMs - (this.lastHitTimesMs[lane] ?? -Infinity));
    if (intervalMs < retriggerMs) return { ...timedNote, kind: 'retrigger', target };
    const voice = this.selectVoice(target, profile);
    if (velocity < minVelocity) return { ...timedNote, kind: 'belowMinVelocity', target, voice, isPenaltyExempt: true };

    this.lastHitTimesMs[lane] = timestampMs;
    const isPenaltyExempt = lane === 'hihat' && Math.abs(timestampMs - this.lastPedalTimeMs) <= PEDAL_CROSSTALK_MS;
    return { ...timedNote, kind: 'hit', target, voice, isPenaltyExempt };
  }

  private selectVoice(target: PadTarget, { hihatClosedThreshold }: DrumModuleProfile): DrumVoice {
    if (target.lane !== 'hihat' || this.pedalPosition === null) return getTargetVoice(target);
    return this.pedalPosition >= hihatClosedThreshold ? 'hihatClosed' : 'hihatOpen';
  }
}
