import { useMemo, type ReactElement } from 'react';
import { StreakCard } from '@/components/StreakCard';
import { UnreadableDataNotice } from '@/components/UnreadableDataNotice';
import { getStreakSummary } from '@/domain/streaks/getStreakSummary';
import { getRestAdvice } from '@/domain/streaks/restAdvice';
import { useAppStore } from '@/hooks/useAppStore';
import { useStats } from '@/hooks/useStats';
import type { TabScreenProps } from '@/navigation/routes';
import { TabScreen } from '@/ui/TabScreen';
import { ChallengesCard } from './components/ChallengesCard';
import { FirstBadgeCard } from './components/FirstBadgeCard';
import { HomeHeader, type Greeting } from './components/HomeHeader';
import { LastWorkoutCard } from './components/LastWorkoutCard';
import { WorkoutLauncher } from './components/WorkoutLauncher';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const sessions = useAppStore((state) => state.log.sessions);
  const today = useAppStore((state) => state.today);
  const { totalPoints, lastSession } = useStats();
  const streakSummary = useMemo(() => getStreakSummary(sessions, today), [sessions, today]);
  const restReason = useMemo(() => getRestAdvice(sessions, today), [sessions, today]);

  function getGreeting(): Greeting {
    if (!lastSession) {
      return 'first';
    }
    if (lastSession.localDate === today) {
      return 'trained';
    }
    return restReason ? 'resting' : 'ready';
  }

  return (
    <TabScreen>
      <HomeHeader greeting={getGreeting()} totalPoints={totalPoints} />
      <WorkoutLauncher isFirstWorkout={!lastSession} />
      <UnreadableDataNotice />
      <StreakCard summary={streakSummary} restReason={restReason} />
      <ChallengesCard onSeeAll={() => navigation.navigate('Challenges')} />
      {lastSession ? (
        <LastWorkoutCard
          session={lastSession}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: lastSession.id })}
        />
      ) : (
        <FirstBadgeCard />
      )}
    </TabScreen>
  );
}
