import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '@/components/ExerciseThumbnail';
import { findNextWorkStep, type PlayerStep } from '@/domain/player/playerState';
import { usePlayerState, useStepForm } from '@/screens/player/PlayerContext';
import { formatAmount } from '@/screens/player/playerText';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';

type RowProps = { picture: ReactElement; overline: string; title: string; amount?: string };
type NextExerciseRowProps = { step: PlayerStep };

function Row({ picture, overline, title, amount }: RowProps): ReactElement {
  return (
    <View accessible className="min-h-12 flex-row items-center gap-3 pr-1">
      {picture}
      <View className="flex-1">
        <Text variant="overline" color="secondary" maxFontSizeMultiplier={1.3}>
          {overline}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {amount !== undefined && (
        <Text variant="heading" color="secondary" maxFontSizeMultiplier={1.3}>
          {amount}
        </Text>
      )}
    </View>
  );
}

function NextExerciseRow({ step }: NextExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, animationAsset } = useStepForm(step);
  return (
    <Row
      picture={
        <ExerciseThumbnail animationAsset={animationAsset} className="size-12 rounded-thumbnail" />
      }
      overline={t('player.nextUp')}
      title={name}
      amount={formatAmount(t, step)}
    />
  );
}

export function NextUpRow(): ReactElement {
  const { t } = useTranslation();
  const nextStep = usePlayerState(findNextWorkStep);
  return nextStep ? (
    <NextExerciseRow step={nextStep} />
  ) : (
    <Row
      picture={<IconTile icon="flag-checkered" size={48} fill="accent" color="onAccent" />}
      overline={t('player.lastMove')}
      title={t('player.lastMoveDetail')}
    />
  );
}
