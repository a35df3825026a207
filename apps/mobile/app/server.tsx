export { ServerView as default } from '@/features/account/ServerView';
