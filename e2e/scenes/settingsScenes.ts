import type { Page } from 'playwright-core';
import { tap } from '../pageActions';
import type { Scene } from './scene';

/** A scene that opens Settings and then taps the buttons named in `buttonNames`, in order. */
function createScene(
  name: string,
  buttonNames: (string | RegExp)[],
  parameters: Scene['parameters'] = {},
): Scene {
  async function prepare(page: Page) {
    await tap(page, 'Settings', 'tab');
    for (const buttonName of buttonNames) {
      await tap(page, buttonName);
    }
  }
  return { name, parameters: { sample: 'history', ...parameters }, prepare };
}

export const SETTINGS_SCENES: Scene[] = [
  createScene('settings', []),
  createScene('settings-profile', ['Edit profile']),
  createScene('settings-gear', [/^My gear/]),
  createScene('settings-safety', [/^Safety notice/]),
  createScene('settings-erase-first', ['Erase all data']),
  createScene('settings-erase-final', ['Erase all data', 'Continue']),
  createScene('settings-erase-failed', ['Erase all data', 'Continue', 'Erase everything'], {
    failedWrites: '2',
  }),
  {
    name: 'settings-unsaved-changes',
    parameters: { sample: 'history' },
    prepare: async (page) => {
      await tap(page, 'Settings', 'tab');
      await tap(page, 'Edit profile');
      await tap(page, 'Tennis', 'radio');
      await tap(page, 'Back');
    },
  },
];
