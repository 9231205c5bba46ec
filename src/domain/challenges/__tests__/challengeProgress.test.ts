import { buildRewardRules } from '@test/buildRewardRules';
import { buildTrainingLog, listDates } from '@test/buildSession';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { removeSessionFromLog } from '@/domain/sessions/logUpdates';
import { getChallengeProgress } from '../getChallengeProgress';
import { listPastChallenges } from '../listPastChallenges';

const rules = buildRewardRules('show-up', 'threes-the-charm');
const TWO_DAY_LOG = buildTrainingLog(listDates('2027-01-11', 2), { rules });
const THREE_DAY_LOG = buildTrainingLog(listDates('2027-01-11', 3), { rules });

describe('getChallengeProgress', () => {
  const query = { period: 'weekly', rules, today: '2027-01-14' } as const;

  it('describes an active challenge', () => {
    expect(getChallengeProgress({ ...query, log: TWO_DAY_LOG })).toEqual({
      id: '2027-W02',
      period: 'weekly',
      periodKey: '2027-W02',
      firstDate: '2027-01-11',
      lastDate: '2027-01-17',
      templateId: 'threes-the-charm',
      title: 'Three’s the Charm',
      rule: 'Train on 3 days',
      target: 3,
      progress: 2,
      rewardPoints: 150,
      status: 'active',
    });
  });

  it('starts a new challenge on Monday', () => {
    expect(
      getChallengeProgress({ ...query, log: THREE_DAY_LOG, today: '2027-01-18' }),
    ).toMatchObject({
      periodKey: '2027-W03',
      progress: 0,
      status: 'active',
    });
  });

  it('prefers the stored challenge to the one that the pool selects', () => {
    expect(
      getChallengeProgress({ ...query, log: THREE_DAY_LOG, rules: REWARD_RULES }),
    ).toMatchObject({
      templateId: 'threes-the-charm',
      status: 'completed',
    });
  });

  it('stays completed when the catalog no longer has the stored template', () => {
    const changedRules = buildRewardRules('show-up', 'sport-swap');

    expect(getChallengeProgress({ ...query, log: THREE_DAY_LOG, rules: changedRules }).status).toBe(
      'completed',
    );
  });

  it('stays below the target when only a deletion made the rest day', () => {
    const restRules = buildRewardRules('show-up', 'train-rest-train');
    const fullLog = buildTrainingLog(listDates('2027-01-11', 3), { rules: restRules });
    const log = removeSessionFromLog(fullLog, 'session-2', restRules);

    expect(getChallengeProgress({ ...query, log, rules: restRules })).toMatchObject({
      progress: 1,
      status: 'active',
    });
  });
});

describe('listPastChallenges', () => {
  const query = { log: TWO_DAY_LOG, rules };

  it.each(['2027-01-11', '2026-12-01'])('is empty on %s for a start on January 11', (today) => {
    expect(listPastChallenges({ ...query, startDate: '2027-01-11', today })).toEqual([]);
  });

  it('lists the ended periods since the start date, newest first', () => {
    expect(
      listPastChallenges({ ...query, startDate: '2027-01-09', today: '2027-01-12' }),
    ).toMatchObject([
      { periodKey: '2027-01-11', status: 'completed' },
      { periodKey: '2027-01-10', status: 'expired' },
      { periodKey: '2027-W01', status: 'expired' },
      { periodKey: '2027-01-09', status: 'expired' },
    ]);
  });

  it('lists the unfinished week as expired on Monday (acceptance check 12)', () => {
    const challenges = listPastChallenges({
      ...query,
      startDate: '2027-01-11',
      today: '2027-01-18',
    });

    expect(challenges.filter(({ period }) => period === 'weekly')).toMatchObject([
      { periodKey: '2027-W02', progress: 2, status: 'expired' },
    ]);
  });

  it('reaches back 8 whole weeks at most', () => {
    const challenges = listPastChallenges({
      ...query,
      startDate: '2020-01-01',
      today: '2027-01-14',
    });

    expect(challenges.at(-1)?.periodKey).toBe('2026-11-16');
  });
});
