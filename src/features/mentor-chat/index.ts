export { MentorChatSync } from './mentor-chat-sync';
export { MentorTabScreen } from './mentor-tab-screen';
export { MentorThreadScreen } from './mentor-thread-screen';
