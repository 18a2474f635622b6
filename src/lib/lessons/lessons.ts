import type { DrumSymbol } from './drum-symbols';
import { GROOVE_LESSONS } from './groove-lessons';
import { HIHAT_LESSONS } from './hihat-lessons';
import { KICK_LESSONS } from './kick-lessons';
import type { LessonSource } from './lesson-source';
import { SNARE_LESSONS } from './snare-lessons';
import { COURSE_OUTLINE, LESSON_UNITS, type LessonUnitId } from '../progress/course-outline';
import { STAR_THRESHOLDS } from '../progress/lesson-rewards';
import { buildBackingNotes } from '../score/accompaniment';
import { buildPatternScore, countRowBars } from '../score/pattern';
import type { BackingTrack, Bar, BarRange, NoteEvent, Score } from '../score/score';

const LESSON_SOURCES: Record<LessonUnitId, LessonSource[]> = {
  hihat: HIHAT_LESSONS,
  snare: SNARE_LESSONS,
  kick: KICK_LESSONS,
  grooves: GROOVE_LESSONS,
};

export type Lesson = {
  id: string;
  unit: LessonUnitId;
  unitTitle: string;
  order: number;
  title: string;
  text: string;
  notation: NoteEvent[];
  bpm: number;
  passAccuracy: number;
  score: Score;
  /** The bars that "Listen first" plays. */
  demo: BarRange;
  newSymbols: DrumSymbol[];
  hasCounts: boolean;
};

function buildBackingTracks({ backing }: LessonSource, bars: readonly Bar[]): BackingTrack[] {
  if (!backing) return [];
  const { chords, bass, keys } = backing;
  return [
    {
      name: 'Bass',
      program: 33,
      notes: buildBackingNotes(bars, { chords, figure: bass, lowestPitch: 33, velocity: 96 }),
    },
    {
      name: 'Keys',
      program: 4,
      notes: buildBackingNotes(bars, { chords, figure: keys, lowestPitch: 55, velocity: 70 }),
    },
  ];
}

/** Builds the lesson with `lessonId`, or returns null when the course has none. */
export function buildLesson(lessonId: string): Lesson | null {
  const outline = COURSE_OUTLINE.find(({ id }) => id === lessonId);
  const unit = LESSON_UNITS.find(({ id }) => id === outline?.unit);
  if (!outline || !unit) return null;
  const source = LESSON_SOURCES[outline.unit][outline.order - 1];
  const { title, text, bpm, newSymbols = [] } = source;
  const score = buildPatternScore(source);
  return {
    ...outline,
    title,
    text,
    bpm,
    newSymbols,
    unitTitle: unit.title,
    notation: score.drumParts[0].notes,
    passAccuracy: STAR_THRESHOLDS[0],
    score: { ...score, backingTracks: buildBackingTracks(source, score.bars) },
    demo: { startBar: 0, endBar: countRowBars(source.rows) },
    hasCounts: !source.hidesCounts,
  };
}

export function findLessonTitle(lessonId: string): string | undefined {
  const outline = COURSE_OUTLINE.find(({ id }) => id === lessonId);
  return outline && LESSON_SOURCES[outline.unit][outline.order - 1].title;
}

/** Returns the id of the lesson after `lessonId`, or undefined after the last. */
export function getFollowingLessonId(lessonId: string): string | undefined {
  return COURSE_OUTLINE[COURSE_OUTLINE.findIndex(({ id }) => id === lessonId) + 1]?.id;
}
