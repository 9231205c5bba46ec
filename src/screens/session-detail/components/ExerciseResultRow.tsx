import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '@/components/ExerciseThumbnail';
import { GEAR_ICONS } from '@/components/icons';
import { listExerciseForms } from '@/domain/exercises/exerciseForms';
import type { ExerciseSummary } from '@/domain/history/summarizeBlocks';
import { useCatalog } from '@/hooks/useCatalog';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

type ExerciseResultRowProps = { summary: ExerciseSummary };

export function ExerciseResultRow({ summary }: ExerciseResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { exerciseId, gear, completedCount, plannedCount } = summary;
  // An update can remove an exercise, or only its form for this gear.
  const exercise = useCatalog().findExercise(exerciseId);
  const form = exercise && listExerciseForms(exercise).find((other) => other.gear === gear);
  const name = form?.name ?? exercise?.name ?? t('history.detail.unknownExercise');
  const gearName = t(`gear.${gear}`);
  const isDone = completedCount === plannedCount;

  function getResultLabel(): string {
    if (isDone) {
      return t('history.detail.done');
    }
    return completedCount === 0
      ? t('history.detail.skipped')
      : t('history.detail.partlyDone', { completedCount, plannedCount });
  }

  return (
    <View accessible aria-label={[name, gearName, getResultLabel()].join(', ')}>
      <ListRow
        title={name}
        subtitle={gearName}
        leading={
          form ? (
            <ExerciseThumbnail
              animationAsset={form.animationAsset}
              className="size-11 rounded-[14px]"
            />
          ) : (
            <IconTile icon={GEAR_ICONS[gear]} />
          )
        }
        trailing={
          <View className="flex-row items-center gap-1">
            {isDone && <Icon name="check-bold" size={16} color="accentText" />}
            <Text
              variant="label"
              color={isDone ? 'accentText' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {getResultLabel()}
            </Text>
          </View>
        }
      />
    </View>
  );
}
