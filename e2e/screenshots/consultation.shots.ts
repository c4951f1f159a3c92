import { expect, test } from '../harness';
import { createConsultation, moveConsultation, readInvitationLink } from '../support/consultation';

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

  const webPage = await client.context.newPage();
  await webPage.goto(link.href);
  await webPage.screenshot({ path: 'screenshots/consultation/web-page.en.390x844.png' });
  await webPage.close();

  await moveConsultation(school, id, '-3 hours');
  await client.page.getByRole('button', { name: 'Continue' }).click();
  await expect(client.page.getByRole('heading', { name: 'no longer valid' })).toBeVisible();
  await client.capture('invalid');

  await client.navigate('/invitation');
  await client.capture('paste-link');
});

test('consultation form', async ({ school, openClient }) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const client = await openClient(mentor, { path: '/consultations/new' });
  await client.capture('form');
});
