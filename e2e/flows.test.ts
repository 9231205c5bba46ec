import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../tools/launchChromium';
import { openApp } from './openApp';
import { tap, waitForText } from './pageActions';
import { openGearStep } from './scenes/onboardingScenes';
import { startPreviewServer, type PreviewServer } from './startPreviewServer';

/** A 15-minute workout then takes 15 seconds. */
const TIMER_SPEED = '60';
const WORKOUT_TIMEOUT_MS = 120_000;

let browser: Browser;
let server: PreviewServer;

before(async () => {
  server = await startPreviewServer();
  browser = await launchChromium();
});

after(async () => {
  await browser.close();
  server.close();
});

async function playAndRateFirstWorkout(page: Page) {
  await tap(page, '15 minutes');
  await tap(page, 'Start');
  await waitForText(page, /Crushed/, WORKOUT_TIMEOUT_MS);
  await tap(page, 'Continue');
  await tap(page, 'Nice!');
  await tap(page, '4 Hard', 'radio');
}

void test('a first workout is on Home after a reload', async () => {
  const parameters = { sample: 'empty', speed: TIMER_SPEED };
  const { page } = await openApp(browser, server.url, { parameters });
  await openGearStep(page);
  await tap(page, 'Let’s go');
  await playAndRateFirstWorkout(page);
  await tap(page, 'Done');

  await page.reload();

  const lastWorkout = page.getByRole('button', { name: /^Last workout/ });
  assert.equal(
    await lastWorkout.getAttribute('aria-label'),
    'Last workout, Today · Soccer · 15 min, Hard',
  );
  await page.close();
});

void test('acceptance check 11: generation, sharing and History need no network', async () => {
  const parameters = { sample: 'profile', speed: TIMER_SPEED };
  const { page, externalRequests } = await openApp(browser, server.url, { parameters });
  await playAndRateFirstWorkout(page);
  await tap(page, 'Share workout');
  await tap(page, 'Shared image', 'img');
  await tap(page, 'Close');
  await tap(page, 'Done');
  await tap(page, 'History', 'tab');
  await waitForText(page, /^Soccer · 15\smin$/);

  assert.deepEqual(externalRequests, []);
  await page.close();
});

void test('the swap picker opens, swaps and closes under Reduce Motion', async () => {
  const options = { parameters: { sample: 'profile' }, reducedMotion: 'reduce' } as const;
  const { page } = await openApp(browser, server.url, options);
  await tap(page, '15 minutes');
  const block = page.getByTestId('block-strength');
  await block.getByRole('button', { name: /^Swap/ }).first().click();
  const candidate = page.getByTestId('swap-candidates').getByRole('button').first();
  const candidateLabel = String(await candidate.getAttribute('aria-label'));

  await candidate.click();
  await page.getByTestId('swap-candidates').waitFor({ state: 'detached' });

  assert.equal(await block.getByRole('button', { name: candidateLabel, exact: true }).count(), 1);
  await page.close();
});

// Playwright clicks only a control that it can scroll into view and that nothing covers.
void test('every onboarding control is reachable at 320 × 568', async () => {
  const { page } = await openApp(browser, server.url, {
    parameters: { sample: 'empty' },
    size: 'small',
  });
  await tap(page, 'I understand', 'checkbox');
  await tap(page, 'Continue');
  const sports = await page.getByRole('radiogroup', { name: 'Sport' }).getByRole('radio').all();
  for (const sport of sports) {
    await sport.click();
  }
  await tap(page, '14–17', 'radio');
  await tap(page, 'Have fun', 'radio');
  await tap(page, 'Continue');
  await tap(page, 'Pull-up bar', 'checkbox');
  await tap(page, 'Let’s go');
  await waitForText(page, 'General · Have fun');

  assert.equal(sports.length, 12);
  await page.close();
});
