import { Resvg } from '@resvg/resvg-js';

import { expect, test } from '../harness';
import type { Schema } from '../harness/schema';
import type { School, TestUser } from '../harness/school';
import {
  assignHomework,
  buildFile,
  limitUploadRate,
  pickFiles,
  submitAnswer,
  type TestFile,
  uploadFile,
} from '../support/homework';
import { denyPermissions } from '../support/lobby';

function buildNotebookPhoto(name: string): TestFile {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="900">
    <pattern id="grid" width="30" height="30" patternUnits="userSpaceOnUse">
      <path d="M0 0h30v30H0z" fill="#f6f3e8" stroke="#becde1"/>
    </pattern>
    <path d="M0 0h720v900H0z" fill="url(#grid)"/>
    <path d="M60 90v210h270zM390 300h270V90zM120 420v330h450z" fill="none" stroke="#233796" stroke-width="4"/>
  </svg>`;
  return { name, mimeType: 'image/png', buffer: new Resvg(svg).render().asPng() };
}

interface Scene {
  teacher: TestUser;
  student: TestUser;
  homework: Record<'open' | 'waiting' | 'reviewed', Schema<'Homework'>>;
}

async function createScene(school: School): Promise<Scene> {
  const classroom = await school.createClassroom({ studentCount: 5 });
  const { teacher, students, lesson } = classroom;
  const [student] = students;
  const worksheet = await uploadFile(school, teacher, buildFile('Worksheet.pdf', 245_000));
  const open = await assignHomework(school, classroom, {
    fileIds: [worksheet.id],
    lessonId: lesson.id,
  });
  await school.request(student, 'PUT', `/homework/${open.id}/draft`, {
    text: 'I was not sure about task 5, so I tried it two ways.',
    fileIds: [],
  });
  await assignHomework(school, classroom, { title: 'My winter holidays', dueInHours: -50 });
  const waiting = await assignHomework(school, classroom, { title: 'Area of a triangle' });
  const reviewed = await assignHomework(school, classroom, { title: 'Measuring angles' });
  const comment = 'Clear drawings. Check task 4: the angles should add up to 180°.';
  for (const [author, homework, grade] of [
    [student, reviewed, '11'],
    [student, waiting, ''],
    [students[1], waiting, ''],
    [students[2], waiting, '9'],
  ] as const) {
    const photo = await uploadFile(school, author, buildNotebookPhoto('Photo 1.png'));
    const text = 'My drawings are in the photo.';
    const { id, version } = await submitAnswer(school, author, homework, text, [photo]);
    if (grade) {
      await school.request(teacher, 'PUT', `/submissions/${id}/review`, {
        version,
        grade,
        comment,
      });
    }
  }
  return { teacher, student, homework: { open, waiting, reviewed } };
}

test('student', async ({ school, openClient }) => {
  const { student, homework } = await createScene(school);
  const client = await openClient(student, { path: '/homework' });
  const { page } = client;
  await expect(page.getByText('Waiting for review')).toBeVisible();
  await client.capture('student-list');

  await client.navigate(`/homework/${homework.waiting.id}`);
  await expect(page.getByRole('button', { name: 'Edit answer' })).toBeVisible();
  await client.capture('submitted');
  await page.getByRole('button', { name: 'Edit answer' }).click();
  await client.capture('resubmit');
  await page.getByRole('textbox', { name: 'Your answer' }).fill('I have redrawn task 2.');
  await client.captureOverlay('discard-edits', {
    trigger: page.getByRole('button', { name: 'Cancel' }),
  });
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await client.navigate(`/homework/${homework.reviewed.id}`);
  await expect(page.getByRole('button', { name: 'Open Photo 1.png' })).toBeVisible();
  await client.capture('reviewed');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await client.navigate(`/homework/${homework.open.id}`);
  await page.getByRole('button', { name: 'Photo', exact: true }).click();
  await client.capture('photo-source');
  await pickFiles(page, [buildNotebookPhoto('IMG_0412.png')], 'Choose from the gallery');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await limitUploadRate(page, 200_000);
  await pickFiles(page, [buildFile('Task 5.pdf', 8_000_000)]);
  await client.capture('uploading');

  await page.route('**/files', (route) => route.abort());
  await page.getByRole('button', { name: 'Remove Task 5.pdf' }).click();
  await pickFiles(page, [buildFile('Task 5.pdf'), buildFile('Video.mp4', 21_000_000)]);
  await page.getByText('Not uploaded').waitFor();
  await page.getByText('2 of 5 files').scrollIntoViewIfNeeded();
  await client.capture('upload-errors');

  await client.relaunch(`/homework/${homework.open.id}`);
  await expect(client.page.getByText('Remove the file and add it again')).toBeVisible();
  await client.page.getByRole('button', { name: 'Submit', exact: true }).click();
  await client.page.setViewportSize({ width: 360, height: 640 });
  await client.page.getByText('2 of 5 files').scrollIntoViewIfNeeded();
  await client.capture('upload-missing');
});

test('offline answer', async ({ school, openClient }) => {
  const { student, homework } = await createScene(school);
  const client = await openClient(student, { path: `/homework/${homework.open.id}` });
  const { page } = client;
  const answerField = page.getByRole('textbox', { name: 'Your answer' });
  await expect(answerField).toBeVisible();
  await client.context.setOffline(true);
  await page.getByRole('button', { name: 'Open Worksheet.pdf' }).click();
  await answerField.fill('The third side is 5 cm.');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await client.capture('answer-offline');
});

test('teacher', async ({ school, openClient }) => {
  const { teacher, student, homework } = await createScene(school);
  const client = await openClient(teacher, { path: '/homework' });
  const { page } = client;
  await expect(page.getByText('In progress')).toBeVisible();
  await client.capture('staff-list');

  await page.getByRole('button', { name: homework.waiting.title }).click();
  await expect(page.getByText('Not submitted')).toBeVisible();
  await client.capture('students');
  await client.captureOverlay('delete', {
    trigger: page.getByRole('button', { name: 'Delete homework' }),
  });
  await page.getByRole('button', { name: student.displayName }).click();
  await expect(page.getByRole('textbox', { name: 'Grade' })).toBeVisible();
  await client.capture('review');
  await page.getByRole('button', { name: 'Open Photo 1.png' }).click();
  await expect(page.getByRole('button', { name: 'Rotate' })).toBeVisible();
  await client.capture('photo-viewer');
  await page.keyboard.press('Escape');

  await client.navigate(`/homework/edit/${homework.open.id}`);
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await client.capture('edit');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await client.navigate('/homework/new');
  await page.getByRole('button', { name: 'Assign to the class' }).click();
  await client.capture('new-with-errors');
});

test('mentor', async ({ school, openClient }) => {
  const { student, homework } = await createScene(school);
  const mentor = await school.createUser({ role: 'mentor' });
  await school.query('UPDATE users SET mentor_id = $1 WHERE id = $2', [mentor.id, student.id]);
  const client = await openClient(mentor, { path: '/homework' });
  const { page } = client;
  await expect(page.getByText('In progress')).toBeVisible();
  await client.capture('mentor-list');

  await page.getByRole('button', { name: homework.waiting.title }).click();
  await page.getByRole('button', { name: student.displayName }).click();
  await expect(page.getByRole('textbox', { name: 'Grade' })).toBeVisible();
  await submitAnswer(school, student, homework.waiting, 'I have redrawn task 2.');
  await expect(page.getByRole('button', { name: 'Show the new version' })).toBeVisible();
  await client.capture('review-outdated');
});

test('teacher without homework or students', async ({ school, openClient }) => {
  const classroom = await school.createClassroom({ studentCount: 0 });
  const client = await openClient(classroom.teacher, { path: '/homework' });
  const { page } = client;
  await expect(page.getByText('No homework yet')).toBeVisible();
  await client.capture('staff-empty');

  const { id } = await assignHomework(school, classroom);
  await client.navigate(`/homework/${id}`);
  await expect(page.getByText('This class has no students')).toBeVisible();
  await client.capture('no-students');

  await page.getByRole('button', { name: 'Edit homework' }).click();
  await page.getByRole('button', { name: 'Lesson (optional):' }).click();
  await client.capture('lesson-picker');
});

test('empty and unavailable', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser(), { path: '/homework' });
  await expect(client.page.getByText('No homework yet')).toBeVisible();
  await client.capture('empty');

  await client.navigate('/homework/00000000-0000-4000-8000-000000000000');
  await expect(client.page.getByText('This homework is unavailable')).toBeVisible();
  await client.capture('unavailable');
});

test('lesson ended', async ({ school, openClient }) => {
  const classroom = await school.createClassroom({ studentCount: 1, status: 'live' });
  const { teacher, students, lesson } = classroom;
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);
  await Promise.all([host.joinLesson(lesson), student.joinLesson(lesson)]);
  await school.request(teacher, 'POST', `/lessons/${lesson.id}/end`);

  await host.page.getByRole('button', { name: 'Assign homework' }).click();
  await host.page.getByRole('textbox', { name: 'Title' }).fill('Right triangles');
  await host.capture('new-for-lesson');
  await host.page.getByRole('button', { name: 'Assign to the class' }).click();
  await expect(student.page.getByRole('button', { name: 'Right triangles' })).toBeVisible();
  await student.capture('lesson-ended');
});

test('camera denied', async ({ school, openClient }) => {
  const classroom = await school.createClassroom({ studentCount: 1 });
  const { id } = await assignHomework(school, classroom);
  const client = await openClient(classroom.students[0], {
    path: `/homework/${id}`,
    beforeLoad: denyPermissions('camera'),
  });
  await client.captureOverlay('camera-denied', {
    prepare: () => client.page.getByRole('button', { name: 'Photo', exact: true }).click(),
    trigger: client.page.getByRole('button', { name: 'Take a photo' }),
  });
});
