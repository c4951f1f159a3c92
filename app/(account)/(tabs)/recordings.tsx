export { RecordingsScreen as default } from '@/features/recordings';
