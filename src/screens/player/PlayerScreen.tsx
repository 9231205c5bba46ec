import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDiscardWorkout } from '@/hooks/operationHooks';
import { usePlayer } from '@/hooks/usePlayer';
import type { StackScreenProps } from '@/navigation/routes';
import { EndWorkoutDialog } from './components/EndWorkoutDialog';
import { PlayerView } from './components/PlayerView';
import { StepAnnouncer } from './components/StepAnnouncer';
import { PlayerContext } from './PlayerContext';

export function PlayerScreen({ navigation, route }: StackScreenProps<'Player'>): ReactElement {
  const player = usePlayer(route.params.isResumed);
  const discardWorkout = useDiscardWorkout();
  const hasEnded = useStore(player.store, (state) => state.progress.hasEnded);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  const isLeaving = hasEnded || isDiscarded;

  function openEndDialog(): void {
    player.dispatch({ type: 'pause' });
    setIsEndDialogOpen(true);
  }

  function handleDiscard(): void {
    discardWorkout();
    setIsDiscarded(true);
  }

  usePreventRemove(!isLeaving, openEndDialog);

  // `usePreventRemove` also intercepts these actions, so they wait for the render that lifts it.
  useEffect(() => {
    if (isDiscarded) {
      navigation.popToTop();
    } else if (hasEnded) {
      navigation.replace('Finish', { sessionId: player.sessionId });
    }
  }, [hasEnded, isDiscarded, navigation, player]);

  return (
    <PlayerContext value={player}>
      <PlayerView onEndPress={openEndDialog} />
      <StepAnnouncer />
      <EndWorkoutDialog
        isOpen={isEndDialogOpen && !isLeaving}
        onClose={() => setIsEndDialogOpen(false)}
        onDiscard={handleDiscard}
      />
    </PlayerContext>
  );
}
