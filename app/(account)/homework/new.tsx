export { NewHomeworkScreen as default } from '@/features/homework';
