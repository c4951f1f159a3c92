import { expect, type School, test, type TestUser } from './harness';
import { expectTwoWayAudio, startLiveCall } from './support/live-call';

test.use({ serverEnvironment: { ACCESS_TOKEN_TTL: '5s' } });

/** Waits until a token issued now has expired, and with it every earlier token. */
async function waitForTokenExpiry(school: School, user: TestUser) {
  const getProfileStatus = async () => (await school.fetch(user, 'GET', '/me')).status;
  await expect.poll(getProfileStatus).toBe(401);
}

test('an expired access token does not interrupt the lesson', async ({ school, openClient }) => {
  const call = await startLiveCall(school, openClient);

  await waitForTokenExpiry(school, call.teacher);
  await call.student.page.getByRole('button', { name: 'Raise hand' }).click();

  await expect(call.host.page.getByTestId('hand-badge')).toBeVisible();
  await expectTwoWayAudio(call);
});

test('a client whose token expired while offline rejoins by itself', async ({
  school,
  openClient,
}) => {
  const call = await startLiveCall(school, openClient);
  await call.student.cutNetwork();
  await waitForTokenExpiry(school, call.teacher);

  await call.student.restoreNetwork();

  await expect(call.student.page.getByText('Reconnecting…', { exact: true })).toBeHidden();
  await expectTwoWayAudio(call);
});
