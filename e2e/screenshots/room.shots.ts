import { expect, test } from '../harness';
import { createConsultation, readInvitationLink } from '../support/consultation';
import {
  closeSheet,
  dragMemberOver,
  getButton,
  getTile,
  joinPeers,
  LONG_NAME,
  pressTool,
  sendChatMessage,
  sendPeerMessage,
} from '../support/room';

// For states that a change of size would reset.
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const LONG_MESSAGE = 'Сума кутів трикутника дорівнює 180 градусів. '.repeat(23).slice(0, 1000);

test('a student in class', async ({ school, openClient, connectSocket, publishVideo }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 17,
    status: 'live',
  });
  const roomId = lesson.id;
  const [host, first, second] = await joinPeers(connectSocket, lesson, [
    teacher,
    students[1],
    students[2],
  ]);
  await sendPeerMessage(host, 'Open page 42 and look at the second triangle.');
  await sendPeerMessage(host, 'More practice: example.com/triangles');
  await sendPeerMessage(first, 'Is the longest side always opposite the right angle?');
  await sendPeerMessage(second, 'Yes! That is the hypotenuse');
  await first.send('hand', { roomId, isRaised: true });
  await publishVideo(lesson, [teacher, students[1], students[2]], { speakers: [teacher] });
  const peers = await joinPeers(connectSocket, lesson, students.slice(3));
  const student = await openClient(students[0]);
  await student.joinLesson(lesson, { camera: true });
  await student.expectVideoFrom(3);
  await getButton(student, 'Raise hand').click();
  await student.capture('grid');

  await getButton(student, 'Reactions').click();
  const timer = setInterval(() => void peers[0].send('reaction', { roomId, emoji: '👏' }), 1200);
  await student.capture('reactions');
  clearInterval(timer);

  await getButton(student, /^Chat/).click();
  await sendChatMessage(student, 'I got 5 for the first one');
  await student.capture('chat');
  await getButton(student, 'Close').click();

  await student.page.getByTestId('page-indicator').click();
  await expect(student.page.getByText(/is speaking/)).toBeVisible();
  await student.capture('second-page', { viewports: [DEFAULT_VIEWPORT] });
  await student.page.getByTestId('tools-button').click();
  await student.capture('student-tools');
  await getButton(student, 'Camera and sound').click();
  await student.capture('camera-and-sound');
  await closeSheet(student);
  await pressTool(student, 'Board');
  await expect(student.page.getByRole('dialog')).toHaveCount(0);
  await student.capture('board');
  await student.captureOverlay('leave', { trigger: getButton(student, 'Leave') });

  await school.request(teacher, 'POST', `/lessons/${lesson.id}/end`);
  await expect(student.page.getByText('The lesson has ended')).toBeVisible();
  await student.capture('ended');
});

test('the teacher', async ({ school, openClient, connectSocket, publishVideo }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 9,
    status: 'live',
    recordingEnabled: true,
  });
  const roomId = lesson.id;
  const host = await openClient(teacher);
  await host.joinLesson(lesson, { camera: true });
  await host.capture('alone');
  await publishVideo(lesson, students.slice(0, 3), { speakers: [] });
  const peers = await joinPeers(connectSocket, lesson, students.slice(3, 7));
  await host.page.getByTestId('people-button').click();
  await peers[0].send('hand', { roomId, isRaised: true });
  await peers[2].send('hand', { roomId, isRaised: true });
  await host.capture('people');
  await getButton(host, `Actions for ${students[2].displayName}`).click();
  await host.capture('person-actions');
  await getButton(host, 'Remove from lesson').click();
  await getButton(host, 'Remove').click();
  await getButton(host, 'Lower all').click();
  await host.capture('people-removed');
  await peers[0].send('hand', { roomId, isRaised: true });
  await closeSheet(host);
  await host.capture('host-grid');

  await host.page.getByTestId('tools-button').click();
  await host.capture('host-tools');
  await getButton(host, 'Locks for students').click();
  await host.page.getByRole('switch', { name: 'Lock chat' }).click();
  await host.capture('locks');
  await host.page.getByRole('switch', { name: 'Lock chat' }).click();
  await closeSheet(host);

  await pressTool(host, 'Groups');
  const member = getButton(host, /^Move to group: /).first();
  await expect(member).toBeVisible();
  await host.capture('groups-preview');
  await dragMemberOver(host, member, host.page.getByTestId('group-2'));
  await host.capture('groups-drag', { viewports: [DEFAULT_VIEWPORT] });
  await host.page.mouse.up();
  await member.click();
  await host.capture('groups-move');
  await getButton(host, /^Group 1/).click();
  await getButton(host, 'Start groups').click();
  await expect(host.page.getByRole('dialog')).toHaveCount(0);
  await host.capture('groups-overview');
  await getButton(host, 'Visit group 2').click();
  await expect(getButton(host, 'Leave group')).toBeVisible();
  await host.capture('group-visit');
  await getButton(host, 'Leave').click();
  await host.capture('host-leave');
  await host.captureOverlay('end', { trigger: getButton(host, 'End lesson for everyone') });
});

test('small rooms and interruptions', async ({ school, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 3,
    status: 'live',
  });
  const roomId = lesson.id;
  await school.query('UPDATE users SET display_name = $1 WHERE id = $2', [
    LONG_NAME,
    students[1].id,
  ]);
  const student = await openClient(students[0], { hasNetworkProxy: true });
  await student.joinLesson(lesson, { camera: true });
  await student.capture('before-teacher');
  const [host, longNamePeer] = await joinPeers(connectSocket, lesson, [teacher, students[1]]);
  await expect(getTile(student, students[1])).toBeVisible();
  await student.capture('three-people');

  const [classmate] = await joinPeers(connectSocket, lesson, [students[2]]);
  classmate.disconnect();
  await host.send('moderation:lock', { roomId, target: 'microphone', isLocked: true });
  await expect(getTile(student, students[2])).toContainText('Reconnecting');
  await student.capture('four-people');

  await student.cutNetwork();
  await expect(student.page.getByText('Continue with audio only')).toBeVisible();
  await student.capture('reconnecting');
  await student.restoreNetwork();
  await expect(student.page.getByText('Reconnecting…')).toBeHidden();

  await student.captureOverlay('microphone-locked', {
    trigger: getButton(student, 'Microphone locked'),
  });

  await expect(student.page.getByTestId('snackbar')).toBeHidden();
  await getButton(student, 'Chat').click();
  await student.capture('chat-empty');
  await sendPeerMessage(longNamePeer, LONG_MESSAGE);
  await sendPeerMessage(host, 'Thank you, that is a full answer.');
  await student.page.getByTestId('message-input').fill(`${LONG_MESSAGE} Too long.`);
  await student.capture('chat-long-message');
  await host.send('moderation:lock', { roomId, target: 'chat', isLocked: true });
  await student.capture('chat-locked');

  const participant = { roomId, participantId: students[0].id };
  await host.send('moderation:remove', participant);
  await expect(student.page.getByTestId('room-exit')).toBeVisible();
  await student.capture('removed');
  await host.send('moderation:readmit', participant);
  await expect(getButton(student, 'Join again')).toBeVisible();
  await student.capture('readmitted');

  await getButton(student, 'Join again').click();
  await student.page.getByTestId('lobby-join').click();
  await student.waitForRoom();
  await joinPeers(connectSocket, lesson, [students[0]]);
  await expect(student.page.getByText('You joined on another device')).toBeVisible();
  await student.capture('replaced');
});

test('an overrunning lesson of 30', async ({ school, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 29,
    status: 'live',
    startsInMinutes: -71,
  });
  await school.query('UPDATE users SET display_name = $1 WHERE id = $2', [
    LONG_NAME,
    students[0].id,
  ]);
  const [longNamePeer] = await joinPeers(connectSocket, lesson, students);
  await longNamePeer.send('hand', { roomId: lesson.id, isRaised: true });
  await sendPeerMessage(longNamePeer, 'May I answer?');
  const host = await openClient(teacher);
  await host.joinLesson(lesson);
  await expect(host.page.getByText(/ends automatically/)).toBeVisible();
  await host.capture('automatic-end');
  await host.page.getByTestId('people-button').click();
  await host.capture('people-long-name');
  await closeSheet(host);
  await getButton(host, /^Chat/).click();
  await host.capture('host-chat');
  await getButton(host, 'Close').click();
  await pressTool(host, 'Board');
  await expect(host.page.getByRole('dialog')).toHaveCount(0);
  await host.capture('board-under-notice');
});

test('an absent teacher and a lost connection', async ({
  school,
  openClient,
  connectSocket,
  stack,
}) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 1,
    status: 'live',
  });
  const [host] = await joinPeers(connectSocket, lesson, [teacher]);
  const student = await openClient(students[0], {
    hasNetworkProxy: true,
    beforeLoad: (context) => context.clock.install(),
  });
  await student.joinLesson(lesson, { camera: true });
  await host.send('room:leave', { roomId: lesson.id });
  await student.capture('teacher-away');

  await stack.server.kill();
  await student.capture('socket-reconnecting');
  await school.query(
    "UPDATE rooms SET host_away_since = now() - interval '3 minutes' WHERE id = $1",
    [lesson.id],
  );
  await stack.server.start();
  await expect(getButton(student, 'Camera locked')).toBeVisible();
  await student.capture('teacher-absent');

  await student.cutNetwork();
  await expect(student.page.getByText('Continue with audio only')).toBeVisible();
  await student.context.clock.fastForward(61_000);
  await expect(student.page.getByText('The connection was lost')).toBeVisible();
  await student.capture('connection-lost');
});

test('a guest in a consultation', async ({ school, openClient, connectSocket, mailbox }) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const { id, guestEmail } = await createConsultation(school, mentor, 5);
  const link = await readInvitationLink(mailbox, guestEmail);
  const guest = await openClient(null, { path: link.pathname });
  await guest.page.getByLabel('Your name').fill(LONG_NAME);
  await getButton(guest, 'Continue').click();
  await expect(guest.page.getByTestId('lobby-waiting')).toBeVisible();
  await guest.capture('guest-waiting');

  await school.request(mentor, 'POST', `/consultations/${id}/open`);
  await guest.waitForRoom();
  await joinPeers(connectSocket, { id }, [mentor]);
  await guest.capture('guest');
  await school.request(mentor, 'POST', `/consultations/${id}/end`);
  await expect(guest.page.getByText('The consultation has ended')).toBeVisible();
  await guest.capture('guest-ended');
});
