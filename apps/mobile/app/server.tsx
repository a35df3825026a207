export { ServerScreen as default } from '@/features/account/ServerScreen';
