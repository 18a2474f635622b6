export { EditorScreen as default } from '@/features/editor/editor-screen';
