export { ModulePickerScreen as default } from '@/features/kit/mapping/module-picker-screen';
