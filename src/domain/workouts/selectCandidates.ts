import type { BlockType, ExerciseGroup, Goal } from '@/domain/exercises/exercise';
import { drawWeighted } from '@/domain/random/drawWeighted';
import { filterToLowestTier, TIERS, type Candidate } from './candidates';
import { LANDING_LIMITS } from './landingLimit';
import type { WorkoutSetup } from './workout';
import { getWorkoutLayout } from './workoutLayout';

/** A condition that at least one of a block's items should meet. */
type Requirement = (candidate: Candidate) => boolean;

/** What is left to draw from, and what the remaining draws must fit. */
type DrawState = {
  pool: Candidate[];
  remainingItemCount: number;
  remainingLandingCount: number;
};

type SelectCandidatesInput = {
  candidates: Candidate[];
  blockType: BlockType;
  setup: WorkoutSetup;
  random: () => number;
};

const GOAL_MATCH_WEIGHT = 2;

/** In order of priority, for a block that has fewer items than required groups. */
const REQUIRED_GROUPS: Record<BlockType, ExerciseGroup[]> = {
  warmup: ['raise'],
  strength: ['legs', 'upper', 'trunk'],
  plyo: ['jump'],
  cooldown: [],
};

export function allowsDumbbells(candidate: Candidate): boolean {
  return candidate.gearOptions.includes('dumbbells');
}

/**
 * The dumbbell requirement comes first, because the groups can use up every item. It prefers an
 * exercise of a required group, so that one item meets both.
 */
function listRequirements(blockType: BlockType, itemCount: number): Requirement[] {
  const groups = REQUIRED_GROUPS[blockType].slice(0, itemCount);
  const groupRequirements = groups.map(
    (group): Requirement =>
      ({ exercise }) =>
        exercise.group === group,
  );
  if (blockType !== 'strength') {
    return groupRequirements;
  }
  return [
    (candidate) => allowsDumbbells(candidate) && groups.includes(candidate.exercise.group),
    allowsDumbbells,
    ...groupRequirements,
  ];
}

function getWeight({ exercise }: Candidate, goal: Goal): number {
  return goal !== 'fun' && exercise.goals.includes(goal) ? GOAL_MATCH_WEIGHT : 1;
}

function applyDraw(state: DrawState, candidate: Candidate): DrawState {
  return {
    pool: state.pool.filter((other) => other !== candidate),
    remainingItemCount: state.remainingItemCount - 1,
    remainingLandingCount: state.remainingLandingCount - candidate.landingCount,
  };
}

/** True when the pool's candidates with the fewest landings fill the block within the limit. */
function canFillBlock({ pool, remainingItemCount, remainingLandingCount }: DrawState): boolean {
  const minLandingCount = pool
    .map(({ landingCount }) => landingCount)
    .sort((a, b) => a - b)
    .slice(0, remainingItemCount)
    .reduce((sum, landingCount) => sum + landingCount, 0);
  return pool.length >= remainingItemCount && minLandingCount <= remainingLandingCount;
}

/**
 * Returns the candidates that meet `requirement` and leave the block fillable. A higher tier is
 * opened only when the lower ones give no such candidate, so a draw never forces a later fallback.
 */
function listDrawOptions(state: DrawState, requirement: Requirement): Candidate[] {
  for (const maxTier of TIERS) {
    const pool = state.pool.filter(({ tier }) => tier <= maxTier);
    const options = pool
      .filter(requirement)
      .filter((candidate) => canFillBlock(applyDraw({ ...state, pool }, candidate)));
    if (options.length > 0) {
      return filterToLowestTier(options);
    }
  }
  return [];
}

/**
 * Draws one round of a block, weighted and without replacement. A requirement that no candidate
 * can meet is skipped. Throws when all tiers together cannot fill the block.
 */
export function selectCandidates(input: SelectCandidatesInput): Candidate[] {
  const { candidates, blockType, setup, random } = input;
  const itemCount = getWorkoutLayout(setup).itemCounts[blockType];
  const landingLimit = LANDING_LIMITS[setup.ageBand];
  const selection: Candidate[] = [];
  let state: DrawState = {
    pool: candidates,
    remainingItemCount: itemCount,
    remainingLandingCount: landingLimit,
  };

  if (!canFillBlock(state)) {
    const limitDetail =
      candidates.length < itemCount ? '' : `, but every selection exceeds ${landingLimit} landings`;
    throw new Error(
      `Cannot fill the ${blockType} block: ${itemCount} exercises required, ` +
        `${candidates.length} available${limitDetail}.`,
    );
  }

  function drawCandidate(requirement: Requirement): void {
    const options = listDrawOptions(state, requirement);
    const candidate = drawWeighted(options, (option) => getWeight(option, setup.goal), random);
    if (candidate) {
      selection.push(candidate);
      state = applyDraw(state, candidate);
    }
  }

  for (const requirement of listRequirements(blockType, itemCount)) {
    if (selection.length < itemCount && !selection.some(requirement)) {
      drawCandidate(requirement);
    }
  }
  for (let index = selection.length; index < itemCount; index += 1) {
    drawCandidate(() => true);
  }
  return selection;
}
