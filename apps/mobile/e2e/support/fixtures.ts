import { test as base, expect, type Page } from '@playwright/test';
import { Phone } from './phone';

export { expect };
export * from './api';
export type { Phone };

interface Fixtures {
  /** The phone that shows `page`. */
  phone: Phone;
  secondPhone: Phone;
}

/** An uncaught error in the app fails the test. */
async function providePhone(page: Page, provide: (phone: Phone) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  const phone = new Phone(page);
  await phone.install();
  await provide(phone);
  await phone.uninstall();
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  phone: ({ page }, provide) => providePhone(page, provide),
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});
