import type { Locator } from '@playwright/test';

import { type Client, expect, type SocketClient, test } from './harness';
import {
  dragMemberOver,
  getButton,
  getTile,
  joinPeers,
  pressTool,
  sendPeerMessage,
} from './support/room';

function getGroupCard(host: Client, number: number): Locator {
  return host.page.getByRole('dialog').getByTestId(`group-${number}`);
}

function getMembers(host: Client, number: number): Locator {
  return getGroupCard(host, number).getByRole('button', { name: /^Move to group: / });
}

async function getMemberNames(host: Client, number: number): Promise<string[]> {
  const labels = await getMembers(host, number).evaluateAll((chips) =>
    chips.map((chip) => chip.getAttribute('aria-label') ?? ''),
  );
  return labels.map((label) => label.replace('Move to group: ', '')).sort();
}

/** Returns the sorted member names of each group, according to the latest snapshot of `peer`. */
function getAssignedNames({ snapshot }: SocketClient): string[][] {
  return snapshot.groups.map((group) =>
    snapshot.participants
      .filter(({ spaceId }) => spaceId === group.id)
      .map(({ displayName }) => displayName)
      .sort(),
  );
}

test('7 students in pairs make groups of 2, 2 and 3, and "Return all" regroups them', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 7,
    status: 'live',
  });
  const peers = await joinPeers(connectSocket, lesson, students);
  const host = await openClient(teacher);
  await host.joinLesson(lesson);

  await pressTool(host, 'Groups');
  await expect(getMembers(host, 3)).toHaveCount(3);
  const expected = await Promise.all([1, 2, 3].map((number) => getMemberNames(host, number)));
  expect(expected.map((names) => names.length)).toEqual([2, 2, 3]);
  await getButton(host, 'Start groups').click();
  for (const peer of peers) await expect.poll(() => getAssignedNames(peer)).toEqual(expected);

  await getButton(host, 'Return all').click();
  for (const peer of peers) await expect.poll(() => peer.snapshot.spaceId).toBe(lesson.id);
  await expect(getTile(host, students[0])).toBeVisible();
});

test('the teacher drags a name in the preview and moves one while groups run', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 4,
    status: 'live',
  });
  const peers = await joinPeers(connectSocket, lesson, students);
  const host = await openClient(teacher);
  await host.joinLesson(lesson);
  await pressTool(host, 'Groups');
  await expect(getMembers(host, 1)).toHaveCount(2);
  const [movedName, remainingName] = await getMemberNames(host, 1);
  const movedPeer = peers[students.findIndex(({ displayName }) => displayName === movedName)];
  const movedChip = getButton(host, `Move to group: ${movedName}`);

  await dragMemberOver(host, movedChip, getGroupCard(host, 2));
  await host.page.mouse.up();
  await expect(getMembers(host, 2)).toHaveCount(3);
  await getButton(host, 'Start groups').click();
  await expect.poll(() => getAssignedNames(movedPeer)[0]).toEqual([remainingName]);

  await expect(host.page.getByRole('dialog')).toHaveCount(0);
  await getButton(host, 'Edit').click();
  await movedChip.click();
  await getButton(host, /^Group 1/).click();
  await expect.poll(() => getAssignedNames(movedPeer)[0]).toEqual([movedName, remainingName]);
});

test('a student hears the visiting teacher, and is still muted after "Return all"', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 2,
    status: 'live',
  });
  const [classmate] = await joinPeers(connectSocket, lesson, [students[1]]);
  await sendPeerMessage(classmate, 'Written in the main room');
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
  await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson, { microphone: true })]);
  await pressTool(host, 'Mute all');
  await expect(getButton(student, 'Unmute')).toBeVisible();

  await pressTool(host, 'Groups');
  await getButton(host, 'Start groups').click();
  await expect(student.page.getByTestId('room-status')).toContainText('Group 1');
  await expect(getTile(student, teacher)).toHaveCount(0);
  await expect(getButton(student, 'Chat')).toBeVisible();

  await getButton(host, 'Visit group 1').click();
  await expect(getTile(student, teacher)).toBeVisible();
  await student.expectAudioFrom([teacher]);

  await getButton(host, 'All groups').click();
  await getButton(host, 'Return all').click();
  await expect(student.page.getByTestId('room-status')).not.toContainText('Group 1');
  await student.expectAudioFrom([teacher]);
  await expect(getButton(student, 'Unmute')).toBeVisible();
  await expect(getTile(host, students[0]).getByLabel(/microphone off/)).toBeVisible();
  await expect(getButton(student, 'Chat, 1 new message')).toBeVisible();
});
