import type { Page } from '@playwright/test';
import type { ParsedMail } from 'mailparser';
import { writeFileSync } from 'node:fs';

import { expect, test } from '../harness';
import { captureDocument, LOCALES } from '../harness/capture';
import type { Schema } from '../harness/schema';
import { createConsultation, readInvitationLink } from '../support/consultation';
import { getMailLink, submitPasswordForm } from '../support/school';

const NAMES = { uk: 'Мар’яна Лук’яненко', ru: 'Артём Соколов', en: "Daniel O'Brien" };

test.use({
  serverEnvironment: {
    APP_STORE_URL: 'https://apps.example/klasno',
    PLAY_STORE_URL: 'https://play.example/klasno',
  },
});

async function captureMail(
  page: Page,
  mail: ParsedMail,
  name: string,
  locale: Schema<'Locale'>,
): Promise<void> {
  await page.goto('about:blank');
  await page.setContent(mail.html || '');
  await captureDocument(page, `mail-${name}`, locale);
}

for (const locale of LOCALES) {
  test(`welcome mail and password page in ${locale}`, async ({ page, stack, mailbox }) => {
    const email = `new.student.${locale}@school.example`;
    const rosterPath = test.info().outputPath('roster.csv');
    writeFileSync(
      rosterPath,
      `email,name,role,locale\n${email},${NAMES[locale]},student,${locale}`,
    );
    await stack.runCommand(['roster', 'import', rosterPath]);
    const invitation = await mailbox.waitForMail(email);
    await captureMail(page, invitation, 'welcome', locale);

    await page.goto(getMailLink(invitation));
    await captureDocument(page, 'password-form', locale);
    await submitPasswordForm(page, 'short');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureDocument(page, 'password-error', locale);
    await submitPasswordForm(page, 'a long enough password');
    await expect(page.locator('form')).toHaveCount(0);
    await captureDocument(page, 'password-saved', locale);
    await page.goto(`${getMailLink(invitation)}&lang=${locale}`);
    await captureDocument(page, 'password-link-used', locale);
  });

  test(`reset and deletion mail in ${locale}`, async ({ page, school, mailbox }) => {
    const user = await school.createUser({ locale, displayName: NAMES[locale] });

    await school.request(null, 'POST', '/auth/password-reset', { email: user.email });
    await captureMail(page, await mailbox.waitForMail(user.email), 'reset', locale);
    await school.request(user, 'POST', '/me/deletion-request');
    const receipt = await mailbox.waitForMail(user.email, /deletion|далення|даление/);
    await captureMail(page, receipt, 'deletion', locale);
  });

  test(`consultation mail and link page in ${locale}`, async ({ page, school, mailbox }) => {
    const host = await school.createUser({ role: 'mentor', displayName: NAMES[locale] });
    const { id, guestEmail } = await createConsultation(school, host, 24 * 60, locale);
    await captureMail(page, await mailbox.waitForMail(guestEmail), 'consultation', locale);

    const link = await readInvitationLink(mailbox, guestEmail);
    await page.goto(link.href);
    await captureDocument(page, 'consultation-link', locale);
    await school.request(host, 'POST', `/consultations/${id}/cancel`);
    await page.goto(`${link.href}?lang=${locale}`);
    await captureDocument(page, 'consultation-link-invalid', locale);
    const cancellation = await mailbox.waitForMail(guestEmail, /cancelled|скасовано|отменена/);
    await captureMail(page, cancellation, 'consultation-cancelled', locale);
  });
}

test('deletion notice for the school', async ({ page, school, mailbox }) => {
  await school.request(await school.createUser(), 'POST', '/me/deletion-request');

  // The notice is in SCHOOL_LOCALE, whatever the user's language is.
  await captureMail(page, await mailbox.waitForMail('office@klasno.test'), 'deletion-notice', 'uk');
});

test('reminder mail', async ({ page, school, mailbox }) => {
  test.slow(); // the reminder job runs once a minute
  const teacher = await school.createUser({ role: 'teacher' });
  const students = await Promise.all(LOCALES.map((locale) => school.createUser({ locale })));
  const { id: classId } = await school.createClass({ students });
  await school.createLesson({ teacher, classId, title: 'Геометрія', startsInMinutes: 55 });
  await school.createLesson({ teacher, classId, title: 'English B1', startsInMinutes: 115 });

  for (const { email, locale } of students) {
    await expect.poll(() => mailbox.listMail(email), { timeout: 90_000 }).toHaveLength(1);
    await captureMail(page, await mailbox.waitForMail(email), 'reminder', locale);
  }
});
