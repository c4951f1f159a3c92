import { expect, test } from './harness';
import { getButton, getTile, joinPeers } from './support/room';

test('the teacher sees hands in raise order and lowers one, then all', async ({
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
  const getNames = (indexes: number[]) => indexes.map((index) => students[index].displayName);
  const rows = host.page.getByTestId('raised-hand');

  for (const index of [2, 0, 3, 1, 2]) {
    await peers[index].send('hand', { roomId: lesson.id, isRaised: true });
  }
  await getButton(host, 'Raised hands: 4').click();
  await expect(rows).toContainText(getNames([2, 0, 3, 1]));

  await getButton(host, `Lower the hand of ${students[0].displayName}`).click();
  await expect(rows).toHaveCount(3);
  await expect(rows).toContainText(getNames([2, 3, 1]));

  await getButton(host, 'Lower all').click();
  await expect(rows).toHaveCount(0);
});

test("a student's hand keeps its position after the app is closed and opened", async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 2,
    status: 'live',
  });
  const [, classmate] = await joinPeers(connectSocket, lesson, [teacher, students[1]]);
  const student = await openClient(students[0]);
  await student.joinLesson(lesson);
  await getButton(student, 'Raise hand').click();
  await expect(getButton(student, 'Lower hand')).toBeVisible();
  await classmate.send('hand', { roomId: lesson.id, isRaised: true });

  await student.relaunch();
  await student.joinLesson(lesson);

  await expect(getTile(student, students[0]).getByLabel('Hand raised, number 1')).toBeVisible();
  await getButton(student, 'Lower hand').click();
  await expect(getTile(student, students[1]).getByLabel('Hand raised, number 1')).toBeVisible();
});

test("a reaction travels both ways with the sender's name", async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host] = await joinPeers(connectSocket, lesson, [teacher]);
  const student = await openClient(students[0]);
  await student.joinLesson(lesson);

  await getButton(student, 'Reactions').click();
  await getButton(student, 'Applause').click();
  await expect
    .poll(() => host.getEvents('reaction'))
    .toMatchObject([{ emoji: '👏', senderName: students[0].displayName }]);

  const teacherReaction = student.page
    .getByTestId('reaction')
    .filter({ hasText: `❤️${teacher.displayName.split(' ')[0]}` });
  await Promise.all([
    teacherReaction.waitFor({ state: 'attached' }),
    host.send('reaction', { roomId: lesson.id, emoji: '❤️' }),
  ]);
});
