export { EditHomeworkScreen as default } from '@/features/homework';
