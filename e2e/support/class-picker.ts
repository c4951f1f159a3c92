import type { Page } from '@playwright/test';

/** Picks a class in the open form. Tests share a database, so the class can be past the first page. */
export async function chooseClass(page: Page, className: string): Promise<void> {
  await page.getByRole('button', { name: 'Class:' }).click();
  const sheet = page.getByRole('dialog', { name: 'Class' });
  const option = sheet.getByRole('radio', { name: className });
  await sheet.getByRole('radio').first().waitFor();
  if ((await option.count()) === 0) await sheet.getByLabel('Find a class').fill(className);
  await option.click();
}
