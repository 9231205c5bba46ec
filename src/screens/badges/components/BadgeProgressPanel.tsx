import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BadgeProgress } from '@/domain/badges/badgeProgress';
import { isPersonalBest } from '@/screens/badges/isPersonalBest';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

type BadgeProgressPanelProps = { badge: BadgeProgress };

export function BadgeProgressPanel({ badge }: BadgeProgressPanelProps): ReactElement {
  const { t } = useTranslation();
  const { progress, threshold } = badge;
  const kind = isPersonalBest(badge) ? 'personalBest' : 'progress';
  const label = t(`badges.sheet.${kind}`);

  return (
    <View className="gap-2.5 rounded-option bg-surface-muted p-4">
      <View
        accessible
        aria-label={t('badges.sheet.progressLabel', { label, progress, threshold })}
        className="flex-row items-center gap-1.5"
      >
        <Icon name="lock" size={18} />
        <Text variant="bodyStrong" className="flex-1">
          {label}
        </Text>
        <Text variant="section">{t('badges.fraction', { progress, threshold })}</Text>
      </View>
      <ProgressBar value={progress} total={threshold} height={12} />
      <Text variant="small" color="secondary">
        {t(`badges.sheet.${kind}Note`)}
      </Text>
    </View>
  );
}
