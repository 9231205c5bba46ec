import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExerciseForm } from '@/domain/exercises/exerciseForms';
import { ExerciseVideo } from './ExerciseVideo';
import { getExerciseMedia } from './getExerciseMedia';

type ExerciseMediaProps = {
  form: Pick<ExerciseForm, 'name' | 'animationAsset'>;
  /** 0 pauses the animation. */
  playbackRate?: number;
  /** Sets the panel's size and corner radius. */
  className: string;
};

/** The looping form animation. A covered screen shows a still, which frees its video decoder. */
export function ExerciseMedia({
  form,
  playbackRate = 1,
  className,
}: ExerciseMediaProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { name, animationAsset } = form;

  return (
    <View
      accessible
      role="img"
      aria-label={t('animationOf', { name })}
      className={clsx('overflow-hidden bg-media-background', className)}
    >
      {isFocused ? (
        <ExerciseVideo
          key={animationAsset}
          animationAsset={animationAsset}
          playbackRate={playbackRate}
        />
      ) : (
        <Image
          source={getExerciseMedia(animationAsset).poster}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
