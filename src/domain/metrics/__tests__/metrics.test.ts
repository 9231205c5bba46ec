import { buildSession, buildSessionDraft } from '@test/buildSession';
import { createMetricReader } from '../createMetricReader';

const { slots: SLOTS } = buildSessionDraft();

function buildSessionSkipping(blockType: string) {
  const skippedSlot = SLOTS.find((slot) => slot.blockType === blockType);
  return buildSession({
    slots: SLOTS.map((slot) => ({ ...slot, isCompleted: slot !== skippedSlot })),
  });
}

function buildSessions(dates: string[]) {
  return dates.map((localDate) => buildSession({ localDate }));
}

describe('metrics', () => {
  it('ignores sessions that do not qualify', () => {
    const sessions = [buildSession({ completedItems: 5 }), buildSession({ completedItems: 6 })];

    expect(createMetricReader(sessions)('slotCount')).toBe(6);
  });

  it.each([
    ['fullWarmupWorkoutCount', 3],
    ['fullStrengthWorkoutCount', 3],
    ['fullPlyoWorkoutCount', 3],
    ['fullCooldownWorkoutCount', 3],
    ['warmupAndCooldownWorkoutCount', 2],
    ['completedWorkoutCount', 0],
    ['longestCompletedWorkoutMin', 0],
    ['workoutCount', 4],
  ] as const)(
    'gives %s the value %i when each of four sessions skips in another block',
    (metric, expected) => {
      const sessions = ['warmup', 'strength', 'plyo', 'cooldown'].map(buildSessionSkipping);

      expect(createMetricReader(sessions)(metric)).toBe(expected);
    },
  );

  it.each([
    [true, 0],
    [false, 1],
  ])(
    'with a gear slot whose isCompleted is %s, counts %i workouts without equipment',
    (isCompleted, expected) => {
      const session = buildSession({
        slots: [...SLOTS, { ...SLOTS[0], gear: 'bands', isCompleted }],
      });

      expect(createMetricReader([session])('noEquipmentWorkoutCount')).toBe(expected);
    },
  );

  it('does not count a skipped exercise', () => {
    expect(createMetricReader([buildSessionSkipping('plyo')])('exerciseCount')).toBe(11);
  });

  it('counts real minutes', () => {
    const session = buildSession({ durationMin: 45, activeSec: 600 });

    expect(createMetricReader([session])('trainingMinutes')).toBe(10);
  });

  it.each([
    [['2027-01-11', '2027-01-13'], 2],
    [['2027-01-11', '2027-01-12', '2027-01-13'], 1],
  ])('splits %j into %i runs', (dates, expected) => {
    expect(createMetricReader(buildSessions(dates))('trainingRunCount')).toBe(expected);
  });

  it.each([
    ['two sessions on one day', ['2027-01-11', '2027-01-11']],
    ['a Sunday and the next Monday', ['2027-01-10', '2027-01-11']],
  ])('finds no active week in %s', (_title, dates) => {
    expect(createMetricReader(buildSessions(dates))('activeWeekCount')).toBe(0);
  });

  it('ends a run of active weeks at a week with one training day', () => {
    const dates = ['2027-01-04', '2027-01-06', '2027-01-11', '2027-01-18', '2027-01-20'];

    expect(createMetricReader(buildSessions(dates))('bestActiveWeekRun')).toBe(1);
  });
});
