import type { PlayedBar } from './build-timeline';
import {
  type Conventions,
  TICKS_PER_QUARTER,
  type WrittenBeat,
  type WrittenNote,
  type WrittenTrack,
  type WrittenVoice,
} from './written-score';
import type { Swing } from '../../score/score';
import type { Task } from '../../task';

const BARS_PER_STEP = 8;
const MAX_GRACE_NOTE_COUNT = 16;

/** A beat at one position in playback order. Ticks count from the start of the score and can be fractional. */
export type PlayedBeat = {
  beat: WrittenBeat;
  /** The notes of the grace beats that lead into this beat, in order. */
  graceNotes: readonly WrittenNote[];
  /** Written bar index plus the fraction of that bar. */
  barPosition: number;
  writtenTick: number;
  /** `startTick` and `endTick` include swing. */
  startTick: number;
  endTick: number;
};

export type BeatVisitor = (playedBeat: PlayedBeat) => void;

type VoiceState = { visitBeat: BeatVisitor; graceNotes: readonly WrittenNote[] };

const NO_NOTES: readonly WrittenNote[] = [];

/** Visits the beats and rests of `track` in playback order. Each voice of each staff gets its own visitor. */
export function* visitBeats(
  track: WrittenTrack,
  playedBars: PlayedBar[],
  createVisitor: () => BeatVisitor,
): Task<void> {
  const statesByStaff = track.staves.map((): VoiceState[] => []);
  for (let barIndex = 0; barIndex < playedBars.length; barIndex++) {
    if (barIndex % BARS_PER_STEP === 0) yield barIndex / playedBars.length;
    const playedBar = playedBars[barIndex];
    for (let staffIndex = 0; staffIndex < statesByStaff.length; staffIndex++) {
      const states = statesByStaff[staffIndex];
      const voices = track.staves[staffIndex][playedBar.writtenIndex];
      for (let voiceIndex = 0; voiceIndex < voices.length; voiceIndex++) {
        if (voices[voiceIndex].length === 0) continue;
        states[voiceIndex] ??= { visitBeat: createVisitor(), graceNotes: NO_NOTES };
        visitVoice(voices[voiceIndex], playedBar, states[voiceIndex]);
      }
    }
  }
}

function visitVoice(voice: WrittenVoice, bar: PlayedBar, state: VoiceState): void {
  let offsetTicks = 0;
  let startDelayTicks = 0;
  for (let index = 0; index < voice.length; index++) {
    const beat = voice[index];
    if (beat.durationTicks === 0) {
      state.graceNotes = [...state.graceNotes, ...beat.notes].slice(-MAX_GRACE_NOTE_COUNT);
      continue;
    }
    const writtenTick = bar.startTick + offsetTicks;
    const endDelayTicks = bar.swing ? getSwingDelayTicks(voice, index, offsetTicks, bar.swing, bar.conventions) : 0;
    state.visitBeat({
      beat,
      graceNotes: state.graceNotes,
      barPosition: bar.writtenIndex + offsetTicks / (bar.endTick - bar.startTick),
      writtenTick,
      startTick: writtenTick + startDelayTicks,
      endTick: writtenTick + beat.durationTicks + endDelayTicks,
    });
    state.graceNotes = NO_NOTES;
    offsetTicks += beat.durationTicks;
    startDelayTicks = endDelayTicks;
  }
}

/** Returns how far swing moves the end of the beat at `index`: 0 unless it ends on an off-beat that is not subdivided. */
function getSwingDelayTicks(
  voice: WrittenVoice,
  index: number,
  offsetTicks: number,
  { unitTicks, firstFraction }: Swing,
  conventions: Conventions,
): number {
  const { durationTicks } = voice[index];
  if (Math.round(offsetTicks + durationTicks) % (2 * unitTicks) !== unitTicks) return 0;
  const nextTicks = voice.find((beat, beatIndex) => beatIndex > index && beat.durationTicks > 0)?.durationTicks ?? 0;
  const isSwung = [durationTicks, nextTicks].every((ticks) =>
    conventions === 'guitarPro' ? ticks === unitTicks : Math.round(ticks) >= unitTicks,
  );
  return isSwung ? Math.round(2 * unitTicks * firstFraction) - unitTicks : 0;
}

/** Returns the number of strokes of each note of `beat`. A tremolo has at least two. */
export function getStrokeCount({ durationTicks, tremoloSlashCount }: WrittenBeat): number {
  if (tremoloSlashCount === 0) return 1;
  return Math.max(2, Math.round((durationTicks / TICKS_PER_QUARTER) * 2 ** tremoloSlashCount));
}
