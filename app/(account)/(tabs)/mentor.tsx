export { MentorTabScreen as default } from '@/features/mentor-chat';
