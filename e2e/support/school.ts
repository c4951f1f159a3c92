import type { Page } from '@playwright/test';
import type { ParsedMail } from 'mailparser';

/** Returns the first URL of the mail's text part. */
export function getMailLink(mail: ParsedMail): string {
  const link = mail.text?.match(/https?:\/\/\S+/)?.[0];
  if (!link) throw new Error(`the mail "${mail.subject}" has no link`);
  return link;
}

/** Submits the set-password page in any language. */
export async function submitPasswordForm(page: Page, password: string): Promise<void> {
  await page.locator('[name=password]').fill(password);
  await page.locator('[name=confirmation]').fill(password);
  await page.getByRole('button').click();
}
