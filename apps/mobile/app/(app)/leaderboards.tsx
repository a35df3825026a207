export { LeaderboardScreen as default } from '@/features/drive/LeaderboardScreen';
