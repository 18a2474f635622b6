import { getReadiness } from '@/lib/passages/passage-progress';
import { formatImprovement, formatStepReason } from '@/lib/plan/describe-step';
import { planSchema, sumMinutes } from '@/lib/plan/plan';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { countPassedLessons } from '@/lib/progress/profile';

import { createLessonActivity, createSheetActivity } from '../../support/activities';
import { simulateStudent, type StudentModel } from '../../support/simulate-student';

const BEGINNER: StudentModel = { lengthMinutes: 5, initialSkill: 0, skillPerDay: 0.5 };
const LATE_KICK: StudentModel = {
  lengthMinutes: 20,
  initialSkill: 45,
  skillPerDay: 0.7,
  kickBiasMs: 26,
  prepareStudent(student) {
    for (const { id } of COURSE_OUTLINE.slice(0, 40)) student.playRun(createLessonActivity(id), { kickBiasMs: 26 });
    student.playRun(createSheetActivity(), { accuracy: 0.7, kickBiasMs: 26 });
    student.dayIndex = 1;
  },
};
const MISSED_WEEK: StudentModel = {
  lengthMinutes: 10,
  initialSkill: 10,
  skillPerDay: 1,
  isAbsent: (dayIndex) => dayIndex >= 30 && dayIndex < 37,
};

function listAssignments(plan) {
  return plan.steps.map(({ assignment }) => assignment);
}

describe.each([
  ['a beginner', BEGINNER],
  ['an intermediate with a late kick', LATE_KICK],
  ['a student who misses a week', MISSED_WEEK],
])('%s over 90 days', (_name, model) => {
  const { student, days } = simulateStudent(model);
  const laterPlans = days.slice(7).map(({ plan }) => plan);

  test('every plan can be stored', () => {
    for (const { plan } of days) expect(planSchema.parse(plan)).toEqual(plan);
  });

  test('after the first week every plan fills its length', () => {
    const lengths = laterPlans.map((plan) => sumMinutes(listAssignments(plan)));
    expect(new Set(lengths)).toEqual(new Set([model.lengthMinutes]));
  });

  test('after the first week every plan starts with a rudiment and has a lesson and a drill', () => {
    for (const plan of laterPlans) {
      const kinds = listAssignments(plan).map(({ kind }) => kind);
      expect(kinds[0]).toBe('rudiment');
      expect(kinds).toEqual(expect.arrayContaining(['lesson', 'drill']));
    }
  });

  test('no plan repeats the one before it', () => {
    const texts = days.map(({ plan }) => JSON.stringify(listAssignments(plan)));
    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  });

  test('at least 12 rudiments are introduced', () => {
    expect(Object.keys(student.reviews.rudiments).length).toBeGreaterThanOrEqual(12);
  });

  test('at least 45 lessons are passed', () => {
    expect(countPassedLessons(student.progress.profile)).toBeGreaterThanOrEqual(45);
  });

  test('no seven plans in a row end without an improvement', () => {
    const marks = days.map(({ plan }) => (plan.steps.some((step) => formatImprovement(step)) ? '+' : '-'));
    expect(marks.join('')).not.toContain('-------');
  });
});

test('a late kick gets a kick lesson with its reason in every plan', () => {
  for (const { plan } of simulateStudent(LATE_KICK).days) {
    const assignment = listAssignments(plan).find(({ laneBias }) => laneBias);
    expect(assignment.lessonId).toMatch(/^(kick|sixteenths|independence)-/);
    expect(formatStepReason(assignment)).toBe('Your kick is 26 ms late');
  }
});

test('a song that was played with mistakes is coached until all of its passages are clean', () => {
  expect(getReadiness(simulateStudent(LATE_KICK).student.filePassages[0].passages)).toBe(1);
});

describe('the plan after a missed week', () => {
  let student;
  let assignments;

  beforeAll(() => {
    ({ student } = simulateStudent(MISSED_WEEK, 37));
    assignments = listAssignments(student.startPlan(10));
  });

  test('has a slower warm-up', () => {
    const [warmUp] = assignments;

    expect(warmUp.bpm).toBe(student.reviews.rudiments[warmUp.rudimentId].tempo - 10);
  });

  test('repeats the last lesson before a new one', () => {
    const passedCount = countPassedLessons(student.progress.profile);

    expect(assignments.filter(({ kind }) => kind === 'lesson').slice(0, 2)).toMatchObject([
      { lessonId: COURSE_OUTLINE[passedCount - 1].id, reason: 'comeback' },
      { lessonId: COURSE_OUTLINE[passedCount].id, reason: 'new' },
    ]);
  });
});
