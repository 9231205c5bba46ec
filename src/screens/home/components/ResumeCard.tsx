import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '@/components/ExerciseThumbnail';
import { toLocalDate } from '@/domain/calendar/localDate';
import { getExerciseForm } from '@/domain/exercises/exerciseForms';
import type { ActiveWorkout } from '@/domain/player/activeWorkout';
import { countCompletedSlots } from '@/domain/sessions/countCompletedSlots';
import { buildTimeline } from '@/domain/workouts/buildTimeline';
import { useAppStore } from '@/hooks/useAppStore';
import { useCatalog } from '@/hooks/useCatalog';
import { formatDate } from '@/i18n/formatDate';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { HeroCard } from '@/ui/HeroCard';
import { Text } from '@/ui/Text';

type ResumeCardProps = {
  activeWorkout: ActiveWorkout;
  onResume: () => void;
  onEnd: () => void;
  onDiscard: () => void;
};

export function ResumeCard({
  activeWorkout,
  onResume,
  onEnd,
  onDiscard,
}: ResumeCardProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useCatalog();
  const today = useAppStore((state) => state.today);
  const { workout, progress, updatedAt } = activeWorkout;
  const completedItems = countCompletedSlots(progress.slots);
  const slot = progress.slots[buildTimeline(workout)[progress.stepIndex]?.slotIndex ?? 0];
  const pauseText =
    toLocalDate(new Date(updatedAt)) === today
      ? t('home.resume.pausedAt', { time: formatDate(updatedAt, 'time') })
      : t('home.resume.pausedOn', { date: formatDate(updatedAt, 'short') });

  return (
    <HeroCard surface="accent" isPadded={false} className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3.5">
        {slot && (
          <ExerciseThumbnail
            animationAsset={getExerciseForm(getExercise(slot.exerciseId), slot.gear).animationAsset}
            className="size-21 rounded-option"
          />
        )}
        <View className="flex-1 gap-0.75">
          <Text variant="overline">{pauseText}</Text>
          <Text role="heading" variant="sheetTitle">
            {t('home.resume.title')}
          </Text>
          <Text variant="smallStrong">
            {t('home.resume.progress', {
              sport: t(`sports.${workout.sport}`),
              minutes: workout.durationMin,
              completedItems,
              totalItems: progress.slots.length,
            })}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="ink"
          icon="play"
          label={t('home.resume.resume')}
          className="grow"
          onPress={onResume}
        />
        <Button
          variant="outline"
          label={t(completedItems > 0 ? 'home.resume.end' : 'home.resume.discard')}
          className="grow"
          onPress={completedItems > 0 ? onEnd : onDiscard}
        />
      </ButtonRow>
    </HeroCard>
  );
}
