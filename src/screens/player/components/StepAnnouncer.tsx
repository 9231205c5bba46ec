import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getCurrentStep } from '@/domain/player/playerState';
import { isSwitchingSides } from '@/domain/player/stepTiming';
import { usePlayerState, useStepForm } from '@/screens/player/PlayerContext';
import { formatAmount, formatPosition } from '@/screens/player/playerText';

/** Tells screen readers of each step and side switch once. The countdown is not a live region. */
export function StepAnnouncer(): null {
  const { t } = useTranslation();
  const step = usePlayerState(getCurrentStep);
  const stepStartCount = usePlayerState((state) => state.stepStartCount);
  const isSwitching = usePlayerState(isSwitchingSides);
  const exercise = { name: useStepForm(step).name, amount: formatAmount(t, step) };
  const message =
    step.kind === 'work'
      ? t('player.announcements.work', exercise)
      : t('player.announcements.leadIn', {
          ...exercise,
          title: t(`player.steps.${step.kind}`),
          seconds: step.durationMs / 1000,
          position: formatPosition(t, step),
        });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, stepStartCount]);

  useEffect(() => {
    if (isSwitching) {
      AccessibilityInfo.announceForAccessibility(t('player.sides.switch'));
    }
  }, [isSwitching, t]);

  return null;
}
