import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlayerStep } from '@/domain/player/playerState';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { CameraPanel } from './CameraPanel';
import { ExercisePanel } from './ExercisePanel';
import { NextUpRow } from './NextUpRow';
import { StatusSticker } from './StatusSticker';
import { StepCard } from './StepCard';

type ExerciseViewProps = { step: PlayerStep; isMirrorOn: boolean; hasNotice: boolean };

/** Work, and every step while the mirror is on, so that the camera does not restart. */
export function ExerciseView({ step, isMirrorOn, hasNotice }: ExerciseViewProps): ReactElement {
  const { isCompact } = usePlayerLayout();
  const isPaused = usePlayerState((state) => state.isPaused);
  const hasRoomForNextUp = !isMirrorOn && !isPaused && !(isCompact && hasNotice);

  return (
    <>
      <View className={clsx('min-h-32 flex-1 gap-2', isCompact && 'flex-row')}>
        <ExercisePanel step={step} isMirrorOn={isMirrorOn} />
        {isMirrorOn && <CameraPanel />}
        <StatusSticker />
      </View>
      <StepCard step={step} isCompact={isCompact || isMirrorOn} />
      {hasRoomForNextUp && <NextUpRow />}
    </>
  );
}
