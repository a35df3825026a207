export { ComposerScreen as default } from '@/features/feed/ComposerScreen';
