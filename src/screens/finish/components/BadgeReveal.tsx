import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BadgeMedal } from '@/components/BadgeMedal';
import type { Badge } from '@/domain/badges/badge';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { RewardStage } from './RewardStage';
import { SpringIn } from './SpringIn';

/** Medal sizes are fractions of the window height. */
const LAYOUTS = {
  single: { className: 'w-full', medalFraction: 0.3, title: 'stateTitle', rule: 'lead' },
  pair: { className: 'w-full', medalFraction: 0.19, title: 'screenTitle', rule: 'body' },
  grid: { className: 'w-1/2', medalFraction: 0.115, title: 'section', rule: 'small' },
} as const;

type BadgeRevealProps = { badges: Badge[]; onContinue: () => void };

/** One stage for all of a session's new badges. */
export function BadgeReveal({ badges, onContinue }: BadgeRevealProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const layout = [LAYOUTS.single, LAYOUTS.pair][badges.length - 1] ?? LAYOUTS.grid;

  return (
    <RewardStage surface="inverse" buttonLabel={t('finish.reveal.dismiss')} onContinue={onContinue}>
      <Text role="heading" variant="sheetTitle" color="accent" className="text-center">
        {t('finish.reveal.overline', { count: badges.length })}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-y-5 self-stretch">
        {badges.map((badge) => (
          <View
            key={badge.id}
            accessible
            className={clsx('items-center gap-2 px-1.5', layout.className)}
          >
            <SpringIn>
              <BadgeMedal badge={badge} size={Math.round(height * layout.medalFraction)} />
            </SpringIn>
            <Text variant={layout.title} className="text-center">
              {badge.title}
            </Text>
            <Text variant={layout.rule} className="text-center">
              {badge.rule}
            </Text>
            {layout === LAYOUTS.single && (
              <Tag
                label={`${t(`badges.categories.${badge.category}`)} · ${t(`badges.tiers.${badge.tier}`)}`}
              />
            )}
          </View>
        ))}
      </View>
    </RewardStage>
  );
}
