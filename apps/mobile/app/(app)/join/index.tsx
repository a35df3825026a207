export { JoinScreen as default } from '@/features/convoy/JoinScreen';
