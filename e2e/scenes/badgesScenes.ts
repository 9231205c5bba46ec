import type { Page } from 'playwright-core';
import { scrollDown, tap } from '../pageActions';
import type { Scene } from './scene';

async function openBadges(page: Page) {
  await tap(page, 'Badges', 'tab');
}

function createSheetScene(name: string, sample: string, badgeLabel: RegExp): Scene {
  return {
    name,
    parameters: { sample },
    prepare: async (page) => {
      await openBadges(page);
      await tap(page, badgeLabel);
    },
  };
}

export const BADGES_SCENES: Scene[] = [
  { name: 'badges', parameters: { sample: 'history' }, prepare: openBadges },
  { name: 'badges-none', parameters: { sample: 'profile' }, prepare: openBadges },
  { name: 'badges-all', parameters: { sample: 'all-badges' }, prepare: openBadges },
  {
    name: 'badges-scrolled',
    parameters: { sample: 'history' },
    prepare: async (page) => {
      await openBadges(page);
      await page.getByRole('heading', { name: 'Consistency' }).waitFor();
      await scrollDown(page, 5000);
    },
  },
  createSheetScene('badges-sheet-earned', 'streak', /^Hat Trick, earned/),
  createSheetScene('badges-sheet-locked', 'history', /^Goal Getter, locked/),
  createSheetScene('badges-sheet-personal-best', 'streak', /^High Five, locked/),
];
