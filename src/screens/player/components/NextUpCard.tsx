import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_COLORS } from '@/components/blockColors';
import type { PlayerStep } from '@/domain/player/playerState';
import { useStepForm } from '@/screens/player/PlayerContext';
import { formatAmount, formatPosition } from '@/screens/player/playerText';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { useSideLabel } from '@/screens/player/useSideLabel';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { FittedTitle } from './FittedTitle';
import { GearButton } from './GearButton';
import { StepMedia } from './StepMedia';

const TEXT_WIDTH_RATIO = 0.44;

type NextUpCardProps = { step: PlayerStep };

export function NextUpCard({ step }: NextUpCardProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, isCompact } = usePlayerLayout();
  const { name } = useStepForm(step);
  const sideLabel = useSideLabel(step);
  const textWidth = Math.max(136, contentWidth * TEXT_WIDTH_RATIO);
  const { blockType, item } = step.slot;

  return (
    <Card isPadded={false} className="grow flex-row gap-3 p-2.5">
      <View className="min-h-28 flex-1">
        <StepMedia step={step} className="rounded-panel" />
      </View>
      <View
        className={clsx('justify-center', isCompact ? 'gap-1' : 'gap-1.5')}
        style={{ width: textWidth }}
      >
        <Text variant="overline" color="secondary" maxFontSizeMultiplier={1.3}>
          {formatPosition(t, step)}
        </Text>
        <FittedTitle title={name} width={textWidth} height={isCompact ? 64 : 76} />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="section" color={BLOCK_COLORS[blockType].text}>
            {formatAmount(t, step)}
          </Text>
          {(sideLabel !== undefined || item.gear === 'bodyweight') && (
            <Text variant="bodyCompact" color="secondary" maxFontSizeMultiplier={1.3}>
              {sideLabel ?? t('gear.bodyweight')}
            </Text>
          )}
        </View>
        <GearButton step={step} className="max-w-full" />
      </View>
    </Card>
  );
}
