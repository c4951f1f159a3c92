import type { Route } from '@playwright/test';

import { expect, test } from '../harness';
import { createConsultation, moveConsultation, readInvitationLink } from '../support/consultation';
import { LONG_NAME } from '../support/room';

test('invitation link', async ({ school, openClient, mailbox }) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const { id, guestEmail } = await createConsultation(school, mentor, 3 * 24 * 60);
  const link = await readInvitationLink(mailbox, guestEmail);
  const client = await openClient(null, { path: link.pathname });
  await expect(client.page.getByText('It is not time yet')).toBeVisible();
  await client.capture('too-early');

  await moveConsultation(school, id, '-72 hours');
  await client.relaunch(link.pathname);
  await client.page.getByLabel('Your name').fill('Test Guest');
  await client.capture('entry');

  await moveConsultation(school, id, '-3 hours');
  await client.page.getByRole('button', { name: 'Continue' }).click();
  await expect(client.page.getByRole('heading', { name: 'no longer valid' })).toBeVisible();
  await client.capture('invalid');

  await client.navigate('/invitation');
  await client.capture('paste-link');
  await client.page.getByLabel('Link from the email').fill('school.example');
  await client.page.getByRole('button', { name: 'Continue' }).click();
  await client.capture('paste-link-error');
});

test('invitation loading, failed and offline', async ({ school, stack, openClient, mailbox }) => {
  const mentor = await school.createUser({ role: 'mentor', displayName: LONG_NAME });
  const { guestEmail } = await createConsultation(school, mentor, 5);
  const link = await readInvitationLink(mailbox, guestEmail);
  const pattern = `${stack.apiUrl}/consultations/invitation`;
  const pendingRoutes: Route[] = [];
  const client = await openClient(null, {
    path: link.pathname,
    beforeLoad: (context) => context.route(pattern, (route) => pendingRoutes.push(route)),
  });
  const { page } = client;
  await client.capture('loading');

  await page.route(pattern, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByText('Could not load this')).toBeVisible();
  await client.capture('error');

  await page.route(pattern, (route) => route.continue());
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await client.capture('name-error');

  await client.context.setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await client.capture('offline');
});

test('consultation form', async ({ school, openClient }) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const client = await openClient(mentor, { path: '/consultations/new' });
  await client.capture('form');
});
