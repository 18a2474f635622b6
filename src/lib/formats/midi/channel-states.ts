import type { Task } from '../../task';
import { ITEMS_PER_STEP } from '../task-steps';
import { CHANNEL_COUNT, DRUM_CHANNEL } from './midi-codes';

export const DEFAULT_VOLUME = 100;

const GM2_DRUM_BANK = 120;
const GM2_MELODY_BANK = 121;
const XG_DRUM_BANK = 127;

/** SysEx prefixes; `null` matches any device number or part. */
const GM_RESET = [0x7e, null, 0x09];
const GS_RESET = [0x41, null, 0x42, 0x12, 0x40, 0x00, 0x7f];
const GS_PART_MODE = [0x41, null, 0x42, 0x12, 0x40, null, 0x15];
const XG_RESET = [0x43, null, 0x4c, 0x00, 0x00, 0x7e];
const XG_PART_MODE = [0x43, null, 0x4c, 0x08, null, 0x07];
const GS_PART_CHANNELS = [9, 0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];

export type ChannelEvent =
  | { tick: number; type: 'bank' | 'program' | 'volume' | 'partMode'; channel: number; value: number }
  | { tick: number; type: 'reset'; isXg: boolean };

/** The settings of a channel from `tick` until its next state. */
export type ChannelState = { tick: number; isDrum: boolean; bank: number | undefined; program: number; volume: number };

/** Returns the event for a SysEx message that changes a `ChannelState`. */
export function parseSysex(tick: number, payload: Uint8Array): ChannelEvent | undefined {
  const hasPrefix = (prefix: (number | null)[]): boolean =>
    prefix.every((byte, index) => byte === null || byte === payload[index]);
  if (hasPrefix(XG_RESET)) return { tick, type: 'reset', isXg: true };
  if (hasPrefix(GM_RESET) || hasPrefix(GS_RESET)) return { tick, type: 'reset', isXg: false };
  if (hasPrefix(XG_PART_MODE) && payload[4] < CHANNEL_COUNT) {
    return { tick, type: 'partMode', channel: payload[4], value: payload[6] };
  }
  if (hasPrefix(GS_PART_MODE) && payload[5] >> 4 === 1) {
    return { tick, type: 'partMode', channel: GS_PART_CHANNELS[payload[5] & 0x0f], value: payload[7] };
  }
  return undefined;
}

/** Replays `events`, sorted by tick, and returns the successive states of each channel. */
export function* buildChannelStates(events: readonly ChannelEvent[]): Task<ChannelState[][]> {
  const channelStates = Array.from({ length: CHANNEL_COUNT }, (_, channel): ChannelState[] => [
    { tick: 0, isDrum: channel === DRUM_CHANNEL, bank: undefined, program: 0, volume: DEFAULT_VOLUME },
  ]);
  const getLastState = (channel: number): ChannelState => channelStates[channel][channelStates[channel].length - 1];
  const openState = (channel: number, tick: number): ChannelState => {
    const lastState = getLastState(channel);
    if (lastState.tick >= tick) return lastState;
    const { isDrum, bank, program, volume } = lastState;
    const state = { tick, isDrum, bank, program, volume };
    channelStates[channel].push(state);
    return state;
  };

  let isXg = false;
  for (let index = 0; index < events.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / events.length;
    const event = events[index];
    if (event.type === 'reset') {
      // Files send the resets of several standards in a row, so a later one does not leave XG mode.
      isXg ||= event.isXg;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const { tick, isDrum } = getLastState(channel);
        if (tick < event.tick && isDrum !== (channel === DRUM_CHANNEL)) {
          Object.assign(openState(channel, event.tick), { isDrum: !isDrum, bank: undefined });
        }
      }
      continue;
    }
    const state = openState(event.channel, event.tick);
    if (event.type === 'partMode') Object.assign(state, { isDrum: event.value > 0, bank: undefined });
    else state[event.type] = event.value;
    if (event.type === 'program') state.isDrum = isDrumAfterProgramChange(state, event.channel, isXg);
  }
  return channelStates;
}

/** A bank selection takes effect at the next program change. */
function isDrumAfterProgramChange({ bank, isDrum }: ChannelState, channel: number, isXg: boolean): boolean {
  if (bank === GM2_DRUM_BANK || (isXg && bank === XG_DRUM_BANK)) return true;
  if (bank === GM2_MELODY_BANK) return false;
  // Sequencers send bank 0 on every channel, which must not turn channel 10 melodic.
  return isXg && bank !== undefined && channel !== DRUM_CHANNEL ? false : isDrum;
}
