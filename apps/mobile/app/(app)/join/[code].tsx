export { ConsentScreen as default } from '@/features/convoy/ConsentScreen';
