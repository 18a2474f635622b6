import { buildChartScore } from './chart-form';
import { CHART_LESSONS } from './chart-lessons';
import { DOT_LESSONS } from './dot-lessons';
import { DYNAMICS_LESSONS } from './dynamics-lessons';
import type { Exercise } from './exercise';
import { FILL_LESSONS } from './fill-lessons';
import { GROOVE_LESSONS } from './groove-lessons';
import { HIHAT_LESSONS } from './hihat-lessons';
import { INDEPENDENCE_LESSONS } from './independence-lessons';
import { KICK_LESSONS } from './kick-lessons';
import type { LessonSource } from './lesson-source';
import { METER_LESSONS } from './meter-lessons';
import { SIXTEENTH_LESSONS } from './sixteenth-lessons';
import { SNARE_LESSONS } from './snare-lessons';
import { STYLE_LESSONS } from './style-lessons';
import { TRIPLET_LESSONS } from './triplet-lessons';
import { COURSE_OUTLINE, getLessonIndex, type LessonUnitId, type OutlineLesson } from '../progress/course-outline';
import { STAR_THRESHOLDS } from '../progress/lesson-rewards';
import { buildBackingNotes } from '../score/accompaniment';
import { getBeatBpm } from '../score/bars';
import { buildPatternScore, countRowBars, selectRowBars } from '../score/pattern';
import type { BackingTrack, Bar, BarRange, Score } from '../score/score';

const LESSON_SOURCES: Record<LessonUnitId, LessonSource[]> = {
  hihat: HIHAT_LESSONS,
  snare: SNARE_LESSONS,
  kick: KICK_LESSONS,
  grooves: GROOVE_LESSONS,
  dynamics: DYNAMICS_LESSONS,
  dots: DOT_LESSONS,
  sixteenths: SIXTEENTH_LESSONS,
  fills: FILL_LESSONS,
  triplets: TRIPLET_LESSONS,
  meters: METER_LESSONS,
  independence: INDEPENDENCE_LESSONS,
  styles: STYLE_LESSONS,
  charts: CHART_LESSONS,
};

export type Lesson = OutlineLesson &
  Exercise & {
    passAccuracy: number;
    /** The bars that "Listen first" plays. */
    demo: BarRange;
  };

/** What a card shows of a lesson. `score` is the excerpt that shows what it teaches. */
export type LessonCover = Pick<Exercise, 'title' | 'bpm' | 'score'>;

function getLessonSource({ unit, order }: OutlineLesson): LessonSource {
  return LESSON_SOURCES[unit][order - 1];
}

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
  if (!outline) return null;
  const source = getLessonSource(outline);
  const { title, text, form, newSymbols = [] } = source;
  const score = form ? buildChartScore(source, form) : buildPatternScore(source);
  return {
    ...outline,
    title,
    text,
    newSymbols,
    bpm: getBeatBpm(score, score.bars[0]),
    notation: score.drumParts[0].notes,
    passAccuracy: STAR_THRESHOLDS[0],
    score: { ...score, backingTracks: buildBackingTracks(source, score.bars) },
    demo: { startBar: 0, endBar: form ? score.bars.length : countRowBars(source.rows) },
    hasCounts: !source.hidesCounts,
    isChart: form !== undefined,
  };
}

/** A chart's cover has a second bar, because its signs span two. */
function buildCoverScore(source: LessonSource): Score {
  const { form, coverBarIndex = 0 } = source;
  const barIndices = form ? [coverBarIndex, coverBarIndex + 1] : [coverBarIndex];
  const pattern = { ...source, rows: selectRowBars(source.rows, barIndices), barCount: barIndices.length };
  if (!form) return buildPatternScore(pattern);
  const barMarks = form.split('|');
  return buildChartScore(pattern, barIndices.map((index) => barMarks[index]).join('|'));
}

/** Builds no backing and only the cover's bars, so that a list of lessons is quick to show. */
export function buildLessonCover(lesson: OutlineLesson): LessonCover {
  const source = getLessonSource(lesson);
  const score = buildCoverScore(source);
  return { title: source.title, bpm: getBeatBpm(score, score.bars[0]), score };
}

export function findLessonTitle(lessonId: string): string | undefined {
  const outline = COURSE_OUTLINE.find(({ id }) => id === lessonId);
  return outline && getLessonSource(outline).title;
}

/** Returns the id of the lesson after `lessonId`, or undefined after the last. */
export function getFollowingLessonId(lessonId: string): string | undefined {
  return COURSE_OUTLINE[getLessonIndex(lessonId) + 1]?.id;
}
