export { MappingScreen as default } from '@/features/kit/mapping/mapping-screen';
