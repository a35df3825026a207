export { EventEditorScreen as default } from '@/features/events/EventEditorScreen';
