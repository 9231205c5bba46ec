import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_COLORS } from '@/components/blockColors';
import { BlockIcon } from '@/components/BlockIcon';
import type { BlockSummary } from '@/domain/history/summarizeBlocks';
import { CardList } from '@/ui/CardList';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { ExerciseResultRow } from './ExerciseResultRow';

type BlockResultCardProps = { summary: BlockSummary };

export function BlockResultCard({ summary }: BlockResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { blockType, rounds, exercises, completedCount, plannedCount } = summary;
  const name = t(`blocks.${blockType}`);
  const title = rounds > 1 ? t('history.detail.blockRounds', { block: name, rounds }) : name;

  return (
    <CardList>
      <View
        accessible
        role="heading"
        aria-label={t('history.detail.blockLabel', { block: title, completedCount, plannedCount })}
        className="min-h-16 flex-row items-center gap-3 py-2.5"
      >
        <BlockIcon blockType={blockType} size={44} />
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading">{title}</Text>
            <Text variant="label">
              {completedCount}/{plannedCount}
            </Text>
          </View>
          <ProgressBar
            value={completedCount}
            total={plannedCount}
            color={BLOCK_COLORS[blockType].fill}
          />
        </View>
      </View>
      {exercises.map((exercise) => (
        <ExerciseResultRow key={`${exercise.exerciseId}/${exercise.gear}`} summary={exercise} />
      ))}
    </CardList>
  );
}
