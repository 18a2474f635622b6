export { LibraryScreen as default } from '@/features/library/screen/library-screen';
