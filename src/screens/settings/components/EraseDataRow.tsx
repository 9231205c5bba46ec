import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEraseAllData } from '@/hooks/operationHooks';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useStats } from '@/hooks/useStats';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Dialog } from '@/ui/Dialog';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { hideToast, showToast } from '@/ui/toast/showToast';

/**
 * Erases all data after two confirmations. In the second, Cancel has the position of Continue, so a
 * double tap cancels. The second text must not be longer than the first: a taller dialog would
 * move the erase button down toward that position.
 */
export function EraseDataRow(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { sessionCount, totalPoints } = useStats();
  const badgeCount = useAppStore((state) => state.log.badges.length);
  const eraseAllData = useEraseAllData();
  const [isOpen, setIsOpen] = useState(false);
  const [isFinalStep, setIsFinalStep] = useState(false);

  function openDialog(): void {
    setIsFinalStep(false);
    setIsOpen(true);
  }

  function closeDialog(): void {
    setIsOpen(false);
  }

  function confirmErase(): void {
    closeDialog();
    hideToast();
    if (!eraseAllData()) {
      haptics.playEffect('error');
      showToast({
        icon: 'alert-circle',
        message: t('settings.erase.failed'),
        detail: t('settings.erase.failedDetail'),
      });
    }
  }

  return (
    <>
      <CardList>
        <ListRow
          leading={<IconTile icon="trash-can-outline" fill="dangerMuted" color="danger" />}
          title={t('settings.erase.action')}
          titleColor="danger"
          onPress={openDialog}
        />
      </CardList>
      {/* Both branches are the same element, so iOS keeps presenting one modal. */}
      {isFinalStep ? (
        <Dialog
          isOpen={isOpen}
          onClose={closeDialog}
          art={<IconTile icon="alert" size={64} fill="danger" color="onDanger" />}
          title={t('settings.erase.finalTitle')}
          body={t('settings.erase.finalBody')}
        >
          <Button
            variant="destructive"
            label={t('settings.erase.confirm')}
            onPress={confirmErase}
          />
          <Button variant="tonal" label={t('settings.erase.cancel')} onPress={closeDialog} />
        </Dialog>
      ) : (
        <Dialog
          isOpen={isOpen}
          onClose={closeDialog}
          art={<IconTile icon="trash-can-outline" size={64} fill="dangerMuted" color="danger" />}
          title={t('settings.erase.firstTitle')}
          body={t('settings.erase.firstBody', {
            workouts: t('settings.erase.workouts', { count: sessionCount }),
            badges: t('settings.erase.badges', { count: badgeCount }),
            points: totalPoints,
          })}
        >
          <Button variant="solid" label={t('settings.erase.keep')} onPress={closeDialog} />
          <Button
            variant="destructiveTonal"
            label={t('actions.continue')}
            onPress={() => setIsFinalStep(true)}
          />
        </Dialog>
      )}
    </>
  );
}
