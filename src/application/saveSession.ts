import { addSessionToLog, rateSessionInLog } from '@/domain/sessions/logUpdates';
import type { SessionRating } from '@/domain/sessions/session';
import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';
import { findSessionOutcome } from './findSessionOutcome';

/** Saves the active workout as a session. A repeated call updates the rating and pays nothing. */
export function saveSession(runtime: Runtime, sessionId: string, rating: SessionRating): void {
  const { log, activeWorkout } = runtime.store.getState();
  const outcome = findSessionOutcome({ log, activeWorkout }, sessionId);
  if (!outcome) {
    throw new Error(`Session ${sessionId} is neither active nor saved`);
  }

  if (activeWorkout?.sessionId === sessionId) {
    commitChanges(runtime, {
      log: addSessionToLog(log, outcome, rating),
      activeWorkout: undefined,
    });
  } else {
    commitChanges(runtime, { log: rateSessionInLog(log, sessionId, rating) });
  }
}
