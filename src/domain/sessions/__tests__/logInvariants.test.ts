import fc from 'fast-check';
import { buildTrainingLog, listDates } from '@test/buildSession';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { getPeriodKey } from '@/domain/calendar/getPeriodKey';
import { calculateEarnedPoints } from '@/domain/points/rewardPoints';
import { calculateStats } from '../calculateStats';
import { getSavedOutcome } from '../getSavedOutcome';
import { removeSessionFromLog } from '../logUpdates';
import { isQualifying } from '../qualification';
import { EMPTY_TRAINING_LOG, type TrainingLog } from '../trainingLog';

const TODAY = '2027-01-04';

/** Each save has an independent date, which models any sequence of clock changes. */
const saveOperations = fc
  .record({
    id: fc.noBias(fc.uuid()),
    localDate: fc.constantFrom(...listDates('2026-12-28', 14)),
    durationMin: fc.constantFrom(15, 20, 45),
    sport: fc.constantFrom('soccer', 'tennis'),
    goal: fc.constantFrom('faster', 'fun'),
    completedItems: fc.constantFrom(0, 5, 8, 11, 36),
  })
  .map((entry) => (log: TrainingLog) => buildTrainingLog([entry], { log }));

const deleteOperations = fc
  .nat(10)
  .map(
    (index) => (log: TrainingLog) =>
      removeSessionFromLog(log, log.sessions[index]?.id, REWARD_RULES),
  );

const logs = fc
  .array(fc.oneof(saveOperations, saveOperations, deleteOperations), { maxLength: 40, size: 'max' })
  .map((operations) => operations.reduce((log, apply) => apply(log), EMPTY_TRAINING_LOG));

function assertForEveryLog(assertLog: (log: TrainingLog) => void) {
  fc.assert(fc.property(logs, assertLog), { seed: 3, numRuns: 100 });
}

describe('after any saves, deletions and clock changes', () => {
  it('holds each challenge and badge at most once', () => {
    assertForEveryLog((log) => {
      const ids = [...log.challenges, ...log.badges].map(({ id }) => id);

      expect(ids).toEqual([...new Set(ids)]);
    });
  });

  it('assigns each challenge to a qualifying session of its period', () => {
    assertForEveryLog((log) => {
      const sessionPeriodKeys = log.challenges.map(({ period, sessionId }) => {
        const session = log.sessions.filter(isQualifying).find(({ id }) => id === sessionId);
        return getPeriodKey(period, session.localDate);
      });

      expect(sessionPeriodKeys).toEqual(log.challenges.map(({ periodKey }) => periodKey));
    });
  });

  it('has total points equal to the sum of the session details', () => {
    assertForEveryLog((log) => {
      const outcomes = log.sessions.flatMap(({ id }) => getSavedOutcome(log, id) ?? []);

      expect(calculateStats(log, TODAY).totalPoints).toBe(
        outcomes.reduce((sum, outcome) => sum + calculateEarnedPoints(outcome), 0),
      );
    });
  });

  it('has no points left when every session is deleted', () => {
    assertForEveryLog((log) => {
      const emptiedLog = log.sessions.reduce(
        (remainingLog, { id }) => removeSessionFromLog(remainingLog, id, REWARD_RULES),
        log,
      );

      expect(calculateStats(emptiedLog, TODAY).totalPoints).toBe(0);
    });
  });
});
