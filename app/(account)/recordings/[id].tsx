export { PlayerScreen as default } from '@/features/recordings';
