import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getExerciseMedia } from './getExerciseMedia';

type ExerciseThumbnailProps = {
  animationAsset: string;
  /** Sets the panel's size and corner radius. */
  className: string;
};

/** A still cropped to the athlete. Lists use it, because a phone has few video decoders. */
export function ExerciseThumbnail({
  animationAsset,
  className,
}: ExerciseThumbnailProps): ReactElement {
  return (
    <View aria-hidden className={clsx('overflow-hidden bg-media-background', className)}>
      <Image
        source={getExerciseMedia(animationAsset).thumbnail}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
