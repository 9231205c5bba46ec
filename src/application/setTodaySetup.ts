import type { TodaySetup } from '@/domain/workouts/todaySetup';
import type { Runtime } from './createRuntime';

export function setTodaySetup({ store }: Runtime, todaySetup: TodaySetup): void {
  store.setState({ todaySetup });
}
