import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ExerciseMedia } from '@/components/ExerciseMedia';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

/** In a shorter window, the large animation would push the message off the screen. */
const LARGE_MEDIA_MIN_HEIGHT = 780;

type EmptyHistoryProps = { onGoHome: () => void };

export function EmptyHistory({ onGoHome }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation();
  const squatForm = useExerciseForm({ exerciseId: 'squat', gear: 'bodyweight' });
  const isMediaLarge = useWindowDimensions().height >= LARGE_MEDIA_MIN_HEIGHT;

  return (
    <Card isPadded={false} className="px-4 pt-4 pb-6">
      <EmptyState
        art={
          <ExerciseMedia
            form={squatForm}
            className={clsx('w-full rounded-panel', isMediaLarge ? 'h-67.5' : 'h-32')}
          />
        }
        title={t('history.empty.title')}
        body={t('history.empty.body')}
        action={
          <Button label={t('history.empty.action')} onPress={onGoHome} className="self-stretch" />
        }
      />
    </Card>
  );
}
