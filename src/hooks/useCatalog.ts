import { EXERCISES, findExercise, getExercise } from '@/data/catalog/exerciseCatalog';
import { findBadge, findChallengeTemplate, REWARD_RULES } from '@/data/catalog/rewardCatalog';

const CATALOG = {
  exercises: EXERCISES,
  getExercise,
  findExercise,
  rewardRules: REWARD_RULES,
  findBadge,
  findChallengeTemplate,
};

/** The bundled content. Screens read it here because they may not import the data layer. */
export function useCatalog(): typeof CATALOG {
  return CATALOG;
}
