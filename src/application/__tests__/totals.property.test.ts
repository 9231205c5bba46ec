import type { MemoryStorage } from '@test/createMemoryStorage';
import {
  createOnboardedStorage,
  getSortedLog,
  getStats,
  launchRuntime,
  playAndSaveWorkout,
} from '@test/launchRuntime';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { getPeriodKey } from '@/domain/calendar/getPeriodKey';
import { toLocalDate } from '@/domain/calendar/localDate';
import { METRICS } from '@/domain/metrics/metrics';
import { flushUnsavedChanges } from '../commitChanges';
import type { Runtime } from '../createRuntime';
import { deleteSession } from '../deleteSession';
import { discardWorkout } from '../discardWorkout';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 150 };

jest.useFakeTimers();

type Device = { storage: MemoryStorage; runtime: Runtime };
type Action = (device: Device) => void;

const save = fc.integer({ min: 0, max: 12 }).map<Action>((completedItems) => ({ runtime }) => {
  discardWorkout(runtime);
  playAndSaveWorkout(runtime, completedItems);
});

const deletion = fc.nat().map<Action>((index) => ({ runtime }) => {
  const { sessions } = runtime.store.getState().log;
  deleteSession(runtime, sessions[index % sessions.length]?.id ?? 'none');
});

const clockChange = fc.integer({ min: -50, max: 60 }).map<Action>((hours) => ({ runtime }) => {
  jest.setSystemTime(addHours(new Date(), hours));
  runtime.store.setState({ today: toLocalDate(new Date()) });
});

const writeFailure = fc.tuple(fc.nat(9), fc.nat(9)).map<Action>(([count, skipCount]) => {
  return ({ storage }) => storage.failWrites(count, skipCount);
});

const restart = fc.constant<Action>((device) => {
  device.runtime = launchRuntime(device.storage);
});

const actionLists = fc.array(
  fc.oneof(save, save, deletion, clockChange, clockChange, writeFailure, restart),
  {
    minLength: 10,
    maxLength: 40,
  },
);

function runActions(actions: Action[], checkRuntime?: (runtime: Runtime) => void): Device {
  jest.setSystemTime(new Date(2026, 11, 28, 12));
  const storage = createOnboardedStorage();
  const device = { storage, runtime: launchRuntime(storage) };
  for (const action of actions) {
    action(device);
    checkRuntime?.(device.runtime);
  }
  return device;
}

function listQualifyingSessions(runtime: Runtime) {
  return getSortedLog(runtime).sessions.filter(({ completedItems }) => completedItems >= 6);
}

function recomputeTotals(runtime: Runtime) {
  const { sessions, challenges } = getSortedLog(runtime);
  const dates = new Set(listQualifyingSessions(runtime).map(({ localDate }) => localDate));
  const isTrainingDay = (daysAgo: number) => dates.has(toLocalDate(subDays(new Date(), daysAgo)));
  const firstDaysAgo = isTrainingDay(0) ? 0 : 1;
  let currentStreak = 0;
  while (isTrainingDay(firstDaysAgo + currentStreak)) {
    currentStreak += 1;
  }

  const rewards = challenges.map(({ period }) => (period === 'daily' ? 50 : 150));
  const amounts = [...sessions.map(({ points }) => points), ...rewards];
  return {
    totalPoints: amounts.reduce((sum, amount) => sum + amount, 0),
    sessionCount: sessions.length,
    currentStreak,
  };
}

function listUnearnedChallenges(runtime: Runtime) {
  return getSortedLog(runtime).challenges.filter(({ period, periodKey, templateId, target }) => {
    const template = REWARD_RULES.challengeTemplates.find(({ id }) => id === templateId);
    const sessions = listQualifyingSessions(runtime).filter(
      ({ localDate }) => getPeriodKey(period, localDate) === periodKey,
    );
    return !template || METRICS[template.metric](sessions) < target;
  });
}

describe('after random saves, deletions, clock changes, failed writes and restarts', () => {
  it('the totals equal a plain recomputation', () => {
    fc.assert(
      fc.property(actionLists, (actions) => {
        runActions(actions, (runtime) => {
          expect(getStats(runtime)).toMatchObject(recomputeTotals(runtime));
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('every reward is earned by the remaining sessions', () => {
    fc.assert(
      fc.property(actionLists, (actions) => {
        runActions(actions, (runtime) => {
          expect(listUnearnedChallenges(runtime)).toEqual([]);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('storage equals memory once a write succeeds', () => {
    fc.assert(
      fc.property(actionLists, (actions) => {
        const { storage, runtime } = runActions(actions);
        storage.failWrites(0);
        flushUnsavedChanges(runtime);
        expect(getSortedLog(launchRuntime(storage))).toEqual(getSortedLog(runtime));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
