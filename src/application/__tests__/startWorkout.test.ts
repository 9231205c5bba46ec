import { buildWorkout } from '@test/buildActiveWorkout';
import { createMemoryStorage } from '@test/createMemoryStorage';
import { createOnboardedStorage, launchRuntime } from '@test/launchRuntime';
import { startWorkout } from '../startWorkout';

describe('startWorkout', () => {
  it('throws before the safety notice is accepted', () => {
    const runtime = launchRuntime(createMemoryStorage());
    expect(() => startWorkout(runtime, buildWorkout())).toThrow('safety notice');
  });

  it('stores the workout', () => {
    const storage = createOnboardedStorage();
    startWorkout(launchRuntime(storage), buildWorkout());
    expect(launchRuntime(storage).store.getState().activeWorkout?.workout).toEqual(buildWorkout());
  });

  it('never replaces an active workout', () => {
    const runtime = launchRuntime(createOnboardedStorage());
    startWorkout(runtime, buildWorkout({ durationMin: 15 }));
    startWorkout(runtime, buildWorkout({ durationMin: 45 }));
    expect(runtime.store.getState().activeWorkout?.workout.durationMin).toBe(15);
  });
});
