import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_COLORS } from '@/components/blockColors';
import type { PlayerStep } from '@/domain/player/playerState';
import { useStepForm } from '@/screens/player/PlayerContext';
import { formatAmount, formatPosition } from '@/screens/player/playerText';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { HeroCard } from '@/ui/HeroCard';
import { Text } from '@/ui/Text';
import { CoachingCues } from './CoachingCues';
import { CountdownRing, RING_SIZES } from './CountdownRing';
import { FittedTitle } from './FittedTitle';

const PADDING = 12;
const GAP = 14;

type StepCardProps = { step: PlayerStep; isCompact: boolean };

/** The ring beside the exercise and its cues, or beside what comes next between two slots. */
export function StepCard({ step, isCompact }: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, cues } = useStepForm(step);
  const ringSize = isCompact ? 'small' : 'medium';
  const { contentWidth } = usePlayerLayout();
  const textWidth = contentWidth - 2 * PADDING - RING_SIZES[ringSize].diameter - GAP;
  const { kind, slot } = step;

  return (
    <HeroCard
      isPadded={false}
      className="flex-row items-center"
      style={{ padding: PADDING, gap: GAP, boxShadow: 'none' }}
    >
      <CountdownRing
        size={ringSize}
        color={kind === 'work' ? BLOCK_COLORS[slot.blockType].fill : 'accent'}
      />
      <View className="flex-1 gap-1.5">
        <FittedTitle
          title={kind === 'work' ? name : t(`player.steps.${kind}`)}
          width={textWidth}
          height={isCompact ? 72 : 100}
        />
        {kind === 'work' ? (
          <CoachingCues cues={cues} width={textWidth} isCompact={isCompact} />
        ) : (
          <Text variant="bodyStrong" color="secondary" maxFontSizeMultiplier={1.3}>
            {`${formatPosition(t, step)}: ${name} · ${formatAmount(t, step)}`}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}
