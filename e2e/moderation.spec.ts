import { expect, test as baseTest, type Client, type TestUser } from './harness';
import { closeSheet, getButton, getTile, pressTool } from './support/room';

interface LiveLesson {
  host: Client;
  student: Client;
  studentUser: TestUser;
}

/** A teacher and a student who is unmuted and audible. */
const test = baseTest.extend<{ liveLesson: LiveLesson }>({
  liveLesson: async ({ school, openClient }, provide) => {
    const { teacher, students, lesson } = await school.createClassroom({
      studentCount: 1,
      status: 'live',
    });
    const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
    await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson, { microphone: true })]);
    await host.expectAudioFrom(students);
    await provide({ host, student, studentUser: students[0] });
  },
});

test('a student can unmute after "Mute all"', async ({ liveLesson }) => {
  const { host, student, studentUser } = liveLesson;

  await pressTool(host, 'Mute all');
  await expect(getTile(host, studentUser).getByLabel(/microphone off/)).toBeVisible();
  await getButton(student, 'Unmute').click();

  await expect(getTile(host, studentUser).getByLabel(/microphone on/)).toBeVisible();
  await host.expectAudioFrom([studentUser]);
});

test('locks stop a student until the teacher lifts them', async ({ liveLesson }) => {
  const { host, student, studentUser } = liveLesson;
  async function toggleLocks(): Promise<void> {
    await host.page.getByRole('switch', { name: 'Lock microphones' }).click();
    await host.page.getByRole('switch', { name: 'Lock chat' }).click();
  }

  await pressTool(host, 'Locks for students');
  await toggleLocks();
  await getButton(student, 'Microphone locked').click();
  await expect(getTile(host, studentUser).getByLabel(/microphone off/)).toBeAttached();
  await getButton(student, 'Chat').click();
  await expect(student.page.getByText('The teacher has turned the chat off')).toBeVisible();

  await toggleLocks();
  await expect(student.page.getByTestId('message-input')).toBeVisible();
  await getButton(student, 'Close').click();
  await getButton(student, 'Unmute').click();
  await host.expectAudioFrom([studentUser]);
});

test('a removed student is out of the call until readmitted', async ({ liveLesson, stack }) => {
  const { host, student, studentUser } = liveLesson;

  await host.page.getByTestId('people-button').click();
  await getButton(host, `Actions for ${studentUser.displayName}`).click();
  await getButton(host, 'Remove from lesson').click();
  await getButton(host, 'Remove').click();
  await expect(student.page.getByText('You were removed from the lesson')).toBeVisible();
  await expect.poll(() => stack.listMediaParticipants()).not.toContain(studentUser.id);

  await getButton(host, `Let back in: ${studentUser.displayName}`).click();
  await getButton(student, 'Join again').click();
  await student.page.getByTestId('lobby-join').click();
  await student.waitForRoom();
  await closeSheet(host);
  await expect(getTile(host, studentUser)).toBeVisible();
});
