import { useMemo } from 'react';
import { findSessionOutcome } from '@/application/findSessionOutcome';
import type { SessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import { useAppStore } from './useAppStore';

/** For Finish, whose session is either the active workout or saved. */
export function useSessionOutcome(sessionId: string): SessionOutcome {
  const log = useAppStore((state) => state.log);
  const activeWorkout = useAppStore((state) => state.activeWorkout);
  const outcome = useMemo(
    () => findSessionOutcome({ log, activeWorkout }, sessionId),
    [log, activeWorkout, sessionId],
  );
  if (!outcome) {
    throw new Error(`Session ${sessionId} is neither active nor saved`);
  }
  return outcome;
}
