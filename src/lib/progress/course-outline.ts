export const LESSON_UNITS = [
  { id: 'hihat', title: 'Hi-hat', lessonCount: 8 },
  { id: 'snare', title: 'Snare', lessonCount: 8 },
  { id: 'kick', title: 'Kick', lessonCount: 8 },
  { id: 'grooves', title: 'Grooves', lessonCount: 16 },
  { id: 'dynamics', title: 'Accents and ghosts', lessonCount: 6 },
  { id: 'dots', title: 'Dots, rests and ties', lessonCount: 8 },
  { id: 'sixteenths', title: 'Sixteenth grooves', lessonCount: 6 },
  { id: 'fills', title: 'Flams and rolls', lessonCount: 6 },
  { id: 'triplets', title: 'Triplets and 6/8', lessonCount: 8 },
  { id: 'meters', title: 'Odd meters', lessonCount: 6 },
  { id: 'independence', title: 'Independence', lessonCount: 6 },
  { id: 'styles', title: 'Styles', lessonCount: 8 },
  { id: 'charts', title: 'Reading charts', lessonCount: 4 },
] as const;

export type LessonUnit = (typeof LESSON_UNITS)[number];
export type LessonUnitId = LessonUnit['id'];

/** The units that the `all-lessons` and `all-stars` achievements cover. */
export const FOUNDATION_UNIT_IDS: readonly LessonUnitId[] = ['hihat', 'snare', 'kick', 'grooves'];

/** `id` is `<unit>-<order>`, and `order` starts at 1 in each unit. */
export type OutlineLesson = { id: string; unit: LessonUnitId; unitTitle: string; order: number; isLastInUnit: boolean };

/** Every lesson, in the order in which they unlock. */
export const COURSE_OUTLINE: readonly OutlineLesson[] = LESSON_UNITS.flatMap(({ id: unit, title, lessonCount }) =>
  Array.from({ length: lessonCount }, (_, index) => ({
    id: `${unit}-${index + 1}`,
    unit,
    unitTitle: title,
    order: index + 1,
    isLastInUnit: index === lessonCount - 1,
  })),
);

/** Returns the index of `lessonId` in `COURSE_OUTLINE`, or -1. */
export function getLessonIndex(lessonId: string): number {
  return COURSE_OUTLINE.findIndex(({ id }) => id === lessonId);
}

/** For each reading drill level from 1, the lesson by which the course has taught its symbols. */
export const DRILL_LEVEL_LESSON_IDS = [
  'hihat-4',
  'hihat-6',
  'hihat-8',
  'snare-2',
  'snare-7',
  'kick-8',
  'grooves-4',
  'grooves-10',
  'grooves-12',
  'dynamics-6',
  'dots-8',
  'sixteenths-6',
  'fills-6',
  'triplets-2',
  'triplets-8',
  'independence-6',
] as const;
