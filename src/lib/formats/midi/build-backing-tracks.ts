import type { BackingNote, BackingTrack } from '../../score/score';
import { createTickConverter } from '../../score/tempo-map';
import type { Task } from '../../task';
import type { ScoreGrid } from '../conductor';
import { ITEMS_PER_STEP } from '../task-steps';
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

  for (let startIndex = 0; startIndex < notes.length; startIndex += ITEMS_PER_STEP) {
    yield startIndex / notes.length;
    const endIndex = Math.min(notes.length, startIndex + ITEMS_PER_STEP);
    for (let index = startIndex; index < endIndex; index++) {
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
      const scaledVelocity = volume === DEFAULT_VOLUME ? velocity : Math.ceil((velocity * volume) / DEFAULT_VOLUME);
      (notesByProgram[trackProgram ?? program] ??= []).push({
        timeMs,
        durationMs: getTimeMs(endTick) - timeMs,
        pitch,
        velocity: scaledVelocity > 127 ? 127 : scaledVelocity,
      });
    }
  }
  return notesByProgram.flatMap((programNotes, index) => ({
    name: getStreamName(stream),
    program: index,
    notes: programNotes,
  }));
}
