import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockBar } from '@/components/BlockBar';
import { SPORT_ICONS } from '@/components/icons';
import { calculateSessionPoints } from '@/domain/points/calculateSessionPoints';
import { listSlots } from '@/domain/workouts/listSlots';
import type { Workout } from '@/domain/workouts/workout';
import { HeroCard } from '@/ui/HeroCard';
import { Icon } from '@/ui/Icon';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

type WorkoutSummaryProps = { workout: Workout };

export function WorkoutSummary({ workout }: WorkoutSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { sport, goal, durationMin, rounds } = workout;
  const slots = listSlots(workout);
  const { basePoints } = calculateSessionPoints({
    durationMin,
    completedItems: slots.length,
    totalItems: slots.length,
    streakDays: 0,
  });

  return (
    <HeroCard isPadded={false} className="gap-3 px-4.5 pt-4 pb-3.5">
      <View className="flex-row items-center gap-2">
        <Icon name={SPORT_ICONS[sport]} size={22} color="accent" />
        <Text variant="bodyStrong" className="flex-1">
          {t(`sports.${sport}`)} · {t(`goals.${goal}`)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-2">
        <Stat
          value={String(durationMin)}
          label={t('preview.minutes')}
          variant="stateTitle"
          color="accent"
        />
        <Stat value={String(slots.length)} label={t('preview.moves')} />
        <Stat value={String(rounds)} label={t('preview.rounds', { count: rounds })} />
        <Stat value={String(basePoints)} label={t('preview.basePoints')} />
      </View>
      <BlockBar slots={slots} />
    </HeroCard>
  );
}
