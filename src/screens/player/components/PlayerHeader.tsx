import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLOCK_COLORS } from '@/components/blockColors';
import { getCurrentStep } from '@/domain/player/playerState';
import { getBlock, getBlockRoundCount } from '@/domain/workouts/listSlots';
import { useSetSoundEnabled } from '@/hooks/operationHooks';
import { useAppStore } from '@/hooks/useAppStore';
import { usePlayerContext, usePlayerState } from '@/screens/player/PlayerContext';
import { useMirror } from '@/screens/player/useMirror';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { HeaderToggle } from './HeaderToggle';
import { SlotProgress } from './SlotProgress';

type PlayerHeaderProps = { onEndPress: () => void };

export function PlayerHeader({ onEndPress }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { workout } = usePlayerContext();
  const { blockType, roundIndex } = usePlayerState(getCurrentStep).slot;
  const { isNarrow } = usePlayerLayout();
  const { status, toggleMirror } = useMirror();
  const isSoundEnabled = useAppStore((state) => state.preferences.isSoundEnabled);
  const setSoundEnabled = useSetSoundEnabled();
  const isOnAccent = useContext(SurfaceContext) === 'accent';
  const roundCount = getBlockRoundCount(workout, blockType);

  return (
    <View className="gap-2.5 px-4 pt-1.5 pb-2.5">
      <View className="flex-row items-center gap-2">
        <IconButton icon="close" label={t('player.controls.end')} onPress={onEndPress} />
        <View accessible className="flex-1 pl-1">
          <Text
            variant="section"
            maxFontSizeMultiplier={1.1}
            color={isOnAccent ? 'primary' : BLOCK_COLORS[blockType].text}
            shrinksToFit
          >
            {t(`blocks.${blockType}`)}
          </Text>
          <Text variant="bodyCompactStrong" maxFontSizeMultiplier={1.3} shrinksToFit>
            {roundCount > 1
              ? t('player.round', { round: roundIndex + 1, roundCount })
              : t('moveCount', { count: getBlock(workout, blockType).items.length })}
          </Text>
        </View>
        <HeaderToggle
          role="button"
          icon={status === 'denied' || status === 'failed' ? 'camera-off' : 'account-box-outline'}
          label={t('player.mirror.toggle')}
          isOn={status === 'on'}
          isHighlighted={status === 'on'}
          isLabelVisible={!isNarrow}
          onPress={toggleMirror}
        />
        <HeaderToggle
          role="switch"
          icon={isSoundEnabled ? 'volume-high' : 'volume-off'}
          label={t('player.controls.sound')}
          isOn={isSoundEnabled}
          onPress={() => setSoundEnabled(!isSoundEnabled)}
        />
      </View>
      <SlotProgress />
    </View>
  );
}
