export { RecordScreen as default } from '@/features/drive/RecordScreen';
