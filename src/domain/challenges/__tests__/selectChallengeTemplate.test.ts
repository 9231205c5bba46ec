import { listDates } from '@test/buildSession';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { selectChallengeTemplate } from '../selectChallengeTemplate';

const TEMPLATES = REWARD_RULES.challengeTemplates;

describe.each([
  { period: 'daily', dates: listDates('2026-01-01', 1826) },
  { period: 'weekly', dates: listDates('2026-01-01', 261, 7) },
] as const)('five years of $period challenges', ({ period, dates }) => {
  const poolIds = TEMPLATES.filter((template) => template.period === period).map(({ id }) => id);
  const ids = dates.map((date) => selectChallengeTemplate(TEMPLATES, period, date).id);

  it('use every template of the period and no other', () => {
    expect(new Set(ids)).toEqual(new Set(poolIds));
  });

  it('never repeat a template in consecutive periods', () => {
    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
  });

  it('use the templates equally often', () => {
    const counts = poolIds.map((poolId) => ids.filter((id) => id === poolId).length);

    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(2);
  });

  it('follow each template with many different ones', () => {
    const successorCounts = poolIds.map(
      (poolId) => new Set(ids.filter((_, index) => ids[index - 1] === poolId)).size,
    );

    expect(Math.min(...successorCounts)).toBeGreaterThanOrEqual(5);
  });

  it('do not depend on the order of the pool', () => {
    const reversed = [...TEMPLATES].reverse();

    expect(dates.map((date) => selectChallengeTemplate(reversed, period, date).id)).toEqual(ids);
  });
});

it('selects one weekly template from Monday to Sunday', () => {
  const templates = listDates('2026-12-28', 7).map((date) =>
    selectChallengeTemplate(TEMPLATES, 'weekly', date),
  );

  expect(new Set(templates).size).toBe(1);
});

it('rejects a pool of fewer than three templates', () => {
  expect(() => selectChallengeTemplate(TEMPLATES.slice(0, 2), 'daily', '2027-01-14')).toThrow(
    'at least 3 daily templates',
  );
});
