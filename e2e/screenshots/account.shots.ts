import { expect, test } from '../harness';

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

  await page.getByLabel('School email').fill('sofia@school.example');
  await page.getByLabel('Password', { exact: true }).fill('password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await client.capture('sign-in');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await client.capture('forgot-password');
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await client.capture('forgot-password-sent');
});
