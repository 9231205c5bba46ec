import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/IconTile';
import { Screen } from '@/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('actions.tryAgain')} onPress={resetErrorBoundary} />}>
      <EmptyState
        className="grow justify-center"
        art={<IconTile icon="whistle" size={96} fill="accent" color="onAccent" />}
        title={t('crash.title')}
        body={t('crash.body')}
      />
    </Screen>
  );
}
