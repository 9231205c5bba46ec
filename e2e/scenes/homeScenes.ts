import type { Page } from 'playwright-core';
import { tap } from '../pageActions';
import { openGearStep } from './onboardingScenes';
import type { Scene } from './scene';

async function changeSetup(page: Page) {
  await tap(page, /^Change today’s setup/);
  await tap(page, 'Basketball', 'radio');
  await tap(page, 'Have fun', 'radio');
  await tap(page, 'No equipment today', 'switch');
}

export const HOME_SCENES: Scene[] = [
  { name: 'home', parameters: { sample: 'history' } },
  { name: 'home-first-day', parameters: { sample: 'profile' } },
  { name: 'home-rest-advice', parameters: { sample: 'streak' } },
  { name: 'home-setup-sheet', parameters: { sample: 'history' }, prepare: changeSetup },
  {
    name: 'home-setup-changed',
    parameters: { sample: 'history' },
    prepare: async (page) => {
      await changeSetup(page);
      await tap(page, 'Use this setup');
    },
  },
  { name: 'home-interrupted', parameters: { sample: 'interrupted' } },
  {
    name: 'home-interrupted-dialog',
    parameters: { sample: 'interrupted' },
    prepare: (page) => tap(page, '15 minutes'),
  },
  { name: 'crash', parameters: { sample: 'unopenable' }, expectedProblem: /Injected failure/ },
  { name: 'home-unreadable-data', parameters: { sample: 'damaged' } },
  {
    name: 'home-long-nickname',
    parameters: { sample: 'empty' },
    prepare: async (page) => {
      await openGearStep(page);
      await tap(page, 'Back');
      await page.getByRole('textbox').fill('Wolfgang-Maximiliano');
      await tap(page, 'Continue');
      await tap(page, 'Let’s go');
    },
  },
];
