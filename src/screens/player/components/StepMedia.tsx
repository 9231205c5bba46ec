import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExerciseMedia } from '@/components/ExerciseMedia';
import type { PlayerStep } from '@/domain/player/playerState';
import { getCurrentSide } from '@/domain/player/stepTiming';
import { usePlayerState, useStepForm } from '@/screens/player/PlayerContext';

type StepMediaProps = { step: PlayerStep; className: string };

/** The exercise's animation, filling its parent. It is flipped for the second side. */
export function StepMedia({ step, className }: StepMediaProps): ReactElement {
  const form = useStepForm(step);
  const isPaused = usePlayerState((state) => state.isPaused);
  const isFlipped = usePlayerState((state) => getCurrentSide(state) === 'second');

  return (
    <View className="absolute inset-0" style={{ transform: [{ scaleX: isFlipped ? -1 : 1 }] }}>
      <ExerciseMedia
        form={form}
        playbackRate={isPaused ? 0 : 1}
        className={`flex-1 ${className}`}
      />
    </View>
  );
}
