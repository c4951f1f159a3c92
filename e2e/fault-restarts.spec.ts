import { randomUUID } from 'node:crypto';

import { expect, type SocketClient, test } from './harness';
import { expectTwoWayAudio, startLiveCall } from './support/live-call';

test.describe('when the server is killed and restarted', () => {
  test.afterEach(async ({ stack }) => {
    if (!stack.server.isRunning) await stack.server.start();
  });

  test('audio continues while it is down', async ({ school, stack, openClient }) => {
    const call = await startLiveCall(school, openClient);

    await stack.server.kill();

    await expect(call.student.page.getByText('Reconnecting…', { exact: true })).toBeVisible();
    await expectTwoWayAudio(call);
  });

  test('clients resume without a tap', async ({ school, stack, openClient }) => {
    const call = await startLiveCall(school, openClient);
    const reconnectingNotice = call.student.page.getByText('Reconnecting…', { exact: true });
    await stack.server.kill();
    await expect(reconnectingNotice).toBeVisible();

    await stack.server.start();

    await expect(reconnectingNotice).toBeHidden();
    await call.student.page.getByRole('button', { name: 'Raise hand' }).click();
    await expect(call.host.page.getByTestId('hand-badge')).toBeVisible();
    await expectTwoWayAudio(call);
  });

  test('every message, stroke, vote and hand exists exactly once', async ({
    school,
    stack,
    connectSocket,
  }) => {
    const { teacher, students, lesson } = await school.createClassroom({
      studentCount: 12,
      status: 'live',
    });
    const roomId = lesson.id;
    const pollId = randomUUID();
    const joinAll = () =>
      Promise.all(
        [teacher, ...students].map(async (user) => {
          const client = await connectSocket(user);
          await client.joinRoom(roomId);
          return client;
        }),
      );
    const [host, ...studentClients] = await joinAll();
    await host.send('poll:open', { roomId, pollId, question: 'Ready?', options: ['Yes', 'No'] });

    const ids = students.map(() => randomUUID());
    const commandLists = ids.map((id) => {
      const space = { roomId, spaceId: roomId };
      const stroke = { id, tool: 'pen', color: 'blue', size: 1 } as const;
      return [
        (client: SocketClient) => client.send('chat:message', { ...space, clientId: id, text: id }),
        (client: SocketClient) =>
          client.send('board:stroke', { ...space, ...stroke, points: [0, 1] }),
        (client: SocketClient) => client.send('poll:vote', { roomId, pollId, optionIndex: 0 }),
        (client: SocketClient) => client.send('hand', { roomId, isRaised: true }),
      ];
    });
    /** Removes each command once it is acknowledged, so only the others are ever sent again. */
    async function sendPendingCommands(client: SocketClient, index: number) {
      const commands = commandLists[index];
      for (; commands.length > 0; commands.shift()) await commands[0](client);
    }

    // The first student to finish triggers the kill, while the others' commands are in flight.
    const firstAttempts = studentClients.map(sendPendingCommands);
    const firstResults = Promise.allSettled(firstAttempts);
    await Promise.race(firstAttempts);
    await stack.server.kill();
    await firstResults;
    await stack.server.start();
    const [newHost, ...newStudentClients] = await joinAll();
    await Promise.all(newStudentClients.map(sendPendingCommands));

    const { chat, board, poll, hands } = await newHost.joinRoom(roomId);
    expect(chat.messages.map((message) => message.text).sort()).toEqual(ids.toSorted());
    expect(board?.changes.strokes.map((stroke) => stroke.id).sort()).toEqual(ids.toSorted());
    expect(poll?.voteCounts).toEqual([students.length, 0]);
    expect(hands.map((hand) => hand.participantId).sort()).toEqual(
      students.map((student) => student.id).sort(),
    );
  });

  test('students return to their groups', async ({ school, stack, connectSocket }) => {
    const { teacher, students, lesson } = await school.createClassroom({
      studentCount: 4,
      status: 'live',
    });
    const [host, ...studentClients] = await Promise.all([teacher, ...students].map(connectSocket));
    for (const client of [host, ...studentClients]) await client.joinRoom(lesson.id);
    await host.send(
      'groups:assign',
      await host.send('groups:preview', { roomId: lesson.id, size: 2 }),
    );
    const { groups, participants } = await host.joinRoom(lesson.id);

    await stack.server.kill();
    await stack.server.start();

    for (const student of students) {
      const actual = await (await connectSocket(student)).joinRoom(lesson.id);
      expect(actual.groups).toEqual(groups);
      expect(actual.spaceId).toBe(participants.find(({ id }) => id === student.id)?.spaceId);
      expect(actual.spaceId).not.toBe(lesson.id);
    }
  });
});

test('audio and video return without a tap after the media server restarts', async ({
  school,
  stack,
  openClient,
}) => {
  const call = await startLiveCall(school, openClient, { hasHostCamera: true });
  await stack.mediaServer.kill();
  await call.student.expectNoAudio();

  await stack.mediaServer.start();

  await expectTwoWayAudio(call);
  await call.student.expectVideoFrom([call.teacher]);
});
