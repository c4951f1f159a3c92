import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page, test, type ViewportSize } from '@playwright/test';
import path from 'node:path';

import { rootDirectory } from '../../dev/stack/paths';
import type { Schema } from './schema';

type Locale = Schema<'Locale'>;

export const LOCALES = (process.env.SHOT_LOCALES ?? 'uk,ru,en').split(',') as Locale[];
const VIEWPORTS = (process.env.SHOT_SIZES ?? '360x640,390x844').split(',').map((size) => {
  const [width, height] = size.split('x').map(Number);
  return { width, height };
});
const MAX_SETTLE_ATTEMPTS = 4;
const SETTLE_INTERVAL_MS = 200;
/** These rules concern the preview's HTML page and a desktop keyboard, which a phone app lacks. */
const PREVIEW_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

export interface CaptureOptions {
  /** Replaces the default sizes, for example for a landscape screen. */
  viewports?: ViewportSize[];
}

/** A dialog or snackbar keeps the language in which it was opened, so it is opened for each one. */
export interface OverlayOptions extends CaptureOptions {
  /** Brings `trigger` on screen, for example by opening a sheet. Runs in the client's language. */
  prepare?: () => Promise<unknown>;
  /** The control to press, located in the client's language, or an action that needs no locator. */
  trigger: Locator | (() => Promise<unknown>);
}

export function setLocale(page: Page, locale: Locale): Promise<void> {
  return page.evaluate((value) => window.klasnoPreview.setLocale(value), locale);
}

/** Returns the positions of the text elements, which stop changing when transitions end. */
function describeLayout(page: Page): Promise<string> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .map((element) => element.getBoundingClientRect())
      .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
      .join(),
  );
}

/** Gives up after a few attempts, because some screens animate without end. */
async function waitForStableLayout(page: Page): Promise<void> {
  let previousLayout = await describeLayout(page);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const layout = await describeLayout(page);
    if (layout === previousLayout) return;
    previousLayout = layout;
  }
}

async function checkAccessibility(
  page: Page,
  name: string,
  disabledRules: string[] = PREVIEW_ONLY_RULES,
): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(disabledRules)
    .setLegacyMode()
    .analyze();
  const actual = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
  expect.soft(actual, `accessibility violations in ${name}`).toEqual([]);
}

function getScreenshotPath(name: string, locale: Locale, { width, height }: ViewportSize): string {
  const area = path.basename(test.info().file).split('.')[0];
  return path.join(rootDirectory, 'screenshots', area, `${name}.${locale}.${width}x${height}.png`);
}

async function writeScreenshot(
  page: Page,
  name: string,
  locale: Locale,
  viewport: ViewportSize,
): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({ path: getScreenshotPath(name, locale, viewport) });
}

/** Writes the whole of an email or a web page, which the server rendered in `locale`, at each size. */
export async function captureDocument(page: Page, name: string, locale: Locale): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.screenshot({ path: getScreenshotPath(name, locale, viewport), fullPage: true });
  }
  await checkAccessibility(page, name, []);
}

/** Writes a screenshot for each language and size, then restores `currentLocale` and the size. */
export async function captureScreen(
  page: Page,
  name: string,
  currentLocale: Locale,
  { viewports = VIEWPORTS }: CaptureOptions = {},
): Promise<void> {
  const currentViewport = page.viewportSize();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const locale of LOCALES) {
      await setLocale(page, locale);
      await writeScreenshot(page, name, locale, viewport);
    }
  }
  await checkAccessibility(page, name);
  if (currentViewport) await page.setViewportSize(currentViewport);
  await setLocale(page, currentLocale);
  await waitForStableLayout(page);
}

async function openOverlay(
  page: Page,
  locale: Locale,
  { prepare, trigger }: OverlayOptions,
): Promise<void> {
  await prepare?.();
  // A handle keeps its element when the label changes language; a locator does not.
  const control =
    typeof trigger === 'function' ? { click: trigger } : await trigger.elementHandle();
  await setLocale(page, locale);
  await control?.click();
  await page.getByRole('alertdialog').or(page.getByTestId('snackbar')).first().waitFor();
}

/** Like `captureScreen`, for a confirmation dialog or a snackbar. A dialog ends up cancelled. */
export async function captureOverlay(
  page: Page,
  name: string,
  currentLocale: Locale,
  options: OverlayOptions,
): Promise<void> {
  const currentViewport = page.viewportSize();
  const dialog = page.getByRole('alertdialog');
  for (const locale of LOCALES) {
    await openOverlay(page, locale, options);
    for (const viewport of options.viewports ?? VIEWPORTS) {
      await page.setViewportSize(viewport);
      await writeScreenshot(page, name, locale, viewport);
    }
    if (locale === LOCALES.at(-1)) await checkAccessibility(page, name);
    if (await dialog.isVisible()) await dialog.getByRole('button').last().click();
    if (currentViewport) await page.setViewportSize(currentViewport);
    await setLocale(page, currentLocale);
    await waitForStableLayout(page);
  }
}
