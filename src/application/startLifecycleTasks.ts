import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { endOfDay } from 'date-fns/endOfDay';
import { toLocalDate } from '@/domain/calendar/localDate';
import { flushUnsavedChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

/** The network can change the device's clock or time zone while the app is in the foreground. */
const MAX_DATE_CHECK_INTERVAL_MS = 60_000;

/**
 * Keeps `today` current and writes unsaved changes, at launch and on each return to the
 * foreground. Returns a function that stops both.
 */
export function startLifecycleTasks(runtime: Runtime): () => void {
  const { clock, appState } = runtime.services;
  let cancelDateCheck: (() => void) | undefined;

  function updateToday(): void {
    const now = clock.getDate();
    const today = toLocalDate(now);
    if (today !== runtime.store.getState().today) {
      runtime.store.setState({ today });
    }
    const msUntilMidnight = differenceInMilliseconds(endOfDay(now), now) + 1;
    cancelDateCheck?.();
    cancelDateCheck = clock.schedule(
      updateToday,
      Math.min(msUntilMidnight, MAX_DATE_CHECK_INTERVAL_MS),
    );
  }

  function handleAppStateChange(isForeground: boolean): void {
    if (isForeground) {
      updateToday();
      flushUnsavedChanges(runtime);
    }
  }

  handleAppStateChange(true);
  const unsubscribe = appState.subscribe(handleAppStateChange);

  return () => {
    cancelDateCheck?.();
    unsubscribe();
  };
}
