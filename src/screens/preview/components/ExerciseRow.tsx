import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '@/components/ExerciseThumbnail';
import type { WorkoutItem } from '@/domain/workouts/workout';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

type ExerciseRowProps = { item: WorkoutItem; trailing?: ReactNode; onPress: () => void };

export function ExerciseRow({ item, trailing, onPress }: ExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, animationAsset } = useExerciseForm(item);
  const amount = t(`amounts.${item.unit}`, { amount: item.amount });
  const gear = t(`gear.${item.gear}`);

  return (
    <Pressable
      role="button"
      label={[name, amount, gear].join(', ')}
      feedback="fade"
      className="shrink grow flex-row items-center gap-3 py-1.75"
      onPress={onPress}
    >
      <ExerciseThumbnail animationAsset={animationAsset} className="size-15 rounded-thumbnail" />
      <View className="flex-1">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="secondary">
          <Text variant="smallStrong">{amount}</Text> · {gear}
        </Text>
      </View>
      {trailing}
    </Pressable>
  );
}
