import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkoutItem } from '@/domain/workouts/workout';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type SwapButtonProps = { item: WorkoutItem; onPress: () => void };

export function SwapButton({ item, onPress }: SwapButtonProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useExerciseForm(item);
  return (
    <Pressable
      role="button"
      label={t('preview.swap.title', { name })}
      className="min-h-13 w-14 items-center justify-center"
      onPress={onPress}
    >
      <Icon name="swap-horizontal" />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {t('preview.swap.action')}
      </Text>
    </Pressable>
  );
}
