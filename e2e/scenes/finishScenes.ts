import type { Page } from 'playwright-core';
import { scrollDown, tap } from '../pageActions';
import type { Scene } from './scene';

async function openSummary(page: Page) {
  await tap(page, 'Continue');
  await tap(page, 'Nice!');
}

async function rateWorkout(page: Page) {
  await openSummary(page);
  await tap(page, '4 Hard', 'radio');
  await page.getByRole('textbox').fill('Skater hops were tough!');
}

async function shareWorkout(page: Page) {
  await rateWorkout(page);
  await tap(page, 'Share workout');
}

export const FINISH_SCENES: Scene[] = [
  { name: 'finish-celebration', parameters: { sample: 'unrated' } },
  {
    name: 'finish-badge',
    parameters: { sample: 'unrated-short' },
    prepare: (page) => tap(page, 'Continue'),
  },
  {
    name: 'finish-badge-pair',
    parameters: { sample: 'unrated' },
    prepare: (page) => tap(page, 'Continue'),
  },
  {
    name: 'finish-badges',
    parameters: { sample: 'unrated-first' },
    prepare: (page) => tap(page, 'Continue'),
  },
  {
    name: 'finish-effort-missing',
    parameters: { sample: 'unrated' },
    prepare: async (page) => {
      await openSummary(page);
      await tap(page, 'Done');
    },
  },
  { name: 'finish-rated', parameters: { sample: 'unrated' }, prepare: rateWorkout },
  {
    name: 'finish-rewards',
    parameters: { sample: 'unrated-first' },
    prepare: async (page) => {
      await rateWorkout(page);
      await scrollDown(page, 2000);
    },
  },
  { name: 'finish-partial', parameters: { sample: 'unrated-partial' } },
  {
    name: 'finish-save-failed',
    parameters: { sample: 'unrated-partial', failedWrites: '2' },
    prepare: async (page) => {
      await tap(page, '3 Solid', 'radio');
      await tap(page, 'Done');
    },
  },
  {
    name: 'share',
    parameters: { sample: 'unrated' },
    prepare: async (page) => {
      await shareWorkout(page);
      await tap(page, 'Shared image', 'img');
    },
  },
  {
    name: 'share-unavailable',
    parameters: { sample: 'unrated', sharing: 'unavailable' },
    prepare: async (page) => {
      await shareWorkout(page);
      await page.getByText('Sharing isn’t available').waitFor();
    },
  },
];
