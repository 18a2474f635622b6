import { addDays } from 'date-fns/addDays';

import { addPassageRun } from '@/lib/passages/passage-progress';
import { addPlanRun } from '@/lib/plan/advance-plan';
import { buildPlan } from '@/lib/plan/build-plan';
import { listStudentSongs } from '@/lib/plan/list-student-songs';
import { type Assignment, findNextStepIndex, type Plan, type PlanLength } from '@/lib/plan/plan';
import { addReviewRun, INITIAL_REVIEWS } from '@/lib/plan/practice-reviews';
import type { Activity } from '@/lib/progress/activity';
import { applyRun, getNextRunNumber } from '@/lib/progress/apply-run';
import { getDayKey } from '@/lib/progress/calendar-days';
import { getLessonIndex } from '@/lib/progress/course-outline';
import { TEMPO_LEVELS } from '@/lib/progress/lesson-rewards';
import { getDueDrillLevel, getLessonAccess } from '@/lib/progress/profile';
import { createRunRecord } from '@/lib/progress/run-record';

import { createDrillActivity, createLessonActivity, createRudimentActivity, createSheetActivity } from './activities';
import { createRunResult, INITIAL_PROGRESS } from './progress-state';

/** A Monday. */
const FIRST_DAY = new Date(2027, 0, 4, 18);
const NOTE_COUNT = 100;

export const SONG_OUTLINE = [
  { id: 'fast-fill', kind: 'fill', number: 2 },
  { id: 'chorus', kind: 'groove', number: 2 },
  { id: 'slow-fill', kind: 'fill', number: 1 },
  { id: 'verse', kind: 'groove', number: 1 },
] as const;

type RunOptions = { accuracy?: number; rate?: number; cleanTempo?: number | null; kickBiasMs?: number };

/** Holds one student's progress, and applies runs to it in the way that `recordRun` does. */
export class SimulatedStudent {
  progress = INITIAL_PROGRESS;
  reviews = INITIAL_REVIEWS;
  filePassages = [];
  plan: Plan | null = null;
  dayIndex = 0;

  startPlan(lengthMinutes: PlanLength = 10): Plan {
    const todayKey = getDayKey(addDays(FIRST_DAY, this.dayIndex));
    const files = this.filePassages.length > 0 ? [{ key: 'sheet-key', value: this.filePassages }] : [];
    const songs = listStudentSongs(files, this.progress.history.recentRuns, todayKey);
    this.plan = buildPlan({ ...this.progress, reviews: this.reviews, songs, todayKey }, lengthMinutes);
    return this.plan;
  }

  playRun(activity: Activity, { accuracy = 1, rate = 1, cleanTempo = null, kickBiasMs = 0 }: RunOptions = {}) {
    const perfect = Math.round(accuracy * NOTE_COUNT);
    const result = createRunResult({ perfect, miss: NOTE_COUNT - perfect, minRate: rate });
    const options = { cleanTempo, now: addDays(FIRST_DAY, this.dayIndex), runNumber: getNextRunNumber(this.progress) };
    const createTiming = (biasMs: number) => ({ hitCount: 30, biasMs, spreadMs: 12 });
    const laneTimings = { kick: createTiming(5 + kickBiasMs), snare: createTiming(5), hihat: createTiming(5) };
    const run = { ...createRunRecord(activity, result, options), laneTimings };
    const previous = { ...this.progress, filePassages: this.filePassages };
    this.progress = applyRun(this.progress, run);
    this.reviews = addReviewRun(this.reviews, run);
    this.filePassages = [...addPassageRun(this.filePassages, run)];
    this.plan &&= addPlanRun(this.plan, run, previous, { ...this.progress, filePassages: this.filePassages });
  }

  playPassage(id: string, options: RunOptions) {
    this.playRun(createSheetActivity({ passage: { id, outline: [...SONG_OUTLINE] } }), options);
  }
}

/** `skill` is on the scale of the course: the index of the lesson that the student plays at 85 %. */
export type StudentModel = {
  lengthMinutes: PlanLength;
  initialSkill: number;
  skillPerDay: number;
  kickBiasMs?: number;
  /** Runs before the first plan. */
  prepareStudent?: (student: SimulatedStudent) => void;
  isAbsent?: (dayIndex: number) => boolean;
};

function playAssignment(student: SimulatedStudent, assignment: Assignment, model: StudentModel, skill: number) {
  const { profile } = student.progress;
  const noise = 0.06 * Math.sin(12.9898 * getNextRunNumber(student.progress));
  const getOptions = (difficulty: number) => ({
    accuracy: Math.min(1, Math.max(0.2, 0.85 + 0.025 * (skill - difficulty) + noise)),
    kickBiasMs: model.kickBiasMs,
  });
  if (assignment.kind === 'rudiment') {
    student.playRun(createRudimentActivity(assignment.rudimentId, assignment.bpm), getOptions(assignment.bpm - 60));
  } else if (assignment.kind === 'drill') {
    const level = getDueDrillLevel(profile);
    student.playRun(createDrillActivity(level), getOptions(5 * level));
  } else if (assignment.kind === 'lesson') {
    const { lessonId, tempoLevel } = assignment;
    if (getLessonAccess(profile, lessonId) !== 'unlocked') throw new Error(`lessonId ${lessonId} is not unlocked`);
    const options = getOptions(getLessonIndex(lessonId) + 8 * (tempoLevel - 1));
    student.playRun(createLessonActivity(lessonId), { ...options, rate: TEMPO_LEVELS[tempoLevel - 1].rate });
  } else {
    const index = Math.max(
      0,
      SONG_OUTLINE.findIndex(({ id }) => id === assignment.passage?.id),
    );
    const cleanTempo = Math.min(100, 5 * Math.round((30 + 10 * index + skill) / 5));
    student.playPassage(SONG_OUTLINE[index].id, { ...getOptions(skill), rate: 0.6, cleanTempo });
  }
}

/** Plays every step of each day's plan, and returns the finished plans with their day index. */
export function simulateStudent(model: StudentModel, dayCount = 90) {
  const student = new SimulatedStudent();
  const days: { dayIndex: number; plan: Plan }[] = [];
  model.prepareStudent?.(student);
  for (; student.dayIndex < dayCount; student.dayIndex++) {
    if (model.isAbsent?.(student.dayIndex)) continue;
    const skill = model.initialSkill + model.skillPerDay * days.length;
    student.startPlan(model.lengthMinutes);
    for (let runCount = 0; findNextStepIndex(student.plan) >= 0; runCount++) {
      if (runCount > 100) throw new Error(`the plan of dayIndex ${student.dayIndex} cannot be finished`);
      playAssignment(student, student.plan.steps[findNextStepIndex(student.plan)].assignment, model, skill);
    }
    days.push({ dayIndex: student.dayIndex, plan: student.plan });
  }
  return { student, days };
}
