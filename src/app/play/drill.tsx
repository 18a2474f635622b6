export { DrillScreen as default } from '@/features/lessons/drill/drill-screen';
