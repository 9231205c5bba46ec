import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SessionRow } from '@/components/SessionRow';
import type { HistoryEntry } from '@/domain/history/groupSessionsByWeek';
import type { Session } from '@/domain/sessions/session';
import { getActiveMinutes } from '@/domain/sessions/sessionMinutes';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useServices } from '@/hooks/useServices';
import { Tag } from '@/ui/Tag';

type HistoryRowProps = HistoryEntry & {
  onOpen: (session: Session) => void;
  onRequestDeletion: (session: Session) => void;
};

/** Memoized: a save or deletion rebuilds every week, but keeps the other sessions' identity. */
export const HistoryRow = memo(function HistoryRow({
  session,
  restReason,
  onOpen,
  onRequestDeletion,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatDay } = useDateFormat();

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`long-press-${session.id}`)
    .onStart(() => {
      haptics.playEffect('light');
      onRequestDeletion(session);
    });

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View>
        <SessionRow
          session={session}
          title={t('history.sessionTitle', {
            sport: t(`sports.${session.sport}`),
            minutes: getActiveMinutes(session),
          })}
          subtitle={t(`history.sessionSubtitle.${session.status}`, {
            date: formatDay(session.localDate),
            points: session.points,
          })}
          onPress={() => onOpen(session)}
          action={{
            label: t('history.deletion.action'),
            onActivate: () => onRequestDeletion(session),
          }}
        />

        {restReason && (
          <Tag
            icon="sleep"
            label={t(`history.restMark.${restReason}`)}
            fill="accentMuted"
            color="accentText"
            className="mb-2.5 self-start"
          />
        )}
      </View>
    </GestureDetector>
  );
});
