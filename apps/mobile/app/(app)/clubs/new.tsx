export { ClubEditorScreen as default } from '@/features/clubs/ClubEditorScreen';
