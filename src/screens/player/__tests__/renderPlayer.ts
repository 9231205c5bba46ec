import { buildActiveWorkout, buildWorkout } from '@test/buildActiveWorkout';
import { DEFAULT_NOW, renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { act, screen } from '@testing-library/react-native';
import type { Workout, WorkoutItem } from '@/domain/workouts/workout';

/** The index of the first strength slot in a 15-minute workout. */
const FIRST_STRENGTH_SLOT_INDEX = 2;

/** Opens Player through Home's resume card, paused at the start of slot `slotIndex`. */
export async function renderPausedPlayer(slotIndex: number, workout?: Workout) {
  const activeWorkout = buildActiveWorkout({
    startedAt: DEFAULT_NOW,
    workout,
    completedItems: slotIndex,
    hasEnded: false,
  });
  const app = await renderApp({ activeWorkout });
  await press('Resume');
  return { ...app, readProgress: () => app.readStoredData().activeWorkout?.progress };
}

export async function renderPlayer(slotIndex = 0, workout?: Workout) {
  const app = await renderPausedPlayer(slotIndex, workout);
  await press('Resume');
  return app;
}

/** Runs 16 reps of Kettlebell One-Leg Deadlift: the longest name, with gear and a side switch. */
export function renderDeadlift() {
  const item: WorkoutItem = {
    exerciseId: 'single-leg-hinge',
    gear: 'kettlebell',
    amount: 16,
    unit: 'reps',
  };
  const workout = buildWorkout();
  const blocks = workout.blocks.map((block) =>
    block.type === 'strength' ? { ...block, items: [item, ...block.items.slice(1)] } : block,
  );
  return renderPlayer(FIRST_STRENGTH_SLOT_INDEX, { ...workout, blocks });
}

export async function startFromHome(durationLabel = '15 minutes') {
  const app = await renderApp();
  await press(durationLabel);
  await press('Start');
  return { ...app, readProgress: () => app.readStoredData().activeWorkout?.progress };
}

/** Runs every timer in `durationMs` and renders once, which is quicker than `advanceTime`. */
export function fastForward(durationMs: number) {
  return act(() => {
    jest.advanceTimersByTime(durationMs);
    return Promise.resolve();
  });
}

export function queryTimer(remainingSec: number) {
  return screen.queryByRole('timer', { name: new RegExp(`\\b${remainingSec} seconds? left`) });
}

export function queryMove(moveNumber: number) {
  return screen.queryByRole('progressbar', { name: `Move ${moveNumber} of 12` });
}
