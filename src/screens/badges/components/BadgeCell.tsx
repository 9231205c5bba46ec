import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BadgeMedal } from '@/components/BadgeMedal';
import type { BadgeProgress } from '@/domain/badges/badgeProgress';
import { formatDate } from '@/i18n/formatDate';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

/** Above this scale, the longest word of a title is wider than its column. */
const MAX_FONT_SCALE = 1.6;
/** Narrower than the column, so that a rule does not end with one word on its last line. */
const MAX_RULE_WIDTH = 82;

type BadgeCellProps = { badge: BadgeProgress; onPress: () => void };

export function BadgeCell({ badge, onPress }: BadgeCellProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { title, rule, progress, threshold, unlock } = badge;
  const label = unlock
    ? t('badges.earnedLabel', { title, date: formatDate(unlock.unlockedAt, 'long') })
    : t('badges.lockedLabel', { title, rule, progress, threshold });

  return (
    <Pressable
      role="button"
      label={label}
      onPress={onPress}
      className="grow items-center gap-0.5 py-1.5"
    >
      <BadgeMedal badge={badge} size={84} isLocked={!unlock} />
      <Text
        variant="smallStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="mt-0.75 text-center"
      >
        {title}
      </Text>
      {unlock ? (
        <View className="flex-row items-center gap-0.5">
          <Icon name="check-bold" size={13} color="accentText" />
          <Text variant="captionStrong" color="accentText">
            {formatDate(unlock.unlockedAt, 'monthDay')}
          </Text>
        </View>
      ) : (
        <>
          <Text
            variant="caption"
            color="secondary"
            className="grow text-center"
            style={{ maxWidth: MAX_RULE_WIDTH * fontScale }}
          >
            {rule}
          </Text>
          <View className="flex-row items-center gap-1.25 self-stretch px-1.5">
            <View className="flex-1">
              <ProgressBar value={progress} total={threshold} height={6} />
            </View>
            <Text variant="captionStrong">{t('badges.fraction', { progress, threshold })}</Text>
          </View>
        </>
      )}
    </Pressable>
  );
}
