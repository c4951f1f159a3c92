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
  await host.expectAudioFrom(1);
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

test.describe('after the app is force-closed', () => {
  test('a guest returns to the call as the same participant', async ({
    school,
    openClient,
    mailbox,
  }) => {
    const mentor = await school.createUser({ role: 'mentor' });
    const { id, guestEmail } = await createConsultation(school, mentor, 0);
    const link = await readInvitationLink(mailbox, guestEmail);
    const guest = await openClient(null, { path: link.pathname });
    await enterAsGuest(guest, 'Test Guest');
    await school.request(mentor, 'POST', `/consultations/${id}/open`);
    await guest.waitForRoom();
    const listSessions = () =>
      school.query('SELECT id FROM guest_sessions WHERE room_id = $1', [id]);
    const expected = await listSessions();

    await guest.relaunch();
    await guest.page.getByRole('button', { name: 'Continue' }).click();
    await guest.page.getByTestId('lobby-join').click();

    await guest.waitForRoom();
    expect(await listSessions()).toEqual(expected);
  });

  test('a guest who has left the Lobby starts on Sign-in', async ({
    school,
    openClient,
    mailbox,
  }) => {
    const mentor = await school.createUser({ role: 'mentor' });
    const { guestEmail } = await createConsultation(school, mentor, 0);
    const link = await readInvitationLink(mailbox, guestEmail);
    const guest = await openClient(null, { path: link.pathname });
    await enterAsGuest(guest, 'Test Guest');
    await guest.page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(guest.page.getByLabel('Your name')).toBeVisible();

    await guest.relaunch();

    await guest.page.getByRole('button', { name: 'I have an invitation link' }).click();
    await expect(guest.page.getByLabel('Link from the email')).toBeVisible();
  });

  test('a guest whose link was used elsewhere can redeem it again', async ({
    school,
    openClient,
    mailbox,
  }) => {
    const mentor = await school.createUser({ role: 'mentor' });
    const { id, guestEmail } = await createConsultation(school, mentor, 0);
    const link = await readInvitationLink(mailbox, guestEmail);
    const guest = await openClient(null, { path: link.pathname });
    await enterAsGuest(guest, 'Test Guest');
    await school.query('UPDATE guest_sessions SET id = gen_random_uuid() WHERE room_id = $1', [id]);

    const refusal = guest.context.waitForEvent('response', (response) => response.status() === 401);
    await guest.relaunch();
    await guest.page.getByRole('button', { name: 'Continue' }).click();
    await refusal;
    await guest.page.waitForURL(link.pathname);
    await guest.page.getByRole('button', { name: 'Continue' }).click();

    await expect(guest.page.getByTestId('lobby-waiting')).toBeVisible();
  });
});
