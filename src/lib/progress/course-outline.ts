export const LESSON_UNITS = [
  { id: 'hihat', title: 'Hi-hat', lessonCount: 8 },
  { id: 'snare', title: 'Snare', lessonCount: 8 },
  { id: 'kick', title: 'Kick', lessonCount: 8 },
  { id: 'grooves', title: 'Grooves', lessonCount: 16 },
] as const;

export type LessonUnitId = (typeof LESSON_UNITS)[number]['id'];

/** `id` is `<unit>-<order>`, and `order` starts at 1 in each unit. */
type OutlineLesson = { id: string; unit: LessonUnitId; order: number };

/** Every lesson, in the order in which they unlock. */
export const COURSE_OUTLINE: readonly OutlineLesson[] = LESSON_UNITS.flatMap(({ id: unit, lessonCount }) =>
  Array.from({ length: lessonCount }, (_, index) => ({ id: `${unit}-${index + 1}`, unit, order: index + 1 })),
);
