export { NewLessonScreen as default } from '@/features/schedule/forms/lesson-screens';
