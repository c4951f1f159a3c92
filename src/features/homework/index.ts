export { EditHomeworkScreen, NewHomeworkScreen } from './form/homework-form-screen';
export { HomeworkScreen } from './homework-screen';
export { HomeworkSync } from './homework-sync';
export { LessonHomeworkLink } from './lesson-homework-link';
export { HomeworkTabScreen } from './list/homework-tab-screen';
export { ReviewScreen } from './review/review-screen';
