import type { ReactNode } from 'react';

import { HomeworkSync } from '@/features/homework';
import { MentorChatSync } from '@/features/mentor-chat';

/** Runs the features' app-wide work. It is mounted while a user is signed in, once per user. */
export function BackgroundTasks(): ReactNode {
  return (
    <>
      <HomeworkSync />
      <MentorChatSync />
    </>
  );
}
