import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlayerStep } from '@/domain/player/playerState';
import { usePlayerContext, useStepForm } from '@/screens/player/PlayerContext';
import { Button } from '@/ui/Button';

type GearButtonProps = { step: PlayerStep; className: string };

/** Changes an exercise that was planned with gear to its bodyweight form, and back. */
export function GearButton({ step, className }: GearButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { dispatch } = usePlayerContext();
  const isDropped = useStepForm(step).gear === 'bodyweight';
  const plannedGear = step.slot.item.gear;
  if (plannedGear === 'bodyweight') {
    return null;
  }

  return (
    <Button
      label={t(isDropped ? 'player.gear.restore' : 'player.gear.drop', {
        gear: t(`gear.${plannedGear}`).toLowerCase(),
      })}
      variant="tonal"
      size="compact"
      maxFontSizeMultiplier={1.3}
      className={`self-start ${className}`}
      onPress={() => dispatch({ type: 'set-gear', gear: isDropped ? plannedGear : 'bodyweight' })}
    />
  );
}
