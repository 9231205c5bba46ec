import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { getCurrentStep, isRepStep, isRunning } from '@/domain/player/playerState';
import { getRemainingSec, isFinalCountdown } from '@/domain/player/stepTiming';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { formatAmount } from '@/screens/player/playerText';
import { Text } from '@/ui/Text';
import type { Color } from '@/ui/theme/useColor';
import { CountdownArc } from './CountdownArc';
import { RepTarget } from './RepTarget';

/** `smallVariant` is for three digits, which a water break can reach. */
export const RING_SIZES = {
  large: { diameter: 250, strokeWidth: 18, variant: 'restTimer', smallVariant: 'workTimer' },
  medium: { diameter: 164, strokeWidth: 13, variant: 'workTimer', smallVariant: 'compactTimer' },
  small: { diameter: 108, strokeWidth: 9, variant: 'compactTimer', smallVariant: 'screenTitle' },
} as const;

const REP_DISC_GAP = 4;
const PULSE_STYLE = {
  animationName: { from: { transform: [{ scale: 1.15 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 300,
};

type CountdownRingProps = { size: keyof typeof RING_SIZES; color: Color };

/** The only part of Player that renders on a tick. */
export function CountdownRing({ size, color }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const step = usePlayerState(getCurrentStep);
  const isPaused = usePlayerState((state) => state.isPaused);
  const remainingSec = usePlayerState(getRemainingSec);
  const isPulsing = usePlayerState((state) => isRunning(state) && isFinalCountdown(state));
  const { diameter, strokeWidth, variant, smallVariant } = RING_SIZES[size];
  const timeLabel = t('player.secondsLeft', { count: remainingSec });
  const hasRepTarget = isRepStep(step);

  return (
    <View
      accessible
      role="timer"
      aria-label={hasRepTarget ? `${formatAmount(t, step)}, ${timeLabel}` : timeLabel}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute">
        <CountdownArc
          diameter={diameter}
          strokeWidth={strokeWidth}
          color={isPaused ? 'secondary' : color}
        />
      </View>
      {hasRepTarget ? (
        <RepTarget
          reps={step.slot.item.amount}
          diameter={diameter - 2 * (strokeWidth + REP_DISC_GAP)}
          isSmall={size === 'small'}
          color={color}
        />
      ) : (
        <Animated.View key={remainingSec} style={isPulsing && !isMotionReduced && PULSE_STYLE}>
          <Text variant={remainingSec < 100 ? variant : smallVariant} allowFontScaling={false}>
            {remainingSec}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}
