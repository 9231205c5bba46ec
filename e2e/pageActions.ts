import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** A string `name` must match the whole accessible name. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  await page.getByRole(role, { name, exact: true }).first().click();
}

export async function waitForText(
  page: Page,
  text: string | RegExp,
  timeout?: number,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor({ timeout });
}

export async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}
