import { findLowerBound } from '../../binary-search';
import { createBarLocator } from '../../score/bars';
import type { LaneId } from '../../score/lanes';
import type { NoteEvent, Score } from '../../score/score';
import { convertTickToMs, createTickConverter } from '../../score/tempo-map';
import type { Task } from '../../task';
import type { ScoreGrid } from '../conductor';
import { assertWithinLimit, ParseError } from '../parse-error';
import { ITEMS_PER_STEP, mapTasks } from '../task-steps';
import { DOUBLE_KICK, isSustain, KICK, type Chart, type DrumTrack, type RollPhrase, type TickSpan } from './chart';
import { createLaneMapper, getDrumType, type LaneMapper } from './lane-mapping';
import type { Metadata } from './metadata';
import { DIFFICULTIES } from './song';

const NORMAL_VELOCITY = 96;
const ACCENT = { dynamic: 'accent', velocity: 127 } as const;
const GHOST = { dynamic: 'ghost', velocity: 40 } as const;

/** `noteCount` accumulates over all difficulties. */
type BuildContext = {
  grid: ScoreGrid;
  mapPad: LaneMapper;
  hasDynamics: boolean;
  hasSustains: boolean;
  noteCount: number;
};

/** Turns the game pads of either chart format into the bars and one drum part per difficulty with notes. */
export function* buildDrumParts(
  chart: Chart,
  ini: Metadata,
): Task<ScoreGrid & Pick<Score, 'drumParts' | 'freePlaySpans'>> {
  const { tracks, conductor, ticksPerQuarter, fixedBpm, hasDynamics } = chart;
  const lastTick = Math.max(...tracks.map(({ chords }) => chords.findLast((chord) => chord.pads !== 0)?.tick ?? -1));
  if (lastTick < 0) throw new ParseError('noDrums', 'no difficulty has a drum note');

  const grid = conductor.buildGrid(ticksPerQuarter, lastTick, fixedBpm);
  yield 0;
  const drumType = getDrumType(chart, ini);
  const mapPad = createLaneMapper(drumType, chart.format);
  const context: BuildContext = { grid, mapPad, hasDynamics, hasSustains: drumType === 'fiveLane', noteCount: 0 };
  const noteLists = yield* mapTasks(tracks, (track) => buildNotes(track, context));
  const parts = noteLists.map((notes, index) => ({ name: DIFFICULTIES[index], notes }));
  const drumParts = parts.filter((part) => part.notes.length > 0);
  const ending = findBigRockEnding(chart);
  if (!ending) return { ...grid, drumParts };
  for (const notes of noteLists) markFreePlay(notes, ending);
  const span = { startMs: convertTickToMs(grid, ending.startTick), endMs: convertTickToMs(grid, ending.endTick) };
  return { ...grid, drumParts, freePlaySpans: [span] };
}

/** A fill phrase before the coda only activates a game's bonus, and its notes are played as written. */
function findBigRockEnding({ tracks, codaTick }: Chart): TickSpan | undefined {
  return tracks.flatMap(({ fills }) => fills).find(({ startTick }) => startTick >= codaTick);
}

function markFreePlay(notes: readonly NoteEvent[], { startTick, endTick }: TickSpan): void {
  const startIndex = findLowerBound(notes, startTick, (note) => note.tick);
  for (let index = startIndex; index < notes.length && notes[index].tick < endTick; index++) {
    notes[index].isFreePlay = true;
  }
}

/** A sustain is a roll of sixteenth notes on its pad. */
function markSustain(note: NoteEvent, endTick: number, grid: ScoreGrid): void {
  note.ornament = 'roll';
  note.rollEndMs = convertTickToMs(grid, endTick);
  note.rollStrokeMs = convertTickToMs(grid, note.tick + grid.ticksPerQuarter / 4) - note.timeMs;
}

/** Returns the end tick of each sustain, keyed by its start tick and pad. */
function getSustainEndTicks({ sustains }: DrumTrack, { hasSustains, grid }: BuildContext): Map<string, number> {
  if (!hasSustains) return new Map();
  const heldNotes = sustains.filter(({ startTick, endTick }) => isSustain(endTick - startTick, grid.ticksPerQuarter));
  return new Map(heldNotes.map(({ startTick, endTick, pad }) => [`${startTick} ${pad}`, endTick]));
}

function* buildNotes(track: DrumTrack, context: BuildContext): Task<NoteEvent[]> {
  const { chords, discoEvents, rolls } = track;
  const sustainEndTicks = getSustainEndTicks(track, context);
  const hasSustains = sustainEndTicks.size > 0;
  const { grid, mapPad, hasDynamics } = context;
  const getTimeMs = createTickConverter(grid);
  const getBarIndex = createBarLocator(grid.bars);
  const notes: NoteEvent[] = [];
  let discoIndex = 0;
  let isFlipped = false;

  for (let index = 0; index < chords.length; index++) {
    if (index % ITEMS_PER_STEP === 0) {
      assertWithinLimit('noteCount', context.noteCount + notes.length);
      yield index / chords.length;
    }
    const chord = chords[index];
    const { tick, pads, accents, ghosts } = chord;
    while (discoIndex < discoEvents.length && discoEvents[discoIndex].tick <= tick) {
      isFlipped = discoEvents[discoIndex++].isFlipped;
    }
    const timeMs = getTimeMs(tick);
    const bar = getBarIndex(tick);
    // A flam takes both hands, so only the first hand pad of a chord receives it.
    let isFlamPending = chord.isFlam;

    // A double kick that coincides with a kick is that kick.
    let remainingPads = pads & KICK ? pads & ~DOUBLE_KICK : pads;
    while (remainingPads !== 0) {
      const lowestPad = remainingPads & -remainingPads;
      remainingPads ^= lowestPad;
      const { lane, alternativeLane } = mapPad(lowestPad, chord, isFlipped);
      const note: NoteEvent = { timeMs, tick, lane, velocity: NORMAL_VELOCITY, bar };
      if (alternativeLane) note.alternativeLane = alternativeLane;
      if (lowestPad === DOUBLE_KICK) note.articulation = 'doubleKick';
      else if (chord.hihatArticulation && lane === 'hihat') note.articulation = chord.hihatArticulation;
      if (hasDynamics && (accents | ghosts) & lowestPad) Object.assign(note, accents & lowestPad ? ACCENT : GHOST);
      if (isFlamPending && lane !== 'kick') {
        note.ornament = 'flam';
        isFlamPending = false;
      }
      const sustainEndTick = hasSustains ? sustainEndTicks.get(`${tick} ${lowestPad}`) : undefined;
      if (sustainEndTick) markSustain(note, sustainEndTick, grid);
      notes.push(note);
    }
  }

  context.noteCount += notes.length;
  assertWithinLimit('noteCount', context.noteCount);
  let markedEndTick = 0;
  for (const roll of rolls) {
    markRoll(notes, { ...roll, startTick: Math.max(roll.startTick, markedEndTick) });
    markedEndTick = Math.max(markedEndTick, roll.endTick);
    yield 1;
  }
  return notes;
}

/**
 * A roll phrase does not name its pads: they are the `padCount` hand lanes with the most strokes in it. Every stroke
 * stays a note, and the first of each rolled lane carries the roll.
 */
function markRoll(notes: readonly NoteEvent[], { startTick, endTick, padCount }: RollPhrase): void {
  const lanes = new Map<LaneId, { firstNote: NoteEvent; lastNote: NoteEvent; strokeCount: number }>();
  const startIndex = findLowerBound(notes, startTick, (note) => note.tick);
  for (let index = startIndex; index < notes.length && notes[index].tick < endTick; index++) {
    const note = notes[index];
    const { firstNote = note, strokeCount = 0 } = lanes.get(note.lane) ?? {};
    if (note.lane !== 'kick') lanes.set(note.lane, { firstNote, lastNote: note, strokeCount: strokeCount + 1 });
  }
  const rolledLanes = [...lanes.values()]
    .filter(({ strokeCount }) => strokeCount > 1)
    .sort((first, second) => second.strokeCount - first.strokeCount)
    .slice(0, padCount);
  for (const { firstNote, lastNote } of rolledLanes) {
    firstNote.ornament = 'roll';
    firstNote.rollEndMs = lastNote.timeMs;
  }
}
