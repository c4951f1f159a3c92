import type { Page } from '@playwright/test';

import { typeScale } from '../../src/lib/theme/tokens';

const FONT_SCALE = 1.3;

/** Imitates a phone's 130% font size, which the browser preview does not have. */
export async function enlargeText(page: Page): Promise<void> {
  const textRules = Object.entries(typeScale).map(
    ([name, { fontSize, lineHeight }]) =>
      `.text-${name} { font-size: ${fontSize * FONT_SCALE}px !important; line-height: ${lineHeight * FONT_SCALE}px !important }`,
  );
  const inputRule = `input, textarea { font-size: ${typeScale.heading.fontSize * FONT_SCALE}px !important }`;
  await page.addStyleTag({ content: [...textRules, inputRule].join('\n') });
}
