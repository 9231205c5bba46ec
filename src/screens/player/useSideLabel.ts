import { useTranslation } from 'react-i18next';
import type { PlayerStep } from '@/domain/player/playerState';
import { getCurrentSide } from '@/domain/player/stepTiming';
import { usePlayerState, useStepForm } from './PlayerContext';

/** Describes the sides of the current step's exercise. Returns undefined when it has none. */
export function useSideLabel(step: PlayerStep): string | undefined {
  const { t } = useTranslation();
  const { sideMode } = useStepForm(step).exercise;
  const currentSide = usePlayerState(getCurrentSide);
  const { unit, amount } = step.slot.item;
  const reps = amount / 2;

  if (sideMode === 'none') {
    return undefined;
  }
  if (currentSide) {
    const side = t(`player.sides.${currentSide}`);
    return unit === 'reps' ? t('player.sides.repsOnSide', { side, reps }) : side;
  }
  if (unit === 'reps') {
    return t('player.sides.repsEach', { reps });
  }
  return t(sideMode === 'alternate' ? 'player.sides.alternate' : 'player.sides.both');
}
