export { SetupScreen as default } from '@/features/convoy/SetupScreen';
