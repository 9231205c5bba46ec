import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlayerStep } from '@/domain/player/playerState';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { CountdownRing, RING_SIZES } from './CountdownRing';
import { FittedTitle } from './FittedTitle';
import { NextUpCard } from './NextUpCard';

const ROW_GAP = 14;

type RestViewProps = {
  step: PlayerStep;
  kind: Exclude<PlayerStep['kind'], 'work'>;
  hasNotice: boolean;
};

/** The opening countdown, a rest or a water break. */
export function RestView({ step, kind, hasNotice }: RestViewProps): ReactElement {
  const { t } = useTranslation();
  const { isTall, isCompact, contentWidth } = usePlayerLayout();
  const isPaused = usePlayerState((state) => state.isPaused);
  const ringColor = useContext(SurfaceContext) === 'accent' ? 'onAccent' : 'accent';
  const title = t(isPaused ? 'player.paused' : `player.steps.${kind}`);
  const hasWaterIcon = kind === 'break' && !isPaused;
  // The stop rule and the camera notice take their space from the ring.
  const hasMessage = isPaused || hasNotice;
  const rowRingSize = isCompact && hasMessage ? 'small' : 'medium';

  return (
    <>
      {isTall ? (
        <View className="items-center gap-4 pb-1">
          <View className="w-full flex-row items-center justify-center">
            {hasWaterIcon && <Icon name="water" size={44} />}
            <Text
              role="heading"
              variant={hasWaterIcon ? 'duration' : 'stateTitle'}
              allowFontScaling={false}
            >
              {title}
            </Text>
          </View>
          <CountdownRing size={hasMessage ? 'medium' : 'large'} color={ringColor} />
        </View>
      ) : (
        <View className="flex-row items-center" style={{ gap: ROW_GAP }}>
          <CountdownRing size={rowRingSize} color={ringColor} />
          <View className="flex-1 gap-1">
            {hasWaterIcon && <Icon name="water" size={36} />}
            <FittedTitle
              title={title}
              width={contentWidth - RING_SIZES[rowRingSize].diameter - ROW_GAP}
              height={100}
            />
          </View>
        </View>
      )}
      <NextUpCard step={step} />
    </>
  );
}
