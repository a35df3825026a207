export { redirectSystemPath } from '@/platform/car/launch-link';
