import type { GradientName } from '@/constants/colors';
import type { LessonUnitId } from '@/lib/progress/course-outline';

export const UNIT_GRADIENTS: Record<LessonUnitId, GradientName> = {
  hihat: 'blue',
  snare: 'red',
  kick: 'orange',
  grooves: 'violet',
  dynamics: 'teal',
  dots: 'pink',
  sixteenths: 'green',
  fills: 'red',
  triplets: 'blue',
  meters: 'orange',
  independence: 'teal',
  styles: 'violet',
  charts: 'slate',
};
