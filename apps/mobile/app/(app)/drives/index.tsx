export { HistoryScreen as default } from '@/features/drive/HistoryScreen';
