import { findLowerBound } from '../binary-search';
import { getDepthScale, getLaneOffset, type HighwayLayout, projectPoint } from './highway-layout';
import type { HighwayTrack } from './highway-track';
import { getNoteGrade, type NoteGrades } from '../engine/grades';
import type { PlaybackPosition } from '../engine/timeline';
import { clamp } from '../math';
import type { LaneId } from '../score/lanes';

/** Score time from the strike line to the far end at scroll speed 1. */
const BASE_LOOKAHEAD_MS = 2200;
const MISSED_FADE_MS = 650;
const UNJUDGED_FADE_MS = 220;
/** Fraction of the lookahead over which notes and lines fade in at the far end. */
const FADE_IN_DEPTH = 0.22;
/** Keeps an event that floating-point error puts just before a bar line inside the bar that it starts. */
const BOUNDARY_EPSILON_MS = 1e-6;

export type HighwayView = {
  position: PlaybackPosition;
  grades: NoteGrades;
  loop: { startMs: number; endMs: number } | null;
  scrollSpeed: number;
  isSightReading: boolean;
};

export type VisibleNote = {
  x: number;
  y: number;
  scale: number;
  opacity: number;
  styleIndex: number;
  isMissed: boolean;
  /** A kick that spans the highway, centred at `x`. */
  isKickBar: boolean;
};
export type VisibleRoll = { lane: LaneId; topY: number; bottomY: number };
export type VisibleLine = { y: number; halfWidth: number; opacity: number; isBarLine: boolean };

/** Each list is ordered from near to far. */
export type HighwayGeometry = { notes: VisibleNote[]; rolls: VisibleRoll[]; lines: VisibleLine[] };

/** The visible part `[fromMs, toMs)` of one loop pass. Every time is in the score time of that pass. */
type PassWindow = {
  passIndex: number;
  fromMs: number;
  toMs: number;
  strikeMs: number;
  lookaheadMs: number;
  /** Notes with a later `revealMs` are hidden. */
  revealedMs: number;
};

function getPassWindows({ position, loop, scrollSpeed, isSightReading }: HighwayView): PassWindow[] {
  'worklet';
  const lookaheadMs = BASE_LOOKAHEAD_MS / scrollSpeed;
  const { startMs, endMs } = loop ?? { startMs: -Infinity, endMs: Infinity };
  const loopMs = loop ? endMs - startMs : 0;
  const isCountingIn = position.scrollTimeMs < position.timeMs;
  const firstOffset = loop && position.passIndex > 0 && !isCountingIn ? -1 : 0;
  const lastOffset = loop ? Math.max(0, Math.floor((position.scrollTimeMs + lookaheadMs - startMs) / loopMs)) : 0;
  const windows: PassWindow[] = [];
  for (let offset = firstOffset; offset <= lastOffset; offset++) {
    const strikeMs = position.scrollTimeMs - offset * loopMs;
    const entryMs = isCountingIn && offset === 0 ? position.timeMs : startMs;
    windows.push({
      passIndex: position.passIndex + offset,
      fromMs: Math.max(entryMs, strikeMs - MISSED_FADE_MS) - BOUNDARY_EPSILON_MS,
      toMs: Math.min(endMs, strikeMs + lookaheadMs) - BOUNDARY_EPSILON_MS,
      strikeMs,
      lookaheadMs,
      revealedMs: isSightReading ? position.timeMs - offset * loopMs : Infinity,
    });
  }
  return windows;
}

function findEventIndex(events: readonly { timeMs: number }[], timeMs: number): number {
  'worklet';
  return findLowerBound(events, timeMs, (event) => event.timeMs);
}

function getScale(layout: HighwayLayout, { strikeMs, lookaheadMs }: PassWindow, timeMs: number): number {
  'worklet';
  return getDepthScale(layout, (timeMs - strikeMs) / lookaheadMs);
}

function getOpacity({ strikeMs, lookaheadMs }: PassWindow, timeMs: number, fadeOutMs: number): number {
  'worklet';
  const aheadMs = timeMs - strikeMs;
  return clamp(aheadMs < 0 ? 1 - (aheadMs / fadeOutMs) ** 2 : (1 - aheadMs / lookaheadMs) / FADE_IN_DEPTH, 0, 1);
}

function getNotes({ notes }: HighwayTrack, layout: HighwayLayout, pass: PassWindow, grades: NoteGrades): VisibleNote[] {
  'worklet';
  const visibleNotes: VisibleNote[] = [];
  const endIndex = findEventIndex(notes, pass.toMs);
  for (let index = findEventIndex(notes, pass.fromMs); index < endIndex; index++) {
    const { timeMs, revealMs, lane, styleIndex } = notes[index];
    const isKickBar = lane === 'kick' && layout.hasKickBar;
    if (!isKickBar && !layout.lanes.includes(lane)) continue;
    const grade = getNoteGrade(grades, index, pass.passIndex);
    const isMissed = grade === 'miss';
    const opacity = getOpacity(pass, timeMs, isMissed ? MISSED_FADE_MS : UNJUDGED_FADE_MS);
    if ((grade !== null && !isMissed) || revealMs > pass.revealedMs || opacity === 0) continue;
    const scale = getScale(layout, pass, timeMs);
    const { x, y } = projectPoint(layout, isKickBar ? 0 : getLaneOffset(layout, lane), scale);
    visibleNotes.push({ x, y, scale, opacity, styleIndex, isMissed, isKickBar });
  }
  return visibleNotes;
}

function getRolls({ rolls, maxRollDurationMs }: HighwayTrack, layout: HighwayLayout, pass: PassWindow): VisibleRoll[] {
  'worklet';
  const fromMs = Math.max(pass.fromMs, pass.strikeMs);
  return rolls
    .slice(findEventIndex(rolls, fromMs - maxRollDurationMs), findEventIndex(rolls, pass.toMs))
    .filter(({ endMs, revealMs }) => Math.min(endMs, pass.toMs) > fromMs && revealMs <= pass.revealedMs)
    .filter(({ lane }) => layout.lanes.includes(lane))
    .map(({ lane, timeMs, endMs }) => ({
      lane,
      topY: projectPoint(layout, 0, getScale(layout, pass, Math.min(endMs, pass.toMs))).y,
      bottomY: projectPoint(layout, 0, getScale(layout, pass, Math.max(timeMs, fromMs))).y,
    }));
}

function getLines({ lines }: HighwayTrack, layout: HighwayLayout, pass: PassWindow, fromMs: number): VisibleLine[] {
  'worklet';
  return lines.slice(findEventIndex(lines, fromMs), findEventIndex(lines, pass.toMs)).map(({ timeMs, isBarLine }) => {
    const { x, y } = projectPoint(layout, layout.lanes.length / 2, getScale(layout, pass, timeMs));
    return { y, halfWidth: x - layout.centerX, opacity: getOpacity(pass, timeMs, UNJUDGED_FADE_MS), isBarLine };
  });
}

/** Returns what one frame shows. Its cost depends on the visible range, not on the length of `track`. */
export function getHighwayGeometry(track: HighwayTrack, layout: HighwayLayout, view: HighwayView): HighwayGeometry {
  'worklet';
  const geometry: HighwayGeometry = { notes: [], rolls: [], lines: [] };
  getPassWindows(view).forEach((pass, index) => {
    // The nearest window also has the lines before its entry point, which carry the pulse of a count-in.
    const linesFromMs = index === 0 ? pass.strikeMs : Math.max(pass.fromMs, pass.strikeMs);
    geometry.notes = geometry.notes.concat(getNotes(track, layout, pass, view.grades));
    geometry.rolls = geometry.rolls.concat(getRolls(track, layout, pass));
    geometry.lines = geometry.lines.concat(getLines(track, layout, pass, linesFromMs));
  });
  return geometry;
}
