import { randomUUID } from 'node:crypto';

import { expect, test } from './harness';

test('a student who votes twice is counted once and sees the results', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 2,
    status: 'live',
  });
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
  await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson)]);
  const classmate = await connectSocket(students[1]);
  await classmate.joinRoom(lesson.id);

  await host.page.getByTestId('tools-button').click();
  await host.page.getByTestId('poll-tool').click();
  await host.page.getByLabel('Question').fill('How long is the hypotenuse?');
  await host.page.getByRole('button', { name: 'Add option' }).click();
  for (const [index, option] of ['10', '12', '14'].entries()) {
    await host.page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(option);
  }
  await host.page.getByRole('button', { name: 'Start poll' }).click();

  await test.step('the poll opens without a tap, and hides the counts', async () => {
    await expect(student.page.getByText('How long is the hypotenuse?')).toBeVisible();
    await expect(student.page.getByText('%')).toBeHidden();
  });

  await test.step('a double tap on Vote gives one vote and the results', async () => {
    await student.page.getByRole('radio', { name: '10' }).click();
    await student.page.getByRole('button', { name: 'Vote' }).dblclick();
    await expect(student.page.getByLabel('10: 1 vote, 100%, your answer')).toBeVisible();
    await expect(student.page.getByRole('radio')).toHaveCount(0);
    await expect(host.page.getByText('1 of 2 voted')).toBeVisible();
  });

  await test.step("the server refuses the classmate's second vote", async () => {
    const poll = { roomId: lesson.id, pollId: classmate.getEvents('poll:open')[0].poll.id };
    await classmate.send('poll:vote', { ...poll, optionIndex: 1 });
    const { error } = await classmate.emitWithAck('poll:vote', { ...poll, optionIndex: 2 });
    expect(error?.code).toBe('already_voted');
    await expect(student.page.getByLabel('12: 1 vote, 50%')).toBeVisible();
  });

  await host.page.getByRole('button', { name: 'Close poll' }).click();
  await expect(student.page.getByText('Poll closed')).toBeVisible();
  await expect(host.page.getByLabel('14: 0 votes, 0%')).toBeVisible();
});

test('a student who joins during a poll can dismiss it, return to it and vote', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const host = await connectSocket(teacher);
  await host.joinRoom(lesson.id);
  await host.send('poll:open', {
    roomId: lesson.id,
    pollId: randomUUID(),
    question: 'Ready?',
    options: ['Yes', 'No'],
  });
  const student = await openClient(students[0]);
  await student.joinLesson(lesson);
  const { page } = student;

  await page.getByRole('dialog', { name: 'Poll' }).getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Ready?')).toBeHidden();
  await page.getByTestId('poll-shortcut').click();
  await page.getByRole('radio', { name: 'No' }).click();
  await page.getByRole('button', { name: 'Vote' }).click();

  await expect.poll(() => host.getEvents('poll:vote').at(-1)?.voteCounts).toEqual([0, 1]);
});
