import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { BLOCK_COLORS } from '@/components/blockColors';
import { BlockIcon } from '@/components/BlockIcon';
import type { Block, WorkoutItem } from '@/domain/workouts/workout';
import { CardList } from '@/ui/CardList';
import { SectionHeader } from '@/ui/SectionHeader';
import { ExerciseRow } from './ExerciseRow';
import { SwapButton } from './SwapButton';

const FADE_DURATION_MS = 240;
const FADE_STAGGER_MS = 40;

type BlockSectionProps = {
  block: Block;
  rounds: number;
  onOpenItem: (item: WorkoutItem) => void;
  onSwapItem: (item: WorkoutItem, itemIndex: number) => void;
};

export function BlockSection({
  block,
  rounds,
  onOpenItem,
  onSwapItem,
}: BlockSectionProps): ReactElement {
  const { t } = useTranslation();
  const moves = t('moveCount', { count: block.items.length });

  return (
    <View testID={`block-${block.type}`} className="gap-2.5">
      <SectionHeader
        leading={<BlockIcon blockType={block.type} size={28} />}
        title={block.type === 'plyo' ? t('preview.plyoTitle') : t(`blocks.${block.type}`)}
        detail={rounds > 1 ? t('preview.repeatedMoves', { moves, rounds }) : moves}
        detailColor={BLOCK_COLORS[block.type].text}
      />
      <LayoutAnimationConfig skipEntering>
        <CardList>
          {block.items.map((item, itemIndex) => (
            <Animated.View
              key={`${item.exerciseId}/${item.gear}`}
              entering={FadeIn.duration(FADE_DURATION_MS).delay(itemIndex * FADE_STAGGER_MS)}
            >
              <View className="-mr-1.5 -ml-1 flex-row items-center">
                <ExerciseRow item={item} onPress={() => onOpenItem(item)} />
                <SwapButton item={item} onPress={() => onSwapItem(item, itemIndex)} />
              </View>
            </Animated.View>
          ))}
        </CardList>
      </LayoutAnimationConfig>
    </View>
  );
}
