import { buildRewardRules } from '@test/buildRewardRules';
import { buildSessionDraft, buildTrainingLog, listDates, type LogEntry } from '@test/buildSession';
import { calculateSessionOutcome } from '../calculateSessionOutcome';

const rules = buildRewardRules('show-up', 'threes-the-charm');
const THURSDAY = '2027-01-14';
const MONDAY_TO_WEDNESDAY = listDates('2027-01-11', 3);

function calculateThursdayOutcome(entries: LogEntry[], overrides = {}) {
  const draft = buildSessionDraft({ id: 'new', localDate: THURSDAY, ...overrides });
  return calculateSessionOutcome({ draft, log: buildTrainingLog(entries, { rules }), rules });
}

describe('points', () => {
  it('gives 300 for 30 minutes on day 1 (acceptance check 6)', () => {
    const { session } = calculateThursdayOutcome([], { durationMin: 30 });

    expect(session).toMatchObject({ status: 'completed', points: 300, streakDays: 1 });
  });

  it('gives 210 for 15 minutes after a streak of 3 (acceptance check 7)', () => {
    const { session } = calculateThursdayOutcome(MONDAY_TO_WEDNESDAY);

    expect(session).toMatchObject({ basePoints: 150, points: 210, streakDays: 4 });
  });

  it('extends the streak with exactly half of the slots', () => {
    const { session } = calculateThursdayOutcome(MONDAY_TO_WEDNESDAY, { completedItems: 6 });

    expect(session).toMatchObject({ status: 'partial', basePoints: 75, streakDays: 4 });
  });

  it('gives a session under half the bonus of the existing streak', () => {
    const { session } = calculateThursdayOutcome(MONDAY_TO_WEDNESDAY, { completedItems: 5 });

    expect(session).toMatchObject({ streakDays: 3, bonusPercent: 30, points: 82 });
  });

  it('gives a second session the bonus of the same day', () => {
    const { session } = calculateThursdayOutcome([...MONDAY_TO_WEDNESDAY, THURSDAY]);

    expect(session).toMatchObject({ streakDays: 4, bonusPercent: 40 });
  });

  it('restarts the streak after a day with only a session under half', () => {
    const entries = ['2027-01-12', { localDate: '2027-01-13', completedItems: 5 }];

    expect(calculateThursdayOutcome(entries).session.streakDays).toBe(1);
  });

  it('ignores later-dated sessions for the bonus', () => {
    const { session } = calculateThursdayOutcome(['2027-01-13', '2027-01-15', '2027-01-16']);

    expect(session.streakDays).toBe(2);
  });
});

describe('challenges', () => {
  it('records the session and its end time in a completed challenge', () => {
    const endedAt = '2027-01-15T00:10:00.000Z';

    expect(calculateThursdayOutcome([], { endedAt }).completedChallenges).toEqual([
      {
        id: THURSDAY,
        period: 'daily',
        periodKey: THURSDAY,
        templateId: 'show-up',
        target: 1,
        progress: 1,
        completedAt: endedAt,
        sessionId: 'new',
      },
    ]);
  });

  it('completes the daily and the weekly challenge together', () => {
    expect(
      calculateThursdayOutcome(['2027-01-11', '2027-01-12']).completedChallenges,
    ).toMatchObject([{ id: THURSDAY }, { id: '2027-W02' }]);
  });

  it('ignores the sessions of adjacent weeks', () => {
    const { completedChallenges } = calculateThursdayOutcome([
      '2027-01-10',
      '2027-01-11',
      '2027-01-18',
    ]);

    expect(completedChallenges).toMatchObject([{ period: 'daily' }]);
  });

  it('pays nothing again when the clock returns to a completed period', () => {
    expect(calculateThursdayOutcome(listDates('2027-01-11', 10)).completedChallenges).toEqual([]);
  });

  it('completes nothing with a session under half', () => {
    expect(calculateThursdayOutcome([], { completedItems: 5 }).completedChallenges).toEqual([]);
  });
});

describe('badges', () => {
  it('records the session and its end time in an unlocked badge', () => {
    const endedAt = '2027-01-14T12:15:00.000Z';

    expect(calculateThursdayOutcome([], { endedAt }).unlockedBadges).toEqual([
      { id: 'lift-off', unlockedAt: endedAt, sessionId: 'new' },
    ]);
  });

  it('unlocks a badge only once', () => {
    const { unlockedBadges } = calculateThursdayOutcome(['2027-01-11']);

    expect(unlockedBadges.map(({ id }) => id)).not.toContain('lift-off');
  });

  it('unlocks nothing with a session under half', () => {
    expect(calculateThursdayOutcome([], { completedItems: 5 }).unlockedBadges).toEqual([]);
  });
});
