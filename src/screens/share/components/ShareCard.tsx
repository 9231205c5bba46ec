import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BlockBar } from '@/components/BlockBar';
import { BLOCK_COLORS } from '@/components/blockColors';
import { SPORT_ICONS } from '@/components/icons';
import { BLOCK_TYPES } from '@/domain/exercises/exercise';
import { summarizeBlocks } from '@/domain/history/summarizeBlocks';
import type { SavedOutcome } from '@/domain/sessions/getSavedOutcome';
import { getActiveMinutes } from '@/domain/sessions/sessionMinutes';
import { useUnlockedBadges } from '@/hooks/useUnlockedBadges';
import { EffortFace } from '@/ui/art/EffortFace';
import { Logo } from '@/ui/art/Logo';
import { Icon } from '@/ui/Icon';
import { PALETTE } from '@/ui/theme/palette';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { CardBadges } from './CardBadges';
import { CardText } from './CardText';

export const CARD_SIZE = { width: 360, height: 450 };
const CARD_PADDING = 24;

type ShareCardProps = { outcome: SavedOutcome; ref: Ref<View> };

/** It reads no profile, so it cannot show an age or a nickname. It looks the same in both themes. */
export function ShareCard({ outcome, ref }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const badges = useUnlockedBadges(outcome);
  const { session } = outcome;
  const { sport, effort, points, slots } = session;
  const minutes = session.status === 'completed' ? session.durationMin : getActiveMinutes(session);
  const blockCount = summarizeBlocks(slots).filter((block) => block.completedCount > 0).length;

  return (
    <SurfaceContext value="inverse">
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        className="justify-between bg-ink"
        style={{ ...CARD_SIZE, paddingHorizontal: CARD_PADDING, paddingVertical: 22 }}
      >
        <TrackLanes />
        <View className="absolute top-11.5 right-2">
          <Icon name={SPORT_ICONS[sport]} size={48} />
        </View>
        <Logo wordmark={t('appName')} markColor="accent" />
        <View>
          <View className="flex-row items-baseline">
            <CardText
              variant="shareDuration"
              color="accent"
              style={{ fontVariant: ['proportional-nums'] }}
            >
              {minutes}
            </CardText>
            <CardText variant="heroTitle" color="accent">
              {t('share.card.unit')}
            </CardText>
          </View>
          <CardText variant="heroTitle">
            {t('share.card.sport', { sport: t(`sports.${sport}`) })}
          </CardText>
        </View>
        <View className="gap-3.5">
          <View className="flex-row items-center justify-between">
            <CardStat value={t('points.gain', { points })} label={t('share.card.points')} />
            <CardStat
              value={String(blockCount)}
              label={t('share.card.blocks', { count: blockCount })}
            />
            <View className="flex-row items-center gap-2">
              <EffortFace level={effort} size={44} />
              <CardStat value={t(`efforts.${effort}`)} label={t('share.card.effort', { effort })} />
            </View>
          </View>
          <View className="h-px" style={{ backgroundColor: PALETTE.light.surfaceInverseRaised }} />
          {badges.length > 0 ? (
            <CardBadges badges={badges} width={CARD_SIZE.width - 2 * CARD_PADDING} />
          ) : (
            <BlockBar slots={slots} />
          )}
        </View>
      </View>
    </SurfaceContext>
  );
}

function TrackLanes(): ReactElement {
  return (
    <View className="absolute top-0 left-0">
      <Svg {...CARD_SIZE}>
        {BLOCK_TYPES.map((blockType, index) => (
          <Circle
            key={blockType}
            cx={352}
            cy={70}
            r={66 + index * 15}
            fill="none"
            stroke={PALETTE.light[BLOCK_COLORS[blockType].fill]}
            strokeWidth={11}
          />
        ))}
      </Svg>
    </View>
  );
}

type CardStatProps = { value: string; label: string };

function CardStat({ value, label }: CardStatProps): ReactElement {
  return (
    <View>
      <CardText variant="sheetTitle">{value}</CardText>
      <CardText variant="label" color="secondary">
        {label}
      </CardText>
    </View>
  );
}
