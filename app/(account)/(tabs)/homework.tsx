export { HomeworkTabScreen as default } from '@/features/homework';
