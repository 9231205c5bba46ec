import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { getSessionSlot, type PlayerState, type PlayerStep } from '@/domain/player/playerState';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import type { Player } from '@/hooks/usePlayer';

export const PlayerContext = createContext<Player | undefined>(undefined);

export function usePlayerContext(): Player {
  const player = use(PlayerContext);
  if (!player) {
    throw new Error('usePlayerContext was called outside PlayerContext');
  }
  return player;
}

/** The state changes on every tick; the caller re-renders only when the selected value does. */
export function usePlayerState<Value>(selector: (state: PlayerState) => Value): Value {
  return useStore(usePlayerContext().store, selector);
}

/** The form of the step's exercise with the gear in use, which can differ from the plan. */
export function useStepForm({ slotIndex }: PlayerStep): ExerciseForm {
  return useExerciseForm(usePlayerState((state) => getSessionSlot(state, slotIndex)));
}
