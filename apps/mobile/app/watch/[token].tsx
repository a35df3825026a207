export { WatchScreen as default } from '@/features/convoy/WatchScreen';
