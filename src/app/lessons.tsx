export { LessonMapScreen as default } from '@/features/lessons/map/lesson-map-screen';
