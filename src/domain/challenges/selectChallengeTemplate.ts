import { toDayIndex, toWeekIndex } from '@/domain/calendar/dayIndex';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { ChallengePeriod, ChallengeTemplate } from './challenge';

/** With fewer, swapping the first two templates of a cycle would change its last one. */
const MIN_POOL_SIZE = 3;
const HASH_MULTIPLIER = 0x9e3779b1;

/** A multiply-xorshift hash. It uses only 32-bit integer operations, so every device agrees. */
function hashString(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), HASH_MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return hash;
}

function shufflePool(pool: readonly ChallengeTemplate[], cycleIndex: number): ChallengeTemplate[] {
  return pool
    .map((template) => ({ template, sortKey: hashString(`${cycleIndex}:${template.id}`) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ template }) => template);
}

/** Swaps the first two templates if the cycle would start with the one that ended the last cycle. */
function getCycleOrder(
  pool: readonly ChallengeTemplate[],
  cycleIndex: number,
): ChallengeTemplate[] {
  const order = shufflePool(pool, cycleIndex);
  const repeatsPrevious = order[0] === shufflePool(pool, cycleIndex - 1).pop();
  return repeatsPrevious ? [...order.slice(0, 2).reverse(), ...order.slice(2)] : order;
}

/**
 * Returns the template of the period that contains `localDate`. Periods are grouped into cycles as
 * long as the pool, and each cycle uses every template once, in an order of its own.
 */
export function selectChallengeTemplate(
  templates: readonly ChallengeTemplate[],
  period: ChallengePeriod,
  localDate: LocalDate,
): ChallengeTemplate {
  const pool = templates.filter((template) => template.period === period);
  const periodIndex = period === 'daily' ? toDayIndex(localDate) : toWeekIndex(localDate);
  const cycleIndex = Math.floor(periodIndex / pool.length);
  const template = getCycleOrder(pool, cycleIndex)[periodIndex - cycleIndex * pool.length];
  if (!template || pool.length < MIN_POOL_SIZE) {
    throw new RangeError(
      `Expected a valid localDate and at least ${MIN_POOL_SIZE} ${period} templates, received "${localDate}" and ${pool.length}.`,
    );
  }
  return template;
}
