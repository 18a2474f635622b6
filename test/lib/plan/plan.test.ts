import { getPassageTrainerPlan, getReadiness } from '@/lib/passages/passage-progress';
import { skipStep } from '@/lib/plan/advance-plan';
import { formatImprovement } from '@/lib/plan/describe-step';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';

import { createDrillActivity, createLessonActivity, createRudimentActivity } from '../../support/activities';
import { SimulatedStudent } from '../../support/simulate-student';

/** Returns a student on the day after passing `lessonCount` lessons without a mistake. */
function createStudent(lessonCount = 5) {
  const student = new SimulatedStudent();
  for (const { id } of COURSE_OUTLINE.slice(0, lessonCount)) student.playRun(createLessonActivity(id));
  student.dayIndex = 1;
  return student;
}

function listSteps(student, kind) {
  return student.plan.steps.filter(({ assignment }) => assignment.kind === kind);
}

test('a new student’s plan is lesson 1', () => {
  expect(new SimulatedStudent().startPlan(20).steps).toMatchObject([{ assignment: { lessonId: 'hihat-1' } }]);
});

test('a plan has no drill before the course has taught its symbols', () => {
  const student = createStudent(3);
  student.startPlan();
  expect(listSteps(student, 'drill')).toEqual([]);
});

test('a student who has every gold medal still gets a full plan', () => {
  const student = createStudent(COURSE_OUTLINE.length);
  for (const { id } of COURSE_OUTLINE) student.playRun(createLessonActivity(id), { rate: 1.3 });
  student.dayIndex++;
  expect(student.startPlan(20).steps.reduce((sum, { assignment }) => sum + assignment.minutes, 0)).toBe(20);
});

test.each([
  { dayCount: 1, expected: { lessonId: 'hihat-6', reason: 'retry' } },
  { dayCount: 4, expected: { lessonId: 'hihat-7', reason: 'new' } },
])('$dayCount days after a pass with 62 %, the course step is $expected', ({ dayCount, expected }) => {
  const student = createStudent();
  student.playRun(createLessonActivity('hihat-6'), { accuracy: 0.62 });
  student.dayIndex += dayCount;
  student.startPlan(5);
  expect(listSteps(student, 'lesson')[0].assignment).toMatchObject(expected);
});

test.each([
  { accuracy: 0.9, expectedBpm: 85 },
  { accuracy: 0.7, expectedBpm: 75 },
  { accuracy: 0.4, expectedBpm: 70 },
])('a rudiment that was $accuracy on time at 80 BPM returns at $expectedBpm BPM', ({ accuracy, expectedBpm }) => {
  const student = createStudent();
  student.playRun(createRudimentActivity(1, 80), { accuracy });
  student.dayIndex += 3;
  expect(student.startPlan().steps[0].assignment).toMatchObject({ rudimentId: 1, bpm: expectedBpm });
});

describe('passages', () => {
  function countDaysUntilDue(student, id) {
    for (let dayCount = 0; ; dayCount++, student.dayIndex++) {
      if (student.startPlan(20).steps.some(({ assignment }) => assignment.passage?.id === id)) return dayCount;
    }
  }

  test.each([
    { run: { accuracy: 0.5 }, expectedDayCount: 1 },
    { run: { cleanTempo: 80 }, expectedDayCount: 2 },
    { run: { cleanTempo: 100 }, expectedDayCount: 3 },
  ])('a run with $run returns after $expectedDayCount days', ({ run, expectedDayCount }) => {
    const student = createStudent();
    student.playPassage('chorus', run);
    expect(countDaysUntilDue(student, 'chorus')).toBe(expectedDayCount);
  });

  test('each clean review doubles the interval, up to 30 days', () => {
    const student = createStudent();
    const dayCounts = Array.from({ length: 6 }, () => {
      student.playPassage('chorus', { cleanTempo: 100 });
      return countDaysUntilDue(student, 'chorus');
    });
    expect(dayCounts).toEqual([3, 6, 12, 24, 30, 30]);
  });

  function playPassageSlower() {
    const student = createStudent();
    for (const cleanTempo of [90, 75]) student.playPassage('fast-fill', { cleanTempo });
    return student.filePassages[0].passages[0];
  }

  test('a slower run keeps the clean tempo', () => {
    const passage = playPassageSlower();
    expect(passage.cleanTempo).toBe(90);
  });

  test('the trainer starts below the tempo of a slower run', () => {
    const passage = playPassageSlower();
    expect(getPassageTrainerPlan(passage)).toEqual({ startTempo: 65, targetTempo: 100, tempoStep: 5 });
  });

  test('readiness is the mean clean tempo of all four passages, each limited to full speed', () => {
    const student = createStudent();
    student.playPassage('verse', { cleanTempo: 120 });
    student.playPassage('chorus', { cleanTempo: 60 });
    expect(getReadiness(student.filePassages[0].passages)).toBeCloseTo(0.4);
  });
});

describe('advancing', () => {
  test('a drill step is done after its last line', () => {
    const student = createStudent();
    student.startPlan(5);
    const statuses = [1, 2].map(() => {
      student.playRun(createDrillActivity());
      return listSteps(student, 'drill')[0].status;
    });
    expect(statuses).toEqual(['pending', 'done']);
  });

  test('a failed lesson is done after three attempts', () => {
    const student = createStudent();
    student.startPlan(5);
    const statuses = [1, 2, 3].map(() => {
      student.playRun(createLessonActivity('hihat-6'), { accuracy: 0.3 });
      return listSteps(student, 'lesson')[0].status;
    });
    expect(statuses).toEqual(['pending', 'pending', 'done']);
  });

  test('skipping a new lesson also skips the lessons that it would unlock', () => {
    const student = createStudent();
    const plan = student.startPlan(20);
    const index = plan.steps.findIndex(({ assignment }) => assignment.lessonId === 'hihat-6');
    const skippedSteps = skipStep(plan, index, student.progress.profile).steps.filter(
      ({ status }) => status === 'skipped',
    );
    expect(skippedSteps.map(({ assignment }) => assignment.lessonId)).toEqual([
      'hihat-6',
      'hihat-7',
      'hihat-8',
      'snare-1',
    ]);
  });

  test('an improvement compares the last run with the best before the first', () => {
    const student = createStudent();
    student.playRun(createRudimentActivity(1, 80));
    student.dayIndex += 3;
    student.startPlan(5);
    for (const bpm of [85, 90]) student.playRun(createRudimentActivity(1, bpm));
    expect(formatImprovement(student.plan.steps[0])).toBe('Best tempo 90 BPM, up from 80 BPM');
  });
});
