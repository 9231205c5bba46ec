import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Runtime } from '@/application/createRuntime';
import { savePlayerProgress } from '@/application/savePlayerProgress';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { createPlayerState, isRunning, type PlayerState } from '@/domain/player/playerState';
import { selectCue, shouldSaveProgress, type PlayerCue } from '@/domain/player/playerTransitions';
import { reducePlayer, type PlayerAction } from '@/domain/player/reducePlayer';
import { getNextTickDelayMs } from '@/domain/player/stepTiming';
import type { Workout } from '@/domain/workouts/workout';
import { useRuntime } from './RuntimeContext';

export type Player = {
  sessionId: string;
  workout: Workout;
  store: StoreApi<PlayerState>;
  dispatch: (action: PlayerAction) => void;
};

function createPlayer(runtime: Runtime, isPaused: boolean): Player {
  const { clock } = runtime.services;
  const { activeWorkout } = runtime.store.getState();
  if (!activeWorkout) {
    throw new Error('usePlayer was called without an activeWorkout');
  }
  const getNowMs = (): number => Math.round(clock.getMonotonicMs());
  const store = createStore(() =>
    createPlayerState({ activeWorkout, exercises: EXERCISES, isPaused, nowMs: getNowMs() }),
  );

  return {
    sessionId: activeWorkout.sessionId,
    workout: activeWorkout.workout,
    store,
    dispatch: (action) => {
      store.setState((state) => reducePlayer(state, { ...action, nowMs: getNowMs() }), true);
    },
  };
}

function playCue({ services, store }: Runtime, cue: PlayerCue): void {
  services.haptics.playEffect(cue === 'countdown' ? 'light' : 'heavy');
  if (store.getState().preferences.isSoundEnabled) {
    services.audio.playCue(cue);
  }
}

/** Connects `player` to the device and to storage. Returns a function that disconnects it. */
function connectPlayer(runtime: Runtime, { store, dispatch }: Player): () => void {
  const { clock, appState, wakeLock } = runtime.services;
  let cancelTick: (() => void) | undefined;

  function scheduleTick(state: PlayerState): void {
    cancelTick?.();
    cancelTick = isRunning(state)
      ? clock.schedule(() => dispatch({ type: 'tick' }), getNextTickDelayMs(state))
      : undefined;
  }

  function handleTransition(next: PlayerState, previous: PlayerState): void {
    scheduleTick(next);
    const cue = selectCue(previous, next);
    if (cue) {
      playCue(runtime, cue);
    }
    if (shouldSaveProgress(previous, next)) {
      savePlayerProgress(runtime, next.progress);
    }
  }

  scheduleTick(store.getState());
  const unsubscribeFromStore = store.subscribe(handleTransition);
  const unsubscribeFromAppState = appState.subscribe((isForeground) => {
    dispatch({ type: isForeground ? 'foreground' : 'background' });
  });
  const releaseWakeLock = wakeLock.acquire();

  return () => {
    cancelTick?.();
    unsubscribeFromStore();
    unsubscribeFromAppState();
    releaseWakeLock();
  };
}

/**
 * Plays the active workout while the caller is mounted. It reads `activeWorkout` once and
 * subscribes to nothing: components select what they display from `Player.store`.
 */
export function usePlayer(isInitiallyPaused: boolean): Player {
  const runtime = useRuntime();
  const [player] = useState(() => createPlayer(runtime, isInitiallyPaused));
  useEffect(() => connectPlayer(runtime, player), [runtime, player]);
  return player;
}
