export { ViewerScreen as default } from '@/features/media/ViewerScreen';
