import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionRow } from '@/components/SessionRow';
import { getWeekStart } from '@/domain/calendar/dayIndex';
import type { Session } from '@/domain/sessions/session';
import { getActiveMinutes } from '@/domain/sessions/sessionMinutes';
import { useAppStore } from '@/hooks/useAppStore';
import { formatDate } from '@/i18n/formatDate';
import { CardList } from '@/ui/CardList';

type LastWorkoutCardProps = { session: Session; onPress: () => void };

export function LastWorkoutCard({ session, onPress }: LastWorkoutCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppStore((state) => state.today);
  const { localDate, sport } = session;
  const isThisWeek = getWeekStart(localDate) === getWeekStart(today);
  const date =
    localDate === today
      ? t('home.lastWorkout.today')
      : formatDate(localDate, isThisWeek ? 'weekday' : 'monthDay');

  return (
    <CardList>
      <SessionRow
        session={session}
        title={t('home.lastWorkout.title')}
        subtitle={t('home.lastWorkout.summary', {
          date,
          sport: t(`sports.${sport}`),
          minutes: getActiveMinutes(session),
        })}
        onPress={onPress}
      />
    </CardList>
  );
}
