import { expect, test } from './harness';
import { expectTwoWayAudio, startLiveCall } from './support/live-call';

test('a force-closed app rejoins with one tile', async ({ school, openClient }) => {
  const call = await startLiveCall(school, openClient);
  const studentTiles = call.host.page.getByTestId(`tile-${call.students[0].id}`);

  await call.student.relaunch();
  await expect(studentTiles).toContainText('Reconnecting');
  await call.student.joinLesson(call.lesson, { microphone: true });

  await expect(studentTiles).not.toContainText('Reconnecting');
  await expect(call.host.page.getByTestId(/^tile-[\da-f-]{36}$/)).toHaveCount(2);
  await expectTwoWayAudio(call);
});

test('a dropped connection recovers audio in both directions', async ({ school, openClient }) => {
  const call = await startLiveCall(school, openClient);
  const reconnectingNotice = call.student.page.getByText('Reconnecting…', { exact: true });

  await call.student.cutNetwork();
  await expect(reconnectingNotice).toBeVisible();
  await Promise.all([call.student.expectNoAudio(), call.host.expectNoAudio()]);
  await call.student.restoreNetwork();

  await expect(reconnectingNotice).toBeHidden();
  await expectTwoWayAudio(call);
});
