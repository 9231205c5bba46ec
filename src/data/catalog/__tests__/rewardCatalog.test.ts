import * as iconPaths from '@mdi/js';
import { buildRewardRules } from '@test/buildRewardRules';
import { buildTrainingLog, listDates } from '@test/buildSession';
import { BADGE_CATEGORIES } from '@/domain/badges/badge';
import { CHALLENGE_PERIODS } from '@/domain/challenges/challenge';
import { GOALS, SPORTS } from '@/domain/exercises/exercise';
import { METRICS } from '@/domain/metrics/metrics';
import { DURATIONS_MIN } from '@/domain/workouts/workout';
import { findBadge, findChallengeTemplate, REWARD_RULES } from '../rewardCatalog';

const { badges, challengeTemplates } = REWARD_RULES;

function listTemplateIds(period: string) {
  return challengeTemplates.filter((template) => template.period === period).map(({ id }) => id);
}

function toIconExportName(icon: string) {
  return `mdi-${icon}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
}

describe('the catalog', () => {
  it('has 25 distinct badges', () => {
    expect(new Set(badges.map(({ id }) => id)).size).toBe(25);
  });

  it('has distinct template IDs', () => {
    expect(new Set(challengeTemplates.map(({ id }) => id)).size).toBe(challengeTemplates.length);
  });

  it.each([
    ['categories', badges.map(({ category }) => category), BADGE_CATEGORIES],
    ['tiers', badges.map(({ tier }) => tier), ['bronze', 'silver', 'gold']],
    ['periods', challengeTemplates.map(({ period }) => period), CHALLENGE_PERIODS],
    [
      'metrics',
      [...badges, ...challengeTemplates].map(({ metric }) => metric),
      Object.keys(METRICS),
    ],
  ])('uses exactly the declared %s', (_name, values, expected) => {
    expect(new Set(values)).toEqual(new Set(expected));
  });

  it('names only existing icons', () => {
    expect(badges.filter(({ icon }) => !(toIconExportName(icon) in iconPaths))).toEqual([]);
  });

  it('finds a badge by ID', () => {
    expect(findBadge('lift-off')?.title).toBe('Lift-Off');
  });

  it('finds a template by ID', () => {
    expect(findChallengeTemplate('show-up')?.title).toBe('Show Up');
  });
});

describe('an 8-year-old with no gear', () => {
  function buildVariedEntries(dates: string[]) {
    return dates.map((localDate, index) => ({
      localDate,
      ageBand: '8-10' as const,
      gear: ['bodyweight' as const],
      sport: SPORTS[index % 4],
      goal: GOALS[index % GOALS.length],
      durationMin: DURATIONS_MIN[index % DURATIONS_MIN.length],
    }));
  }

  it('unlocks all 25 badges with one 5-day streak and then every other day', () => {
    const dates = [...listDates('2027-01-04', 5), ...listDates('2027-01-11', 45, 2)];

    expect(buildTrainingLog(buildVariedEntries(dates)).badges).toHaveLength(25);
  });

  it.each(listTemplateIds('daily'))('meets %s with one 15-minute workout', (templateId) => {
    const rules = buildRewardRules(templateId);

    const log = buildTrainingLog(buildVariedEntries(['2027-01-11']), { rules });

    expect(log.challenges).toMatchObject([{ templateId }]);
  });

  it.each(listTemplateIds('weekly'))('meets %s with three workouts', (templateId) => {
    const rules = buildRewardRules('show-up', templateId);

    const log = buildTrainingLog(buildVariedEntries(listDates('2027-01-11', 3, 2)), { rules });

    expect(log.challenges.filter(({ period }) => period === 'weekly')).toMatchObject([
      { templateId },
    ]);
  });
});
