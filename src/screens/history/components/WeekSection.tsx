import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryWeek } from '@/domain/history/groupSessionsByWeek';
import type { Session } from '@/domain/sessions/session';
import { useDateFormat } from '@/hooks/useDateFormat';
import { CardList } from '@/ui/CardList';
import { SectionHeader } from '@/ui/SectionHeader';
import { HistoryRow } from './HistoryRow';

type WeekSectionProps = {
  week: HistoryWeek;
  onOpen: (session: Session) => void;
  onRequestDeletion: (session: Session) => void;
};

/** Memoized, because the list renders its mounted items again whenever it mounts another. */
export const WeekSection = memo(function WeekSection({
  week,
  onOpen,
  onRequestDeletion,
}: WeekSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeek } = useDateFormat();
  const relativeTitles = [t('history.thisWeek'), t('history.lastWeek')];

  return (
    <View className="gap-2.5 pt-2.5">
      <SectionHeader
        title={relativeTitles[week.weeksAgo] ?? formatWeek(week)}
        detail={t('minutes', { minutes: week.minutes })}
      />
      <CardList>
        {week.entries.map((entry) => (
          <HistoryRow
            key={entry.session.id}
            {...entry}
            onOpen={onOpen}
            onRequestDeletion={onRequestDeletion}
          />
        ))}
      </CardList>
    </View>
  );
});
