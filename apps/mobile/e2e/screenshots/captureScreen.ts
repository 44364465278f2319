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

const LARGE_TEXT_VARIANTS = ['en-light-390-large', 'hi-light-390-large'];

/**
 * A browser has no system font scale, so this doubles each text as a phone would, up to its
 * maxFontSizeMultiplier. Returns a handle to a function that undoes it.
 */
function enlargeText(page: Page) {
  return page.evaluateHandle(() => {
    const findMultiplier = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (multiplier) return Math.min(2, multiplier);
      }
      return 2;
    };
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, originalStyle: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * findMultiplier(element)}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * findMultiplier(element)}px`;
    }
    return () =>
      texts.forEach(({ element, originalStyle }) => (element.style.cssText = originalStyle));
  });
}

async function applyVariant(page: Page, variant: string): Promise<void> {
  const [language, theme, width] = variant.split('-');
  await page.setViewportSize(VIEWPORTS[width as '390' | '320']);
  await page.emulateMedia({ colorScheme: theme as 'light' | 'dark' });
  await page.evaluate((value) => window.standIns.changeLanguage(value), language as 'en' | 'hi');
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}

/** Saves the current state in each language, theme and size, and scans it for accessibility faults. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? [
    ...ALL_VARIANTS,
    ...LARGE_TEXT_VARIANTS,
  ];
  for (const variant of variants) {
    await applyVariant(page, variant);
    const restoreText = variant.endsWith('-large') ? await enlargeText(page) : null;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
    await restoreText?.evaluate((restore) => restore());
  }
  await applyVariant(page, DEFAULT_VARIANT);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}
