export { LessonMapScreen as default } from '@/features/lessons/lesson-map-screen';
