export { ReviewScreen as default } from '@/features/homework';
