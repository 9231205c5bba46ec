import { buildWorkout } from '@test/buildActiveWorkout';
import { getCurrentStep, isRepStep, type PlayerState } from '@/domain/player/playerState';
import { getRemainingMs } from '@/domain/player/stepTiming';
import { countCompletedSlots } from '@/domain/sessions/countCompletedSlots';
import { advanceBy, dispatch, playUntil, playUntilSlot, startPlayer } from './playerFixtures';

describe('time', () => {
  it('carries the excess of a late tick into the next step', () => {
    const state = advanceBy(startPlayer(), 10_300);

    expect(state.progress).toMatchObject({ stepIndex: 1, stepElapsedMs: 300 });
  });

  it('counts no time past the end of the timeline', () => {
    const state = advanceBy(startPlayer(), 60 * 60_000);

    expect(state.progress).toMatchObject({ hasEnded: true, activeMs: 15 * 60_000 });
  });

  it('excludes a pause from the active time', () => {
    const pausedState = dispatch(startPlayer(), { type: 'pause' }, 2000);
    const state = advanceBy(dispatch(pausedState, { type: 'resume' }, 60_000), 1000);

    expect(state.progress.activeMs).toBe(3000);
  });

  it('ignores events after the end', () => {
    const endedState = dispatch(playUntilSlot(3), { type: 'end' });

    expect(dispatch(endedState, { type: 'skip' }, 60_000).progress).toBe(endedState.progress);
  });
});

describe('Done and Skip', () => {
  it('completes a rep slot early on Done', () => {
    const state = playUntil(isRepStep);

    expect(countCompletedSlots(dispatch(state, { type: 'done' }).progress.slots)).toBe(
      countCompletedSlots(state.progress.slots) + 1,
    );
  });

  it('ignores Done in a timed slot', () => {
    const state = playUntilSlot(0);

    expect(dispatch(state, { type: 'done' }).progress).toEqual(state.progress);
  });

  it('leaves a skipped slot incomplete', () => {
    const state = dispatch(playUntilSlot(0), { type: 'skip' }, 44_000);

    expect(countCompletedSlots(state.progress.slots)).toBe(0);
  });

  it('ends the workout when the last slot is skipped', () => {
    expect(dispatch(playUntilSlot(11), { type: 'skip' }).progress.hasEnded).toBe(true);
  });
});

describe('Back', () => {
  it.each([
    { elapsedMs: 2999, slotIndex: 2 },
    { elapsedMs: 3000, slotIndex: 3 },
  ])('starts slot $slotIndex after $elapsedMs ms of slot 3', ({ elapsedMs, slotIndex }) => {
    const state = dispatch(playUntilSlot(3), { type: 'back' }, elapsedMs);

    expect(getCurrentStep(state)).toMatchObject({ kind: 'work', slotIndex });
    expect(getRemainingMs(state)).toBe(45_000);
  });

  it('returns from a rest to the slot that has just ended', () => {
    const restState = playUntil((step) => step.kind === 'rest');

    const state = dispatch(restState, { type: 'back' }, 10_000);

    expect(getCurrentStep(state)).toMatchObject({ kind: 'work', slotIndex: 0 });
  });

  it('restarts the first slot, which has no previous one', () => {
    const state = dispatch(playUntilSlot(0), { type: 'back' }, 1000);

    expect(state.progress).toMatchObject({ stepIndex: 1, stepElapsedMs: 0 });
  });

  it('counts a replayed slot once', () => {
    const state = advanceBy(dispatch(playUntilSlot(1), { type: 'back' }), 45_000);

    expect(countCompletedSlots(state.progress.slots)).toBe(1);
  });

  it('keeps a completed slot whose replay is skipped', () => {
    const state = dispatch(dispatch(playUntilSlot(1), { type: 'back' }), { type: 'skip' });

    expect(countCompletedSlots(state.progress.slots)).toBe(1);
  });
});

describe('the camera permission dialog', () => {
  function openPermissionDialog() {
    const state = dispatch(startPlayer(), { type: 'set-mirror', status: 'requesting' });
    return dispatch(state, { type: 'background' });
  }

  it('does not pause', () => {
    const state = dispatch(openPermissionDialog(), { type: 'foreground' }, 5000);

    expect(state).toMatchObject({ isPaused: false, progress: { activeMs: 5000 } });
  });

  it('pauses after 60 s, because the athlete may have left the app from it', () => {
    const state = dispatch(openPermissionDialog(), { type: 'foreground' }, 600_000);

    expect(state).toMatchObject({ isPaused: true, progress: { activeMs: 60_000 } });
  });
});

describe('dropping the gear', () => {
  const workout = buildWorkout({ durationMin: 45, gear: ['bodyweight', 'dumbbells'] });

  function dropGearInSecondRound() {
    const state = playUntil(
      ({ slot }) => slot.roundIndex === 1 && slot.item.gear === 'dumbbells',
      startPlayer(workout),
    );
    return dispatch(state, { type: 'set-gear', gear: 'bodyweight' });
  }

  function partitionSlots({ progress }: PlayerState, exerciseId: string) {
    return {
      matching: progress.slots.filter((slot) => slot.exerciseId === exerciseId),
      other: progress.slots.filter((slot) => slot.exerciseId !== exerciseId),
    };
  }

  it('changes the remaining rounds of the exercise and not the past one', () => {
    const state = dropGearInSecondRound();
    const { matching } = partitionSlots(state, getCurrentStep(state).slot.item.exerciseId);

    expect(matching.map((slot) => slot.gear)).toEqual(['dumbbells', 'bodyweight', 'bodyweight']);
  });

  it('changes no other exercise', () => {
    const state = dropGearInSecondRound();
    const { exerciseId } = getCurrentStep(state).slot.item;
    const listOtherGear = (source: PlayerState) =>
      partitionSlots(source, exerciseId).other.map((slot) => slot.gear);

    expect(listOtherGear(state)).toEqual(listOtherGear(startPlayer(workout)));
  });
});
