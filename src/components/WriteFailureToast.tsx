import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlushUnsavedChanges } from '@/hooks/operationHooks';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/ui/toast/showToast';

/** Shows "Couldn't save" for each failed write, with the result of its automatic retry. */
export function WriteFailureToast(): null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const writeFailure = useAppStore((state) => state.writeFailure);
  const flushUnsavedChanges = useFlushUnsavedChanges();

  useEffect(() => {
    if (!writeFailure) {
      return;
    }
    const { hasRetrySucceeded } = writeFailure;
    haptics.playEffect('error');
    showToast({
      icon: 'alert-circle',
      message: t('storage.writeFailed'),
      detail: t(hasRetrySucceeded ? 'storage.retrySucceeded' : 'storage.retryFailed'),
      action: hasRetrySucceeded
        ? undefined
        : { label: t('actions.tryAgain'), onPress: flushUnsavedChanges },
    });
  }, [writeFailure, flushUnsavedChanges, haptics, t]);

  return null;
}
