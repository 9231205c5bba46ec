import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ExerciseMedia } from '@/components/ExerciseMedia';
import type { ScoredSession } from '@/domain/sessions/session';
import { useExerciseForm } from '@/hooks/useExerciseForm';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useCountUp } from '../useCountUp';
import { RewardStage } from './RewardStage';
import { SpringIn } from './SpringIn';

const MIN_TALL_WINDOW_HEIGHT = 700;

type CelebrationProps = { session: ScoredSession; onContinue: () => void };

export function Celebration({ session, onContinue }: CelebrationProps): ReactElement {
  const { t } = useTranslation();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const jumpForm = useExerciseForm({ exerciseId: 'jump-and-reach', gear: 'bodyweight' });
  const { completedItems, totalItems, streakDays } = session;

  return (
    <RewardStage surface="accent" buttonLabel={t('actions.continue')} onContinue={onContinue}>
      <SpringIn>
        <View className="overflow-hidden rounded-full border-[5px] border-ink bg-media-background p-2">
          <ExerciseMedia
            form={jumpForm}
            className={isTallWindow ? 'size-56 rounded-full' : 'size-36 rounded-full'}
          />
        </View>
      </SpringIn>
      <Text role="heading" variant={isTallWindow ? 'reward' : 'stateTitle'} className="text-center">
        {t('finish.celebration.title')}
      </Text>
      <View className="items-center gap-4">
        <PointsSticker points={session.points} />
        <Text variant="heading" className="text-center">
          {t('finish.celebration.moves', { completedItems, totalItems })} ·{' '}
          {t('streak.title', { count: streakDays })}
        </Text>
      </View>
    </RewardStage>
  );
}

type PointsStickerProps = { points: number };

function PointsSticker({ points }: PointsStickerProps): ReactElement {
  const { t } = useTranslation();
  const displayedPoints = useCountUp(points);
  return (
    <View
      accessible
      aria-label={t('finish.pointsLabel', { points })}
      className="-rotate-3 flex-row items-center gap-2 rounded-panel bg-ink py-2.5 pr-5 pl-4"
    >
      <Icon name="star" size={34} color="accent" />
      <Text variant="exerciseName" color="textOnInverse" allowFontScaling={false}>
        {t('finish.celebration.points', { points: displayedPoints })}
      </Text>
    </View>
  );
}
