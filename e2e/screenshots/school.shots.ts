import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { ParsedMail } from 'mailparser';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from '../../dev/stack/paths';
import { expect, test } from '../harness';
import { getMailLink, submitPasswordForm } from '../support/school';

const LOCALES = ['uk', 'ru', 'en'] as const;
const NAMES = { uk: 'Мар’яна Лук’яненко', ru: 'Артём Соколов', en: "Daniel O'Brien" };

test.use({ viewport: { width: 360, height: 640 } });

async function capturePage(page: Page, name: string): Promise<void> {
  const filePath = path.join(rootDirectory, 'screenshots', 'school', `${name}.png`);
  await page.screenshot({ path: filePath, fullPage: true });
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);
}

async function captureMail(page: Page, mail: ParsedMail, name: string): Promise<void> {
  await page.goto('about:blank');
  await page.setContent(mail.html || '');
  await capturePage(page, `mail-${name}`);
}

for (const locale of LOCALES) {
  test(`invitation and password page in ${locale}`, async ({ page, stack, mailbox }, testInfo) => {
    const email = `new.student.${locale}@school.example`;
    const rosterPath = testInfo.outputPath('roster.csv');
    writeFileSync(
      rosterPath,
      `email,name,role,locale\n${email},${NAMES[locale]},student,${locale}`,
    );
    await stack.runCommand(['roster', 'import', rosterPath]);
    const invitation = await mailbox.waitForMail(email);
    await captureMail(page, invitation, `invitation.${locale}`);

    await page.goto(getMailLink(invitation));
    await capturePage(page, `password-form.${locale}`);
    await submitPasswordForm(page, 'short');
    await expect(page.getByRole('alert')).toBeVisible();
    await capturePage(page, `password-error.${locale}`);
    await submitPasswordForm(page, 'a long enough password');
    await expect(page.locator('form')).toHaveCount(0);
    await capturePage(page, `password-saved.${locale}`);
    await page.goto(`${getMailLink(invitation)}&lang=${locale}`);
    await capturePage(page, `password-link-used.${locale}`);
  });

  test(`reset and deletion mail in ${locale}`, async ({ page, school, mailbox }) => {
    const user = await school.createUser({ locale, displayName: NAMES[locale] });

    await school.request(null, 'POST', '/auth/password-reset', { email: user.email });
    await captureMail(page, await mailbox.waitForMail(user.email), `reset.${locale}`);
    await school.request(user, 'POST', '/me/deletion-request');
    const receipt = await mailbox.waitForMail(user.email, /deletion|далення|даление/);
    await captureMail(page, receipt, `deletion.${locale}`);
  });
}

test('reminder mail', async ({ page, school, mailbox }) => {
  test.slow(); // the reminder job runs once a minute
  const teacher = await school.createUser({ role: 'teacher' });
  const students = await Promise.all(LOCALES.map((locale) => school.createUser({ locale })));
  const { id: classId } = await school.createClass({ students });
  await school.createLesson({ teacher, classId, title: 'Геометрія', startsInMinutes: 55 });
  await school.createLesson({ teacher, classId, title: 'English B1', startsInMinutes: 115 });

  for (const { email, locale } of students) {
    await expect.poll(() => mailbox.listMail(email), { timeout: 90_000 }).toHaveLength(1);
    await captureMail(page, await mailbox.waitForMail(email), `reminder.${locale}`);
  }
});
