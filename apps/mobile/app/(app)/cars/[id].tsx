export { CarScreen as default } from '@/features/garage/CarScreen';
