import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countCompletedSlots } from '@/domain/sessions/countCompletedSlots';
import { isQualifying } from '@/domain/sessions/qualification';
import { usePlayerContext, usePlayerState } from '@/screens/player/PlayerContext';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';

type EndWorkoutDialogProps = { isOpen: boolean; onClose: () => void; onDiscard: () => void };

export function EndWorkoutDialog({
  isOpen,
  onClose,
  onDiscard,
}: EndWorkoutDialogProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = usePlayerContext();
  const completedItems = usePlayerState((state) => countCompletedSlots(state.progress.slots));
  const totalItems = usePlayerState((state) => state.progress.slots.length);
  const isEmpty = completedItems === 0;
  const savedKey = isQualifying({ completedItems, totalItems }) ? 'qualifying' : 'partial';

  function resumeWorkout(): void {
    onClose();
    dispatch({ type: 'resume' });
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      art={
        <ProgressRing fraction={completedItems / totalItems} size={92} strokeWidth={10}>
          <Text variant="section" allowFontScaling={false}>
            {`${completedItems}/${totalItems}`}
          </Text>
        </ProgressRing>
      }
      title={t('player.endDialog.title')}
      body={
        isEmpty
          ? t('player.endDialog.empty')
          : t(`player.endDialog.${savedKey}`, { count: completedItems })
      }
    >
      <Button label={t('player.endDialog.keepGoing')} onPress={resumeWorkout} />
      <Button
        label={t('player.endDialog.save')}
        variant="tonal"
        onPress={() => dispatch({ type: 'end' })}
      />
      {isEmpty && (
        <Button
          label={t('player.endDialog.discard')}
          variant="destructiveTonal"
          onPress={onDiscard}
        />
      )}
    </Dialog>
  );
}
