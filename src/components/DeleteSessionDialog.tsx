import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '@/domain/sessions/session';
import { getActiveMinutes } from '@/domain/sessions/sessionMinutes';
import { useDeleteSession } from '@/hooks/operationHooks';
import { useDateFormat } from '@/hooks/useDateFormat';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconTile } from '@/ui/IconTile';

type DeleteSessionDialogProps = {
  session: Session;
  isOpen: boolean;
  onCancel: () => void;
  onDeleted: () => void;
};

export function DeleteSessionDialog({
  session,
  isOpen,
  onCancel,
  onDeleted,
}: DeleteSessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const deleteSession = useDeleteSession();

  function confirmDeletion(): void {
    deleteSession(session.id);
    onDeleted();
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onCancel}
      art={<IconTile icon="trash-can-outline" size={64} fill="dangerMuted" color="danger" />}
      title={t('history.deletion.title')}
      body={t('history.deletion.body', {
        sport: t(`sports.${session.sport}`),
        minutes: getActiveMinutes(session),
        date: formatDay(session.localDate),
      })}
    >
      <Button variant="solid" label={t('history.deletion.cancel')} onPress={onCancel} />
      <Button
        variant="destructiveTonal"
        label={t('history.deletion.confirm')}
        onPress={confirmDeletion}
      />
    </Dialog>
  );
}
