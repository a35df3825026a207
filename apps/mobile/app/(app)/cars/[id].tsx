export { CarScreen as default } from '@/features/profile/CarScreen';
