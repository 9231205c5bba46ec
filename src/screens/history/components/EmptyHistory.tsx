import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseMedia } from '@/components/ExerciseMedia';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

type EmptyHistoryProps = { onGoHome: () => void };

export function EmptyHistory({ onGoHome }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation();
  const squatForm = useExerciseForm({ exerciseId: 'squat', gear: 'bodyweight' });

  return (
    <Card isPadded={false} className="px-4 pt-4 pb-6">
      <EmptyState
        art={<ExerciseMedia form={squatForm} className="aspect-[1.2] w-full rounded-panel" />}
        title={t('history.empty.title')}
        body={t('history.empty.body')}
        action={
          <Button label={t('history.empty.action')} onPress={onGoHome} className="self-stretch" />
        }
      />
    </Card>
  );
}
