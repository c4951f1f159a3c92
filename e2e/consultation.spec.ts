import { type Client, expect, test } from './harness';
import {
  createConsultation,
  createGuestEmail,
  moveConsultation,
  readInvitationLink,
} from './support/consultation';

async function enterAsGuest({ page }: Client, name: string) {
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByTestId('lobby-waiting')).toBeVisible();
}

test('a guest follows the emailed link, waits in the Lobby and meets the host', async ({
  school,
  openClient,
  mailbox,
}) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const guestEmail = createGuestEmail();
  const host = await openClient(mentor);
  await host.page.getByRole('button', { name: 'Create' }).click();
  await host.page.getByLabel('Guest’s email').fill(guestEmail);
  await host.page.getByRole('button', { name: 'Send invitation' }).click();

  const link = await readInvitationLink(mailbox, guestEmail);
  const guest = await openClient(null, { path: link.pathname });
  await expect(guest.page.getByText(`Consultation with ${mentor.displayName}`)).toBeVisible();
  await enterAsGuest(guest, 'Test Guest');
  await expect(host.page.getByText('Test Guest is waiting')).toBeVisible();
  await host.page.getByRole('button', { name: 'Open consultation' }).click();
  await host.page.getByTestId('lobby-join').click();

  await guest.waitForRoom();
  await expect(host.page.getByTestId('room-screen').getByText('Test Guest')).toBeVisible();
  await guest.expectAudioFrom(1);
  await host.expectVideoFrom(1);
});

test('a link opened three hours after the start is no longer valid', async ({
  school,
  openClient,
  mailbox,
}) => {
  const { id, guestEmail } = await createConsultation(
    school,
    await school.createUser({ role: 'teacher' }),
    0,
  );
  const link = await readInvitationLink(mailbox, guestEmail);
  await moveConsultation(school, id, '-3 hours');

  const { page } = await openClient(null, { path: link.pathname });

  await expect(page.getByText('This link is no longer valid')).toBeVisible();
});

test('a guest who has just installed the app pastes the link on Sign-in', async ({
  school,
  openClient,
  mailbox,
}) => {
  const { guestEmail } = await createConsultation(
    school,
    await school.createUser({ role: 'mentor' }),
    10,
  );
  const link = await readInvitationLink(mailbox, guestEmail);
  const guest = await openClient(null);

  await guest.page.getByRole('button', { name: 'I have an invitation link' }).click();
  await guest.page.getByLabel('Link from the email').fill(link.href);
  await guest.page.getByRole('button', { name: 'Continue' }).click();

  await enterAsGuest(guest, 'Test Guest');
});

test('a guest who leaves the call can enter again from the invitation', async ({
  school,
  openClient,
  mailbox,
}) => {
  const mentor = await school.createUser({ role: 'mentor' });
  const { id, guestEmail } = await createConsultation(school, mentor, 0);
  const link = await readInvitationLink(mailbox, guestEmail);
  const guest = await openClient(null, { path: link.pathname });
  const { page } = guest;
  await enterAsGuest(guest, 'Test Guest');
  await school.request(mentor, 'POST', `/consultations/${id}/open`);
  await guest.waitForRoom();

  await page.getByRole('button', { name: 'Leave' }).click();
  await page.getByRole('button', { name: 'Leave consultation' }).last().click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByTestId('lobby-join').click();

  await guest.waitForRoom();
});
