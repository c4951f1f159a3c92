// The worst case for a layout: the smallest phone, 130% font size and the longest content.
import { type Client, expect, type School, test } from '../harness';
import { createConsultation, readInvitationLink } from '../support/consultation';
import { assignHomework, buildFile, submitAnswer, uploadFile } from '../support/homework';
import { enlargeText } from '../support/large-text';
import { createThread } from '../support/mentor-chat';
import { storeRecording } from '../support/recordings';

const SMALL_PHONE = { viewports: [{ width: 360, height: 640 }] };
const LONG_NAME = 'Анна-Марія Костянтинівна Нечуй-Левицька-Котляревська-Квітчук';
const LONG_TITLE = 'Історія України: Київська Русь за князювання Ярослава Мудрого та його синів';
const LONG_MESSAGE = 'Не розумію, як розв’язати п’яте завдання. '.repeat(24).slice(0, 1000);

async function captureRoute(client: Client, name: string, path: string, expectedText: string) {
  await client.navigate(path);
  await expect(client.page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  await client.capture(name, SMALL_PHONE);
}

async function createScene(school: School) {
  const teacher = await school.createUser({ role: 'teacher', displayName: LONG_NAME });
  const mentor = await school.createUser({ role: 'mentor', displayName: LONG_NAME });
  const { student, post } = await createThread(school, mentor);
  await school.query('UPDATE users SET display_name = $1 WHERE id = $2', [LONG_NAME, student.id]);
  await post(student, LONG_MESSAGE);
  const { id: classId } = await school.createClass({ students: [student] });
  const lessonOptions = { teacher, classId, title: LONG_TITLE };
  const lesson = await school.createLesson({ ...lessonOptions, status: 'live' });
  await school.createLesson({ ...lessonOptions, startsInMinutes: 55 });

  const file = await uploadFile(school, teacher, buildFile(`${LONG_TITLE}.pdf`));
  const classroom = { teacher, classId };
  const open = await assignHomework(school, classroom, { title: LONG_TITLE, fileIds: [file.id] });
  const reviewed = await assignHomework(school, classroom, { title: LONG_TITLE });
  const { id, version } = await submitAnswer(school, student, reviewed, LONG_MESSAGE);
  const review = { version, grade: 'Зараховано, відмінно', comment: LONG_MESSAGE };
  await school.request(teacher, 'PUT', `/submissions/${id}/review`, review);
  return { teacher, mentor, student, lesson, open, reviewed };
}

test('student', async ({ school, stack, openClient }) => {
  const { student, lesson, open, reviewed } = await createScene(school);
  const recordingId = await storeRecording(school, stack, {
    lessonId: lesson.id,
    durationSec: 4500,
  });
  const client = await openClient(student);
  await enlargeText(client.page);
  await captureRoute(client, 'schedule', '/', LONG_TITLE);
  await captureRoute(client, 'recordings', '/recordings', '1:15:00');
  await captureRoute(client, 'homework-list', '/homework', 'To do');
  await captureRoute(client, 'mentor-chat', '/mentor', 'Your mentor');
  await captureRoute(client, 'profile', '/profile', 'Lesson reminders');
  await captureRoute(client, 'homework', `/homework/${open.id}`, 'Your answer');
  await captureRoute(client, 'homework-reviewed', `/homework/${reviewed.id}`, 'Sent today');
  await captureRoute(client, 'player', `/recordings/${recordingId}`, '1×');
});

test('staff', async ({ school, openClient }) => {
  const { teacher, mentor, reviewed } = await createScene(school);
  const client = await openClient(teacher);
  await enlargeText(client.page);
  await captureRoute(client, 'teacher-schedule', '/', 'End lesson');
  await captureRoute(client, 'teacher-homework-list', '/homework', 'In progress');
  await captureRoute(client, 'teacher-homework', `/homework/${reviewed.id}`, 'Sent today');
  await captureRoute(client, 'lesson-form', '/lessons/new', 'Duration');
  await client.page.getByRole('button', { name: 'Start:' }).click();
  await client.capture('time-picker', SMALL_PHONE);

  const mentorClient = await openClient(mentor);
  await enlargeText(mentorClient.page);
  await captureRoute(mentorClient, 'mentor-threads', '/mentor', 'Your students');
});

test('signed out', async ({ school, openClient, mailbox }) => {
  const mentor = await school.createUser({ role: 'mentor', displayName: LONG_NAME });
  const { guestEmail } = await createConsultation(school, mentor, 10);
  const link = await readInvitationLink(mailbox, guestEmail);
  const client = await openClient(null);
  await enlargeText(client.page);
  await captureRoute(client, 'sign-in', '/sign-in', 'Welcome to Klasno');
  await captureRoute(client, 'invitation', link.pathname, 'Your name');
});
