import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AthleteData } from '@/domain/athlete/athleteData';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { TodaySetup } from '@/domain/workouts/todaySetup';

export type AppState = AthleteData & {
  today: LocalDate;
  todaySetup: TodaySetup | undefined;
  unreadableRecordCount: number;
  /** The latest write that failed. Each failure is a new object, so that each is reported. */
  writeFailure: { hasRetrySucceeded: boolean } | undefined;
};

export type AppStore = StoreApi<AppState>;

type InitialState = Omit<AppState, 'todaySetup' | 'writeFailure'>;

export function createAppStore(initialState: InitialState): AppStore {
  return createStore<AppState>(() => ({
    ...initialState,
    todaySetup: undefined,
    writeFailure: undefined,
  }));
}
