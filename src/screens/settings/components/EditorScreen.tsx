import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconTile } from '@/ui/IconTile';
import { Screen } from '@/ui/Screen';

type EditorScreenProps = {
  title: string;
  hasChanges: boolean;
  /** Called only while `hasChanges` is true. */
  onSave: () => void;
  gap?: number;
  children: ReactNode;
};

/** A form with a Save button, which asks before any kind of back navigation discards changes. */
export function EditorScreen({
  title,
  hasChanges,
  onSave,
  gap,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<'editing' | 'confirming' | 'leaving'>('editing');

  usePreventRemove(hasChanges && status !== 'leaving', () => {
    Keyboard.dismiss();
    setStatus('confirming');
  });

  // `usePreventRemove` also intercepts `goBack`, so it runs after the render that disables it.
  useEffect(() => {
    if (status === 'leaving') {
      navigation.goBack();
    }
  }, [status, navigation]);

  function saveAndLeave(): void {
    if (hasChanges) {
      onSave();
    }
    setStatus('leaving');
  }

  return (
    <Screen
      gap={gap}
      header={<ScreenHeader title={title} />}
      footer={<Button label={t('actions.save')} onPress={saveAndLeave} />}
    >
      {children}
      <Dialog
        isOpen={status === 'confirming'}
        onClose={() => setStatus('editing')}
        art={<IconTile icon="pencil" size={64} fill="accent" color="onAccent" />}
        title={t('settings.unsavedChanges.title')}
        body={t('settings.unsavedChanges.body')}
      >
        <Button variant="solid" label={t('settings.unsavedChanges.save')} onPress={saveAndLeave} />
        <Button
          variant="tonal"
          label={t('settings.unsavedChanges.cancel')}
          onPress={() => setStatus('editing')}
        />
        <Button
          variant="destructiveTonal"
          label={t('settings.unsavedChanges.discard')}
          onPress={() => setStatus('leaving')}
        />
      </Dialog>
    </Screen>
  );
}
