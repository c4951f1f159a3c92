import { expect, test } from '../harness';
import { createThread, sendMessage } from '../support/mentor-chat';

test('profile', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser(), { path: '/profile' });
  const { page } = client;
  await client.capture('profile');
  await client.captureOverlay('sign-out', {
    trigger: page.getByRole('button', { name: 'Sign out' }),
  });

  const deletionButton = page.getByRole('button', { name: 'Request data deletion' });
  await client.captureOverlay('deletion-request', { trigger: deletionButton });
  await deletionButton.click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByText('The school received it').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await client.capture('deletion-requested');

  await client.context.setOffline(true);
  await client.captureOverlay('save-failed', { trigger: page.getByRole('switch').first() });
});

test('sign-in', async ({ openClient }) => {
  const client = await openClient(null);
  const { page } = client;
  await client.context.setOffline(true);
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await client.capture('sign-in-offline');
  await client.context.setOffline(false);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Fill in this field').first()).toBeVisible();
  await client.capture('sign-in-empty-fields');

  await page.getByLabel('School email').fill('sofia@school.example');
  await page.getByLabel('Password', { exact: true }).fill('password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await client.capture('sign-in');

  await page.route('**/auth/sign-in', (route) => route.abort());
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Could not reach the school')).toBeVisible();
  await client.capture('sign-in-unreachable');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await client.capture('forgot-password');
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await client.capture('forgot-password-sent');
});

test('mentor profile', async ({ school, openClient }) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const client = await openClient(mentor, { path: '/profile' });
  await client.capture('profile-mentor');
});

test('sign-out with an unsent message', async ({ school, openClient }) => {
  const { student } = await createThread(school);
  const client = await openClient(student, { path: '/mentor' });
  await expect(client.page.getByText('No messages yet')).toBeVisible();
  await client.context.setOffline(true);
  await sendMessage(client.page, 'Could we go over task 5 together?');
  await client.navigate('/profile');
  await client.captureOverlay('sign-out-unsent', {
    trigger: client.page.getByRole('button', { name: 'Sign out' }),
  });
});

test('expired session', async ({ school, openClient }) => {
  const json = { code: 'session_expired', message: 'the session has expired' };
  const client = await openClient(await school.createUser(), {
    beforeLoad: (context) =>
      context.route('**/auth/refresh', (route) => route.fulfill({ status: 401, json })),
  });
  await expect(client.page.getByText('Your session has ended')).toBeVisible();
  await client.capture('session-expired');
});
