export { BasicsScreen as default } from '@/features/lessons/basics/basics-screen';
