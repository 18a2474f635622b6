import type { BackingNote, BackingTrack } from '../../score/score';
import type { Task } from '../../task';
import type { ScoreGrid } from '../conductor';
import { ITEMS_PER_STEP } from '../task-steps';
import { createTickConverter } from '../tick-locator';
import { type ChannelState, DEFAULT_VOLUME } from './channel-states';
import type { NoteStream } from './read-sequence';

export function getStreamName({ trackName, channel }: NoteStream): string {
  return trackName || `Channel ${channel + 1}`;
}

/** Returns one backing track for each program that `stream` plays with. `states` are those of its channel. */
export function* buildBackingTracks(
  stream: NoteStream,
  states: readonly ChannelState[],
  grid: ScoreGrid,
): Task<BackingTrack[]> {
  const { notes } = stream;
  const getTimeMs = createTickConverter(grid);
  const notesByProgram: BackingNote[][] = [];
  let { program, volume } = states[0];
  let chordTick = 0;
  let timeMs = 0;
  let stateIndex = 0;
  let stateEndTick = states[1]?.tick ?? Infinity;

  for (let index = 0; index < notes.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / notes.length;
    const { tick, endTick = tick + grid.ticksPerQuarter, pitch, velocity, trackProgram } = notes[index];
    while (tick >= stateEndTick) {
      ({ program, volume } = states[++stateIndex]);
      stateEndTick = states[stateIndex + 1]?.tick ?? Infinity;
    }
    if (volume === 0) continue;
    if (tick !== chordTick) {
      chordTick = tick;
      timeMs = getTimeMs(tick);
    }
    (notesByProgram[trackProgram ?? program] ??= []).push({
      timeMs,
      durationMs: getTimeMs(endTick) - timeMs,
      pitch,
      velocity: volume === DEFAULT_VOLUME ? velocity : Math.min(127, Math.ceil((velocity * volume) / DEFAULT_VOLUME)),
    });
  }
  return notesByProgram.flatMap((programNotes, index) => ({
    name: getStreamName(stream),
    program: index,
    notes: programNotes,
  }));
}
