export { ClubAdminScreen as default } from '@/features/clubs/ClubAdminScreen';
