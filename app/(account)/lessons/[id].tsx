export { EditLessonScreen as default } from '@/features/schedule/forms/lesson-screens';
