import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Schema } from '../harness/schema';
import type { School, TestUser } from '../harness/school';

export interface TestThread {
  id: string;
  mentor: TestUser;
  student: TestUser;
  post: (sender: TestUser, text: string) => Promise<Schema<'ChatMessage'>>;
  listTexts: () => Promise<string[]>;
}

export async function createThread(school: School, existingMentor?: TestUser): Promise<TestThread> {
  const mentor = existingMentor ?? (await school.createUser({ role: 'mentor' }));
  const student = await school.createUser({ mentorId: mentor.id });
  const list = await school.request<Schema<'MentorThreadList'>>(student, 'GET', '/mentor-threads');
  const { id } = list.threads[0];
  const path = `/mentor-threads/${id}/messages`;
  return {
    id,
    mentor,
    student,
    post: (sender, text) => school.request(sender, 'POST', path, { clientId: randomUUID(), text }),
    async listTexts() {
      const { messages } = await school.request<Schema<'ChatPage'>>(mentor, 'GET', path);
      return messages.map(({ text }) => text);
    },
  };
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByTestId('message-input').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
