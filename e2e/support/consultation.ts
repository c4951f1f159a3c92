import { randomUUID } from 'node:crypto';

import type { Mailbox, School, TestUser } from '../harness';
import type { Schema } from '../harness/schema';

export function createGuestEmail(): string {
  return `parent.${randomUUID().slice(0, 6)}@mail.example`;
}

export function createConsultation(
  school: School,
  host: TestUser,
  startsInMinutes: number,
  locale: Schema<'Locale'> = 'en',
): Promise<Schema<'Consultation'>> {
  return school.request(host, 'POST', '/consultations', {
    id: randomUUID(),
    guestEmail: createGuestEmail(),
    startsAt: new Date(Date.now() + startsInMinutes * 60_000).toISOString(),
    durationMinutes: 30,
    locale,
  });
}

/** Returns the link in the invitation that was delivered to `guestEmail` over SMTP. */
export async function readInvitationLink(mailbox: Mailbox, guestEmail: string): Promise<URL> {
  const { text = '' } = await mailbox.waitForMail(guestEmail);
  const [link] = /http\S+\/invitation\/[\w-]+/.exec(text) ?? [];
  if (!link) throw new Error(`the mail to ${guestEmail} has no invitation link: ${text}`);
  return new URL(link);
}

export async function moveConsultation(
  school: School,
  id: string,
  interval: string,
): Promise<void> {
  await school.query(
    `UPDATE consultations SET starts_at = starts_at + $2::interval, ends_at = ends_at + $2::interval,
      expires_at = expires_at + $2::interval WHERE id = $1`,
    [id, interval],
  );
}
