import { useState, type ReactElement } from 'react';
import { useSessionOutcome } from '@/hooks/useSessionOutcome';
import { useUnlockedBadges } from '@/hooks/useUnlockedBadges';
import type { StackScreenProps } from '@/navigation/routes';
import { BadgeReveal } from './components/BadgeReveal';
import { Celebration } from './components/Celebration';
import { Summary } from './components/Summary';

export function FinishScreen({ navigation, route }: StackScreenProps<'Finish'>): ReactElement {
  const { sessionId } = route.params;
  const outcome = useSessionOutcome(sessionId);
  const badges = useUnlockedBadges(outcome);
  const [isCelebrating, setIsCelebrating] = useState(outcome.session.status === 'completed');
  const [isRevealing, setIsRevealing] = useState(badges.length > 0);

  if (isCelebrating) {
    return <Celebration session={outcome.session} onContinue={() => setIsCelebrating(false)} />;
  }
  if (isRevealing) {
    return <BadgeReveal badges={badges} onContinue={() => setIsRevealing(false)} />;
  }
  return (
    <Summary
      outcome={outcome}
      onShare={() => navigation.navigate('Share', { sessionId })}
      onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );
}
