import type { Page } from '@playwright/test';

export async function openProfile(page: Page, displayName = 'Asha'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${displayName}, \\S+ · `) }).click();
}

export async function passParentGate(page: Page): Promise<void> {
  const sumText = await page.getByText(/^\d+ \+ \d+ =$/).innerText();
  const [left, right] = sumText.split('+').map((operand) => parseInt(operand, 10));
  for (const digit of String(left + right)) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
  await page.getByRole('button', { name: /^(Open|खोलें)$/ }).click();
}

/** Steps through the reveal that opens on Home after a card is earned. It ends on Rewards. */
export async function finishCardReveal(page: Page): Promise<void> {
  const nextButton = page.getByRole('button', { name: 'Next card' });
  const albumButton = page.getByRole('button', { name: 'See my album' });
  await nextButton.or(albumButton).waitFor();
  while (await nextButton.isVisible()) await nextButton.click();
  await albumButton.click();
}
