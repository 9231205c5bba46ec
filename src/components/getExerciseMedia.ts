import { EXERCISE_MEDIA, type ExerciseMediaAssets } from '@/assets/exerciseMedia';

export function getExerciseMedia(animationAsset: string): ExerciseMediaAssets {
  const media = EXERCISE_MEDIA[animationAsset];
  if (!media) {
    throw new Error(`No media is bundled for animationAsset "${animationAsset}"`);
  }
  return media;
}
