import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DurationMin } from '@/domain/workouts/workout';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useColor } from '@/ui/theme/useColor';

const STEPS: Record<DurationMin, { height: number; chevronCount: number }> = {
  15: { height: 78, chevronCount: 0 },
  20: { height: 98, chevronCount: 1 },
  30: { height: 130, chevronCount: 2 },
  45: { height: 162, chevronCount: 3 },
};
const COMPACT_HEIGHT = 76;
const CHEVRON_SPACING = 13;

type DurationButtonProps = { minutes: DurationMin; isCompact: boolean; onPress: () => void };

export function DurationButton({ minutes, isCompact, onPress }: DurationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { height, chevronCount } = STEPS[minutes];
  const color = isCompact ? 'primary' : 'onAccent';

  return (
    <Pressable
      role="button"
      label={t('home.durations.label', { minutes })}
      feedback={isCompact ? 'scale' : 'sink'}
      className={clsx(
        'flex-1 items-center justify-end rounded-panel pb-2',
        isCompact ? 'bg-surface-inverse-raised' : 'bg-accent shadow-accent',
      )}
      style={{ height: isCompact ? COMPACT_HEIGHT : height }}
      onPress={onPress}
    >
      {!isCompact && chevronCount > 0 && <Chevrons count={chevronCount} />}
      <Text
        variant={isCompact ? 'exerciseName' : 'duration'}
        color={color}
        allowFontScaling={false}
      >
        {minutes}
      </Text>
      <Text variant="overline" color={color} allowFontScaling={false} className="-mt-0.5">
        {t('home.durations.unit')}
      </Text>
    </Pressable>
  );
}

type ChevronsProps = { count: number };

function Chevrons({ count }: ChevronsProps): ReactElement {
  const path = Array.from(
    { length: count },
    (_, index) => `M13 ${index * CHEVRON_SPACING}l13 9v7l-13-9-13 9v-7z`,
  ).join('');
  return (
    <View className={clsx('absolute', count === 1 ? 'top-2.5' : 'top-3.5')}>
      <Svg width={26} height={count * CHEVRON_SPACING + 3}>
        <Path d={path} fill={useColor('accentShadow')} />
      </Svg>
    </View>
  );
}
