import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from './harness';
import { expectTwoWayAudio, startLiveCall } from './support/live-call';

const OUTAGE_DURATION_MS = 10_000;

// Tokens expire during the outage, so the clients' refresh fails too.
test.use({ hasDatabaseProxy: true, serverEnvironment: { ACCESS_TOKEN_TTL: '8s' } });
test.afterEach(({ stack }) => stack.databaseProxy.restore());

test('a request during a PostgreSQL outage fails with a retryable error', async ({
  school,
  stack,
}) => {
  const { refreshToken } = await school.signIn(await school.createUser());
  stack.databaseProxy.cut();

  const response = await school.fetch(null, 'POST', '/auth/refresh', { refreshToken });

  expect(response.status).toBe(503);
  expect(await response.json()).toMatchObject({ code: 'unavailable' });
});

test('a command during a PostgreSQL outage fails with a retryable error', async ({
  school,
  stack,
  connectSocket,
}) => {
  const { students, lesson } = await school.createClassroom({ status: 'live' });
  const student = await connectSocket(students[0]);
  await student.joinRoom(lesson.id);
  stack.databaseProxy.cut();

  const { error } = await student.emitWithAck('hand', { roomId: lesson.id, isRaised: true });

  expect(error?.code).toBe('unavailable');
});

test('a lesson continues after a 10 s PostgreSQL outage, with nobody signed out', async ({
  school,
  stack,
  openClient,
}) => {
  const call = await startLiveCall(school, openClient);
  const reconnectingNotice = call.student.page.getByText('Reconnecting…', { exact: true });

  stack.databaseProxy.cut();
  await sleep(OUTAGE_DURATION_MS);
  await expectTwoWayAudio(call);
  // A reconnect makes the student's app use its expired token while the database is still down.
  await call.student.cutNetwork();
  await expect(reconnectingNotice).toBeVisible();
  const failedRequest = call.student.page.waitForResponse((response) => response.status() === 503);
  await call.student.restoreNetwork();
  await failedRequest;
  stack.databaseProxy.restore();

  await expect(reconnectingNotice).toBeHidden();
  await call.student.page.getByRole('button', { name: 'Raise hand' }).click();
  await expect(call.host.page.getByTestId('hand-badge')).toBeVisible();
  await expectTwoWayAudio(call);
});
