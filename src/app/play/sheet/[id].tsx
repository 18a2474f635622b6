export { SheetScreen as default } from '@/features/sheet/sheet-screen';
