import type { Page } from 'playwright-core';
import { scrollDown, tap } from '../pageActions';
import type { Scene } from './scene';

const parameters = { sample: 'empty' };

async function acceptSafetyNotice(page: Page) {
  await tap(page, 'I understand', 'checkbox');
  await tap(page, 'Continue');
}

async function fillProfile(page: Page) {
  await acceptSafetyNotice(page);
  await page.getByRole('textbox').fill('Sam');
  await tap(page, '11–13', 'radio');
  await tap(page, 'Soccer', 'radio');
  await tap(page, 'Build strength', 'radio');
}

export async function openGearStep(page: Page) {
  await fillProfile(page);
  await tap(page, 'Continue');
}

export const ONBOARDING_SCENES: Scene[] = [
  { name: 'onboarding-safety', parameters },
  {
    name: 'onboarding-safety-ticked',
    parameters,
    prepare: async (page) => {
      await tap(page, 'I understand', 'checkbox');
      await scrollDown(page, 2000);
    },
  },
  {
    name: 'onboarding-profile-errors',
    parameters,
    prepare: async (page) => {
      await acceptSafetyNotice(page);
      await tap(page, 'Continue');
    },
  },
  { name: 'onboarding-profile', parameters, prepare: fillProfile },
  {
    name: 'onboarding-gear',
    parameters,
    prepare: async (page) => {
      await openGearStep(page);
      await tap(page, 'Kettlebell', 'checkbox');
      await tap(page, 'Jump rope', 'checkbox');
    },
  },
];
