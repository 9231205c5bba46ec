import type { Page } from 'playwright-core';
import { scrollDown, tap } from '../pageActions';
import type { Scene } from './scene';

const SHEET_SLIDE_MS = 1000;

function createScene(name: string, prepare?: Scene['prepare']): Scene {
  return {
    name,
    parameters: { sample: 'profile' },
    prepare: async (page) => {
      await tap(page, 'Library', 'tab');
      await prepare?.(page);
    },
  };
}

async function search(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

async function selectFilters(page: Page) {
  await tap(page, 'Filter by Sport');
  // A tap during the slide would scroll the sheet's container to reach the tile.
  await page.waitForTimeout(SHEET_SLIDE_MS);
  await tap(page, 'Lacrosse', 'radio');
  await tap(page, 'Plyo', 'radio');
}

async function applyFilters(page: Page) {
  await selectFilters(page);
  await tap(page, /^Show \d+ exercises?$/);
}

async function openDetail(page: Page, name: string) {
  await search(page, name);
  await tap(page, new RegExp(`^${name},`));
}

export const LIBRARY_SCENES: Scene[] = [
  createScene('library'),
  createScene('library-filters', selectFilters),
  createScene('library-filtered', applyFilters),
  createScene('library-no-results', async (page) => {
    await applyFilters(page);
    await search(page, 'backflip');
  }),
  createScene('library-detail', (page) => openDetail(page, 'Jump and Reach')),
  createScene('library-detail-variant', async (page) => {
    await openDetail(page, 'Squat');
    await tap(page, 'Kettlebell', 'radio');
    await tap(page, 'Slow motion', 'switch');
  }),
  createScene('library-detail-scrolled', async (page) => {
    await openDetail(page, 'Bear Crawl');
    await scrollDown(page, 2000);
  }),
  createScene('library-detail-age-notice', (page) => openDetail(page, 'Pull-Up')),
];
