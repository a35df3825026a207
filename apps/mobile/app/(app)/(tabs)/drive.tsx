export { DriveTabScreen as default } from '@/features/convoy/DriveTabScreen';
