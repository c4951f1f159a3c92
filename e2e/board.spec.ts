import { decode, encode } from '@googlemaps/polyline-codec';

import { expect, test } from './harness';
import {
  dragOnBoard,
  expectPenColors,
  expectStrokeCount,
  openBoard,
  pinchBoard,
  sendStroke,
  startDragging,
} from './support/board';

test("the host's board opens for a student, who sees a stroke while it is drawn", async ({
  school,
  openClient,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host, student] = await Promise.all([
    openClient(teacher),
    openClient(students[0], { viewport: { width: 360, height: 640 } }),
  ]);
  await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson)]);

  await openBoard(host.page);
  await startDragging(host.page, [
    [0.2, 0.5],
    [0.8, 0.5],
  ]);
  await expectPenColors(student.page, [0.4, 0.5], ['blue']);
  await expectStrokeCount(student.page, 0);

  await host.page.mouse.up();
  await expectStrokeCount(student.page, 1);
  await expectPenColors(student.page, [0.4, 0.5], ['blue']);
});

test('a student adds a shape and a text, and removes only their own', async ({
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
  await sendStroke(host, [0.1, 0.4, 0.9, 0.4]);
  const student = await openClient(students[0]);
  await student.joinLesson(lesson);
  const { page } = student;
  await openBoard(page);

  await test.step('a rectangle', async () => {
    await page.getByRole('radio', { name: 'Shapes' }).click();
    await page.getByRole('radio', { name: 'Rectangle' }).click();
    await dragOnBoard(page, [
      [0.2, 0.3],
      [0.8, 0.6],
    ]);
    await expectPenColors(page, [0.5, 0.6], ['blue']);
  });

  await test.step('a text, then undo', async () => {
    await page.getByRole('radio', { name: 'Text' }).click();
    await dragOnBoard(page, [[0.2, 0.8]]);
    await page.getByLabel('Text for the board').fill(' Площа = a² ');
    await page.getByRole('button', { name: 'Add to the board' }).click();
    await expect.poll(() => host.getEvents('board:stroke').at(-1)?.stroke.text).toBe('Площа = a²');
    await expectStrokeCount(page, 3);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expectStrokeCount(page, 2);
  });

  await test.step("the eraser across the rectangle and the host's line", async () => {
    await page.getByRole('radio', { name: 'Eraser' }).click();
    await dragOnBoard(page, [
      [0.5, 0.2],
      [0.5, 0.7],
    ]);
    await expectStrokeCount(page, 1);
    await expectPenColors(page, [0.5, 0.6], []);
    await expectPenColors(page, [0.5, 0.4], ['red']);
  });
});

test('a student who was offline during strokes, an erase and a clear ends with the same board', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const space = { roomId: lesson.id, spaceId: lesson.id };
  const host = await connectSocket(teacher);
  await host.joinRoom(lesson.id);
  await host.send('board:open', { ...space, isOpen: true });
  await sendStroke(host, [0.1, 0.2, 0.9, 0.2]);
  const student = await openClient(students[0], { hasNetworkProxy: true });
  await student.joinLesson(lesson);
  await expectPenColors(student.page, [0.5, 0.2], ['red']);

  await student.cutNetwork();
  await host.send('board:clear', space);
  const erasedId = await sendStroke(host, [0.1, 0.4, 0.9, 0.4]);
  await sendStroke(host, [0.1, 0.6, 0.9, 0.6], { color: 'green' });
  await host.send('board:erase', { ...space, strokeIds: [erasedId] });
  await student.restoreNetwork();

  await expectPenColors(student.page, [0.5, 0.6], ['green']);
  await expectPenColors(student.page, [0.5, 0.2], []);
  await expectPenColors(student.page, [0.5, 0.4], []);
  await expectStrokeCount(student.page, 1);
});

test('the host loads a board of 2,000 strokes, draws on it and clears it', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const student = await connectSocket(students[0]);
  await student.joinRoom(lesson.id);
  await school.query('INSERT INTO boards (space_id, room_id, revision) VALUES ($1, $1, 2000)', [
    lesson.id,
  ]);
  await school.query(
    `INSERT INTO board_strokes (space_id, revision, id, author_id, tool, color, size, path, created_at)
     SELECT $1, revision, gen_random_uuid(), $2, 'pen', 'green', 3, CASE revision WHEN 1 THEN $3 ELSE $4 END, now()
     FROM generate_series(1, 2000) AS revision`,
    [
      lesson.id,
      students[0].id,
      encode(
        [
          [0.1, 0.3],
          [0.9, 0.3],
        ],
        4,
      ),
      encode(
        [
          [0.1, 0.8],
          [0.2, 0.8],
        ],
        4,
      ),
    ],
  );
  const host = await openClient(teacher);
  await host.joinLesson(lesson);
  await openBoard(host.page);
  await expectStrokeCount(host.page, 2000);
  await expectPenColors(host.page, [0.5, 0.3], ['green']);

  await dragOnBoard(host.page, [
    [0.2, 0.5],
    [0.8, 0.5],
  ]);
  await expectStrokeCount(host.page, 2001);

  await host.page.getByRole('button', { name: 'Clear the board' }).click();
  await host.page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect.poll(() => student.getEvents('board:clear')).toHaveLength(1);
  await expectPenColors(host.page, [0.5, 0.3], []);
  await expectStrokeCount(host.page, 0);
});

test('a pinch zooms without drawing, and the next stroke lands under the finger', async ({
  school,
  openClient,
  connectSocket,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const student = await connectSocket(students[0]);
  await student.joinRoom(lesson.id);
  const host = await openClient(teacher);
  await host.joinLesson(lesson);
  await openBoard(host.page);

  await pinchBoard(host.page);
  await dragOnBoard(host.page, [
    [0.1, 0.5],
    [0.9, 0.5],
  ]);

  await expectStrokeCount(host.page, 1);
  await expectPenColors(host.page, [0.15, 0.5], ['blue']);
  const [[startX], [endX]] = decode(student.getEvents('board:stroke')[0].stroke.path, 4);
  expect(endX - startX).toBeLessThan(0.5);
});
