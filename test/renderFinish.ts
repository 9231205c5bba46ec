import { screen } from '@testing-library/react-native';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import { EMPTY_TRAINING_LOG } from '@/domain/sessions/trainingLog';
import type { DurationMin } from '@/domain/workouts/workout';
import { buildActiveWorkout, buildWorkout } from './buildActiveWorkout';
import { DEFAULT_NOW, renderApp } from './renderApp';
import { press } from './userActions';

type FinishOptions = {
  durationMin?: DurationMin;
  completedItems?: number;
  log?: TrainingLog;
};

/** Launches the app with a workout that has ended today, which opens Finish. */
export function renderFinish({
  durationMin = 15,
  completedItems,
  log = EMPTY_TRAINING_LOG,
}: FinishOptions = {}) {
  const workout = buildWorkout({ durationMin });
  return renderApp({
    log,
    activeWorkout: buildActiveWorkout({ startedAt: DEFAULT_NOW, workout, completedItems }),
  });
}

/** Passes the celebration and the badge reveal, whichever Finish shows. */
export async function skipToSummary() {
  for (const name of ['Continue', 'Nice!']) {
    if (screen.queryByRole('button', { name })) {
      await press(name);
    }
  }
}

export async function renderSummary(options?: FinishOptions) {
  const app = await renderFinish(options);
  await skipToSummary();
  return app;
}

export async function rateAndFinish() {
  await press('3 Solid', 'radio');
  await press('Done');
}
