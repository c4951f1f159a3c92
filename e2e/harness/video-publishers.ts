import { randomUUID } from 'node:crypto';

import { buildProgram } from '../../dev/stack/go-builds';
import { clipDirectory } from '../../dev/stack/paths';
import { Service } from '../../dev/stack/service';
import type { Stack } from '../../dev/stack/temporary-stack';
import { waitUntil } from '../../dev/stack/wait-until';
import { getPortraitNumber } from './names';
import type { TestUser } from './school';

export interface PublisherOptions {
  /** Those of the users who also publish a voice. All of them by default. */
  speakers?: TestUser[];
  /** Whose tracks the users receive: the first at 360p, the others at 180p. None by default. */
  watchedUsers?: TestUser[];
}

/**
 * Joins the users to a live lesson from one Go process that loops encoded clips, which costs far
 * less than a browser each. They follow group moves. Resolves once all of them publish.
 */
export async function startVideoPublishers(
  stack: Stack,
  lesson: { id: string },
  users: TestUser[],
  { speakers = users, watchedUsers = [] }: PublisherOptions = {},
): Promise<Service> {
  const participants = users.map(({ id, email, password, displayName }) => ({
    email,
    password,
    portrait: getPortraitNumber(displayName),
    isSpeaking: speakers.some((speaker) => speaker.id === id),
    watchedIds: watchedUsers.map((user) => user.id),
  }));
  const simulator = new Service({
    name: `simulator-${randomUUID()}`,
    executable: await buildProgram('simulator'),
    args: [
      ...['-api', stack.apiUrl, '-clips', clipDirectory],
      ...['-lesson', lesson.id, '-participants', JSON.stringify(participants)],
    ],
    logDirectory: stack.logDirectory,
  });
  await simulator.start();
  await waitUntil(`"ready" in ${simulator.logFile}`, () => /^ready$/m.test(simulator.readLog()));
  return simulator;
}
