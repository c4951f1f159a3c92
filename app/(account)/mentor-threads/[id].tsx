export { MentorThreadScreen as default } from '@/features/mentor-chat';
