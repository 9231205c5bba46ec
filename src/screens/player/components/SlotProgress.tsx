import { clsx } from 'clsx';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_COLORS } from '@/components/blockColors';
import { getCurrentStep } from '@/domain/player/playerState';
import { listProgressSegments, type ProgressSegment } from '@/domain/player/progressSegments';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { useColor } from '@/ui/theme/useColor';

type SegmentProps = { segment: ProgressSegment; hasLeadingGap: boolean };

function Segment({ segment, hasLeadingGap }: SegmentProps): ReactElement {
  const { blockType, slotCount, filledCount, isCurrent } = segment;
  const isOnAccent = useContext(SurfaceContext) === 'accent';
  const fillColor = useColor(isOnAccent ? 'onAccent' : BLOCK_COLORS[blockType].fill);

  return (
    <View
      className={clsx(
        'overflow-hidden rounded-sm',
        isCurrent ? 'h-3.5' : 'h-2',
        hasLeadingGap && 'ml-1',
      )}
      style={{ flex: slotCount + Number(isCurrent), backgroundColor: useColor('trackFill') }}
    >
      <View
        className="h-full"
        style={{ width: `${(filledCount / slotCount) * 100}%`, backgroundColor: fillColor }}
      />
    </View>
  );
}

export function SlotProgress(): ReactElement {
  const { t } = useTranslation();
  const slots = usePlayerState((state) => state.progress.slots);
  const { slotIndex } = usePlayerState(getCurrentStep);
  const segments = listProgressSegments(slots, slotIndex);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.progress', { moveNumber: slotIndex + 1, moveCount: slots.length })}
      className="h-3.5 flex-row items-center gap-0.75"
    >
      {segments.map((segment, index) => (
        <Segment
          key={index}
          segment={segment}
          hasLeadingGap={index > 0 && segments[index - 1]?.blockType !== segment.blockType}
        />
      ))}
    </View>
  );
}
