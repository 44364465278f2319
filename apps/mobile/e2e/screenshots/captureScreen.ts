import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const VIEWPORTS = { 390: { width: 390, height: 844 }, 320: { width: 320, height: 568 } };
const ANIMATION_DELAY_MS = 500;
const DEFAULT_VARIANT = 'en-light-390';

const ALL_VARIANTS = ['en', 'hi'].flatMap((language) =>
  ['light', 'dark'].flatMap((theme) =>
    Object.keys(VIEWPORTS).map((width) => `${language}-${theme}-${width}`),
  ),
);

async function applyVariant(page: Page, variant: string): Promise<void> {
  const [language, theme, width] = variant.split('-');
  await page.setViewportSize(VIEWPORTS[width as '390' | '320']);
  await page.emulateMedia({ colorScheme: theme as 'light' | 'dark' });
  await page.evaluate((value) => window.standIns.changeLanguage(value), language as 'en' | 'hi');
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}

/** Saves the current state in each language, theme and size, and scans it for accessibility faults. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const variant of process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
  }
  await applyVariant(page, DEFAULT_VARIANT);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}
