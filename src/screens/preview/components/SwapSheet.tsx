import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WorkoutItem } from '@/domain/workouts/workout';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { BottomSheet } from '@/ui/BottomSheet';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { ExerciseRow } from './ExerciseRow';

type SwapSheetProps = {
  isOpen: boolean;
  item: WorkoutItem;
  candidates: WorkoutItem[];
  onSelect: (candidate: WorkoutItem) => void;
  onClose: () => void;
};

export function SwapSheet({
  isOpen,
  item,
  candidates,
  onSelect,
  onClose,
}: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name, exercise } = useExerciseForm(item);

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('preview.swap.title', { name })}
      subtitle={t('preview.swap.subtitle', { block: t(`blocks.${exercise.blockType}`) })}
      closeLabel={t('actions.close')}
      onClose={onClose}
    >
      <View testID="swap-candidates" className="px-1">
        {candidates.map((candidate) => (
          <ExerciseRow
            key={candidate.exerciseId}
            item={candidate}
            trailing={<IconTile icon="swap-horizontal" size={40} />}
            onPress={() => onSelect(candidate)}
          />
        ))}
        {candidates.length === 0 && <Text className="py-4">{t('preview.swap.empty')}</Text>}
      </View>
    </BottomSheet>
  );
}
