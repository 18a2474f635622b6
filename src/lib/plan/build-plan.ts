import { listLessonsAfterBreak, listLaneLessons, listLessonReviews, listNextLessons } from './assign-lessons';
import { listPassageAssignments } from './assign-passages';
import { listRudimentAssignments } from './assign-rudiments';
import { type Assignment, type Plan, type PlanLength, sumMinutes } from './plan';
import { isNewStudent, isReturningFromBreak, listEarlierDays, type Student } from './student';
import { DRILL_LEVEL_LESSON_IDS, getLessonIndex } from '../progress/course-outline';
import { getNextLessonIndex } from '../progress/profile';

const DRILL_LINES_PER_MINUTE = 2;

/** `reviewCount` limits the due lessons that precede further new ones. */
const PLAN_SHAPES = {
  5: { warmUpMinutes: 1, drillMinutes: 1, passageMinutes: 1, rudimentCount: 2, reviewCount: 2 },
  10: { warmUpMinutes: 1, drillMinutes: 2, passageMinutes: 2, rudimentCount: 2, reviewCount: 4 },
  20: { warmUpMinutes: 2, drillMinutes: 3, passageMinutes: 2, rudimentCount: 3, reviewCount: 6 },
} satisfies Record<PlanLength, unknown>;

/** Returns a drill once the course has taught the symbols of the first level, or the student has played one. */
function listDrills({ profile }: Student, minutes: number): Assignment[] {
  const { level, figureMissRates } = profile.drills;
  if (level === null && getNextLessonIndex(profile) <= getLessonIndex(DRILL_LEVEL_LESSON_IDS[0])) return [];
  const reason = Object.keys(figureMissRates).length > 0 ? 'polish' : 'new';
  return [{ kind: 'drill', reason, minutes, lineCount: DRILL_LINES_PER_MINUTE * minutes }];
}

/** Takes one item from each list in turn, beginning with the list at `offset` modulo the number of non-empty lists. */
function interleaveLists(lists: readonly Assignment[][], offset: number): Assignment[] {
  const nonEmptyLists = lists.filter((list) => list.length > 0);
  const rotatedLists = nonEmptyLists.map((_, index) => nonEmptyLists[(index + offset) % nonEmptyLists.length]);
  const maxLength = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: maxLength }, (_, index) => rotatedLists.flatMap((list) => list[index] ?? [])).flat();
}

/** Returns more than fits, in order of priority. A lesson can occur twice. */
function listCandidates(student: Student, lengthMinutes: PlanLength): Assignment[] {
  const { warmUpMinutes, drillMinutes, passageMinutes, rudimentCount, reviewCount } = PLAN_SHAPES[lengthMinutes];
  const [warmUp, ...otherRudiments] = listRudimentAssignments(student).slice(0, rudimentCount);
  const nextLessons = listNextLessons(student);
  const { due, early } = listLessonReviews(student);
  const isAfterBreak = isReturningFromBreak(student);
  // The offset changes daily, so a short plan gives its last minute to each list in turn.
  const dueWork = interleaveLists(
    [listPassageAssignments(student, passageMinutes), listLaneLessons(student), due.slice(0, reviewCount)],
    listEarlierDays(student).length,
  );
  return [
    { ...warmUp, minutes: warmUpMinutes },
    ...nextLessons.slice(0, 1),
    ...listDrills(student, drillMinutes),
    ...(isAfterBreak ? listLessonsAfterBreak(student) : []),
    ...dueWork,
    ...otherRudiments,
    ...(isAfterBreak ? [] : nextLessons.slice(1)),
    ...due,
    ...early,
  ];
}

function isSameLesson(first: Assignment, second: Assignment): boolean {
  return first.kind === 'lesson' && second.kind === 'lesson' && first.lessonId === second.lessonId;
}

function selectAssignments(candidates: readonly Assignment[], lengthMinutes: number): Assignment[] {
  const selected: Assignment[] = [];
  for (const candidate of candidates) {
    const isFitting = sumMinutes(selected) + candidate.minutes <= lengthMinutes;
    if (isFitting && !selected.some((other) => isSameLesson(other, candidate))) selected.push(candidate);
  }
  return selected;
}

/** Rudiments warm up, a refresher precedes the new lessons, and the student's own songs come last. */
function getStepRank({ kind, reason }: Assignment): number {
  if (kind === 'lesson') return reason === 'comeback' ? 1 : 2;
  return { rudiment: 0, drill: 3, passage: 4 }[kind];
}

/** Returns today's plan, of at most `lengthMinutes`. A new student's plan is the first lesson. */
export function buildPlan(student: Student, lengthMinutes: PlanLength): Plan {
  const assignments = isNewStudent(student)
    ? listNextLessons(student).slice(0, 1)
    : selectAssignments(listCandidates(student, lengthMinutes), lengthMinutes);
  const steps = assignments
    .sort((first, second) => getStepRank(first) - getStepRank(second))
    .map((assignment) => ({ assignment, status: 'pending' as const, result: null }));
  return { dayKey: student.todayKey, steps, lastRunNumber: 0 };
}
