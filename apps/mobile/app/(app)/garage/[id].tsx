export { CarEditorScreen as default } from '@/features/garage/CarEditorScreen';
