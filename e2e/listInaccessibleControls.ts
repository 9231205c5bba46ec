import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

/** Describes each displayed control that has no label, or is smaller than a touch target. */
export async function listInaccessibleControls(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      label: ariaLabel,
      size: Math.min(offsetWidth, offsetHeight),
    })),
  );
  return controls
    .filter(({ label, size }) => size > 0 && (!label || size < MIN_TARGET_SIZE))
    .map(({ label, size }) => `Control with label ${JSON.stringify(label)} measures ${size} pt`);
}
