import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { DeleteSessionDialog } from '@/components/DeleteSessionDialog';
import { UnreadableDataNotice } from '@/components/UnreadableDataNotice';
import { groupSessionsByWeek } from '@/domain/history/groupSessionsByWeek';
import type { Session } from '@/domain/sessions/session';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredLog } from '@/hooks/useDeferredLog';
import type { TabScreenProps } from '@/navigation/routes';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { useTabBarInset } from '@/ui/TabBar';
import { TabScreen } from '@/ui/TabScreen';
import { Text } from '@/ui/Text';
import { EmptyHistory } from './components/EmptyHistory';
import { HistoryTotals } from './components/HistoryTotals';
import { RestAdviceCard } from './components/RestAdviceCard';
import { WeeklyChart } from './components/WeeklyChart';
import { WeekSection } from './components/WeekSection';

const CONTENT_MARGIN = 16;
/** A list item is a whole week, so the list renders fewer items at a time than by default. */
const WEEKS_PER_BATCH = 2;
const WINDOW_SIZE_IN_SCREENS = 7;

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  const log = useDeferredLog();
  const today = useAppStore((state) => state.today);
  const weeks = useMemo(() => groupSessionsByWeek(log, today), [log, today]);
  const hasSessions = weeks.length > 0;

  // The selection outlives `isDialogOpen`, so the dialog keeps its text while it fades out.
  const [selectedSession, setSelectedSession] = useState<Session>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The release that ends a long press must not open the detail. A ref keeps the row callbacks
  // stable, so opening the dialog does not render the rows again.
  const isRowPressIgnored = useRef(false);

  const openSession = useCallback(
    (session: Session) => {
      if (!isRowPressIgnored.current) {
        navigation.navigate('SessionDetail', { sessionId: session.id });
      }
    },
    [navigation],
  );
  const requestDeletion = useCallback((session: Session) => {
    isRowPressIgnored.current = true;
    setSelectedSession(session);
    setIsDialogOpen(true);
  }, []);

  function closeDialog(): void {
    isRowPressIgnored.current = false;
    setIsDialogOpen(false);
  }

  return (
    <TabScreen isScrollable={false}>
      <FlatList
        data={weeks}
        keyExtractor={(week) => week.firstDate}
        renderItem={({ item }) => (
          <WeekSection week={item} onOpen={openSession} onRequestDeletion={requestDeletion} />
        )}
        initialNumToRender={WEEKS_PER_BATCH}
        maxToRenderPerBatch={WEEKS_PER_BATCH}
        windowSize={WINDOW_SIZE_IN_SCREENS}
        contentContainerStyle={{
          paddingHorizontal: CONTENT_MARGIN,
          paddingBottom: tabBarInset + CONTENT_MARGIN,
        }}
        ListHeaderComponent={
          <View className="gap-2.5 pt-1.5">
            <ScreenTitle title={t('history.title')} />
            <UnreadableDataNotice />
            <HistoryTotals />
            <RestAdviceCard />
            {hasSessions ? (
              <WeeklyChart />
            ) : (
              <EmptyHistory onGoHome={() => navigation.navigate('Home')} />
            )}
          </View>
        }
        ListFooterComponent={
          hasSessions ? (
            <Text variant="small" color="secondary" className="pt-4 text-center">
              {t('history.deleteHint')}
            </Text>
          ) : null
        }
      />
      {selectedSession && (
        <DeleteSessionDialog
          session={selectedSession}
          isOpen={isDialogOpen}
          onCancel={closeDialog}
          onDeleted={closeDialog}
        />
      )}
    </TabScreen>
  );
}
