import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countCompletedSlots } from '@/domain/sessions/countCompletedSlots';
import type { DurationMin } from '@/domain/workouts/workout';
import { useDiscardWorkout, useEndInterruptedWorkout } from '@/hooks/operationHooks';
import { useAppStore } from '@/hooks/useAppStore';
import type { TabScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconTile } from '@/ui/IconTile';
import { DurationPicker } from './DurationPicker';
import { ResumeCard } from './ResumeCard';

type WorkoutLauncherProps = { isFirstWorkout: boolean };

/** Starts a new workout, after any interrupted one has been resumed, saved or discarded. */
export function WorkoutLauncher({ isFirstWorkout }: WorkoutLauncherProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const activeWorkout = useAppStore((state) => state.activeWorkout);
  const discardWorkout = useDiscardWorkout();
  const endInterruptedWorkout = useEndInterruptedWorkout();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const completedItems = countCompletedSlots(activeWorkout?.progress.slots ?? []);

  function selectDuration(durationMin: DurationMin): void {
    if (completedItems > 0) {
      setIsDialogOpen(true);
    } else {
      discardWorkout();
      navigation.navigate('Preview', { durationMin });
    }
  }

  function endWorkout(sessionId: string): void {
    setIsDialogOpen(false);
    endInterruptedWorkout();
    navigation.navigate('Finish', { sessionId });
  }

  if (!activeWorkout) {
    return (
      <DurationPicker isCompact={false} isFirstWorkout={isFirstWorkout} onSelect={selectDuration} />
    );
  }

  return (
    <>
      <ResumeCard
        activeWorkout={activeWorkout}
        onResume={() => navigation.navigate('Player', { isResumed: true })}
        onEnd={() => endWorkout(activeWorkout.sessionId)}
        onDiscard={discardWorkout}
      />
      <DurationPicker isCompact isFirstWorkout={isFirstWorkout} onSelect={selectDuration} />
      <Dialog
        isOpen={isDialogOpen}
        art={<IconTile icon="pause" size={64} fill="accent" color="onAccent" />}
        title={t('home.resume.dialogTitle')}
        body={t('home.resume.dialogBody', { count: completedItems })}
        onClose={() => setIsDialogOpen(false)}
      >
        <Button label={t('home.resume.end')} onPress={() => endWorkout(activeWorkout.sessionId)} />
        <Button
          variant="tonal"
          label={t('home.resume.dialogCancel')}
          onPress={() => setIsDialogOpen(false)}
        />
      </Dialog>
    </>
  );
}
