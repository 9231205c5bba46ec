import type { Page } from 'playwright-core';
import { tap, waitForText } from '../pageActions';
import type { Scene } from './scene';

/** The sample is a 20-minute workout of 16 slots, interrupted at the start of this one. */
const INTERRUPTED_SLOT_INDEX = 7;
const INTERRUPTED = { sample: 'interrupted' };

/** Leaves Player paused at the start of slot `slotIndex`, then taps `controls` in order. */
async function openSlot(page: Page, slotIndex: number, ...controls: string[]) {
  await tap(page, 'Resume');
  await waitForText(page, 'Paused');
  const distance = slotIndex - INTERRUPTED_SLOT_INDEX;
  // Back moves by one slot, and Skip by one step of two.
  const moves = Array<string>(distance < 0 ? -distance : 2 * distance).fill(
    distance < 0 ? 'Back' : 'Skip',
  );
  for (const name of [...moves, ...controls]) {
    await tap(page, name);
  }
}

async function startWorkout(page: Page, durationLabel: string) {
  await tap(page, durationLabel);
  await tap(page, 'Start');
  await waitForText(page, 'Get ready');
}

function createSlotScene(name: string, slotIndex: number, ...controls: string[]): Scene {
  return {
    name: `player-${name}`,
    parameters: INTERRUPTED,
    prepare: (page) => openSlot(page, slotIndex, ...controls),
  };
}

export const PLAYER_SCENES: Scene[] = [
  {
    name: 'player-get-ready',
    parameters: { sample: 'profile' },
    prepare: (page) => startWorkout(page, '45 minutes'),
  },
  createSlotScene('timed', 5, 'Resume'),
  createSlotScene('reps', 6, 'Resume'),
  {
    name: 'player-switch-sides',
    parameters: { ...INTERRUPTED, speed: '2' },
    prepare: async (page) => {
      await openSlot(page, 7, 'Resume');
      await page.getByLabel('Switch sides').waitFor();
    },
  },
  createSlotScene('gear', 0, 'Resume'),
  createSlotScene('gear-dropped', 15, 'No jump rope?', 'Resume'),
  createSlotScene('rest', 8, 'Skip', 'Resume'),
  createSlotScene('rest-paused', 14, 'Skip'),
  createSlotScene('water-break', 7, 'Skip', 'Resume'),
  createSlotScene('paused', 7),
  createSlotScene('mirror', 7, 'Mirror', 'Resume'),
  createSlotScene('mirror-rest', 14, 'Mirror', 'Skip', 'Resume'),
  {
    ...createSlotScene('camera-denied', 5, 'Resume', 'Mirror'),
    parameters: { ...INTERRUPTED, camera: 'denied' },
  },
  {
    ...createSlotScene('camera-failed', 6, 'Resume', 'Mirror'),
    parameters: { ...INTERRUPTED, camera: 'broken' },
  },
  createSlotScene('end-dialog', 7, 'End workout'),
  {
    name: 'player-end-dialog-empty',
    parameters: { sample: 'profile' },
    prepare: async (page) => {
      await startWorkout(page, '15 minutes');
      await tap(page, 'End workout');
    },
  },
];
