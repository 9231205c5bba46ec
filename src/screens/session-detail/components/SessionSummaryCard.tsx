import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PointsBreakdown } from '@/components/PointsBreakdown';
import type { SessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import { getActiveMinutes } from '@/domain/sessions/sessionMinutes';
import { formatDate } from '@/i18n/formatDate';
import { Divider } from '@/ui/Divider';
import { HeroCard } from '@/ui/HeroCard';
import { Stat } from '@/ui/Stat';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

const STATUS_TAGS = {
  completed: { icon: 'check-bold', fill: 'accent', color: 'onAccent' },
  partial: { icon: 'circle-slice-6', fill: 'control', color: 'primary' },
} as const;

type SessionSummaryCardProps = { outcome: SessionOutcome };

export function SessionSummaryCard({ outcome }: SessionSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { session } = outcome;
  const activeMinutes = getActiveMinutes(session);
  const minutesLabel =
    activeMinutes < session.durationMin
      ? t('history.detail.ofMinutes', { minutes: session.durationMin })
      : t('history.totals.minutes', { count: activeMinutes });

  return (
    <HeroCard isPadded={false} className="gap-3 px-5 py-4.5">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text role="heading" variant="screenTitle">
            {t(`sports.${session.sport}`)}
          </Text>
          <Tag
            {...STATUS_TAGS[session.status]}
            label={t(`history.detail.status.${session.status}`)}
          />
        </View>
        <Text variant="small" color="secondary">
          {t('history.detail.goalAndTime', {
            goal: t(`goals.${session.goal}`),
            startTime: formatDate(session.startedAt, 'time'),
            endTime: formatDate(session.endedAt, 'time'),
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-1 gap-y-2">
        <Stat value={String(activeMinutes)} label={minutesLabel} />
        <Stat
          value={`${session.completedItems}/${session.totalItems}`}
          label={t('history.detail.moves')}
        />
        <Stat
          value={t('points.gain', { points: session.points })}
          label={t('history.totals.points')}
          color="accent"
        />
      </View>
      <Divider />
      <PointsBreakdown outcome={outcome} />
    </HeroCard>
  );
}
