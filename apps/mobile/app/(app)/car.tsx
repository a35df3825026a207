export { CarScreen as default } from '@/features/car/CarScreen';
