import type { Page } from 'playwright-core';
import { scrollDown, tap, waitForText } from '../pageActions';
import type { Scene } from './scene';

const LONG_PRESS_MS = 900;
const COMPLETED_ROW = /Wed, Jan 13/;
const PARTIAL_ROW = /Partial/;

async function openHistory(page: Page) {
  await tap(page, 'History', 'tab');
  await waitForText(page, 'best streak');
}

async function openDetail(page: Page, rowName: RegExp) {
  await openHistory(page);
  await tap(page, rowName);
  await waitForText(page, 'What you did');
}

async function openChallenges(page: Page) {
  await tap(page, 'See all challenges');
  await waitForText(page, 'Missing one never costs points');
}

export const HISTORY_SCENES: Scene[] = [
  { name: 'history', parameters: { sample: 'history' }, prepare: openHistory },
  { name: 'history-empty', parameters: { sample: 'profile' }, prepare: openHistory },
  { name: 'history-rest-advice', parameters: { sample: 'streak' }, prepare: openHistory },
  { name: 'history-unreadable', parameters: { sample: 'damaged' }, prepare: openHistory },
  { name: 'history-large', parameters: { sample: 'large' }, prepare: openHistory },
  {
    name: 'history-scrolled',
    parameters: { sample: 'history' },
    prepare: async (page) => {
      await openHistory(page);
      await scrollDown(page, 520);
    },
  },
  {
    name: 'history-delete',
    parameters: { sample: 'history' },
    prepare: async (page) => {
      await openHistory(page);
      await page.getByRole('button', { name: COMPLETED_ROW }).click({ delay: LONG_PRESS_MS });
      await waitForText(page, 'Delete workout?');
    },
  },
  {
    name: 'session-detail',
    parameters: { sample: 'history' },
    prepare: (page) => openDetail(page, COMPLETED_ROW),
  },
  {
    name: 'session-detail-partial',
    parameters: { sample: 'history' },
    prepare: (page) => openDetail(page, PARTIAL_ROW),
  },
  {
    name: 'session-detail-exercises',
    parameters: { sample: 'history' },
    prepare: async (page) => {
      await openDetail(page, PARTIAL_ROW);
      await scrollDown(page, 640);
    },
  },
  { name: 'challenges', parameters: { sample: 'history' }, prepare: openChallenges },
  { name: 'challenges-first-day', parameters: { sample: 'profile' }, prepare: openChallenges },
  {
    name: 'challenges-new-week',
    parameters: { sample: 'history', date: '2027-01-18T08:00' },
    prepare: openChallenges,
  },
];
