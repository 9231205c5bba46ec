import type { Page } from 'playwright-core';
import { scrollDown, tap } from '../pageActions';
import type { Scene } from './scene';

const parameters = { sample: 'history' };

async function openSwapSheet(page: Page) {
  await tap(page, '20 minutes');
  await page.getByTestId('block-strength').getByRole('button', { name: /^Swap/ }).first().click();
}

export const PREVIEW_SCENES: Scene[] = [
  { name: 'preview', parameters, prepare: (page) => tap(page, '20 minutes') },
  {
    name: 'preview-end',
    parameters,
    prepare: async (page) => {
      await tap(page, '45 minutes');
      await scrollDown(page, 3000);
    },
  },
  { name: 'preview-swap-sheet', parameters, prepare: openSwapSheet },
  {
    name: 'preview-swapped',
    parameters,
    prepare: async (page) => {
      await openSwapSheet(page);
      await page.getByTestId('swap-candidates').getByRole('button').nth(1).click();
    },
  },
];
