import { buildTrainingLog, listDates } from '@test/buildSession';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { removeSessionFromLog } from '@/domain/sessions/logUpdates';
import { EMPTY_TRAINING_LOG, type TrainingLog } from '@/domain/sessions/trainingLog';
import { findNearestBadge, listBadgeProgress } from '../badgeProgress';

function findProgress(log: TrainingLog, badgeId: string) {
  return listBadgeProgress(log, REWARD_RULES).find(({ id }) => id === badgeId);
}

describe('listBadgeProgress', () => {
  it('gives a locked badge the value of its metric', () => {
    const log = buildTrainingLog(listDates('2027-01-11', 3));

    expect(findProgress(log, 'high-five')).toMatchObject({
      progress: 3,
      threshold: 5,
      unlock: undefined,
    });
  });

  it('keeps a badge at its threshold after its session is deleted', () => {
    const log = removeSessionFromLog(buildTrainingLog(['2027-01-11']), 'session-1', REWARD_RULES);

    expect(findProgress(log, 'lift-off')).toMatchObject({
      progress: 1,
      unlock: { sessionId: 'session-1' },
    });
  });
});

describe('findNearestBadge', () => {
  it('returns the first-workout badge for a new athlete', () => {
    expect(findNearestBadge(listBadgeProgress(EMPTY_TRAINING_LOG, REWARD_RULES))?.id).toBe(
      'lift-off',
    );
  });

  it('returns the locked badge with the largest completed fraction', () => {
    const badges = listBadgeProgress(buildTrainingLog(['2027-01-11']), REWARD_RULES);

    expect(findNearestBadge(badges)).toMatchObject({ id: 'move-collector', progress: 12 });
  });

  it('returns undefined when every badge is unlocked', () => {
    const badges = REWARD_RULES.badges.map(({ id }) => ({ id, unlockedAt: '', sessionId: '' }));

    expect(
      findNearestBadge(listBadgeProgress({ ...EMPTY_TRAINING_LOG, badges }, REWARD_RULES)),
    ).toBeUndefined();
  });
});
