import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PlayerStep } from '@/domain/player/playerState';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { GearButton } from './GearButton';
import { SideTag } from './SideTag';
import { StepMedia } from './StepMedia';

type ExercisePanelProps = { step: PlayerStep; isMirrorOn: boolean };

/** The animation, with the gear button and the side in its corners. */
export function ExercisePanel({ step, isMirrorOn }: ExercisePanelProps): ReactElement {
  const { isCompact } = usePlayerLayout();
  const { fontScale } = useWindowDimensions();
  const isPaused = usePlayerState((state) => state.isPaused);
  return (
    <View className="flex-1">
      <StepMedia step={step} className="rounded-hero" />
      {isPaused && (
        <View className="absolute inset-0 rounded-hero bg-media-background opacity-70" />
      )}
      {/* The panel has the color of a tonal button on a card, so the button must be lighter. */}
      <SurfaceContext value="background">
        <View className="absolute inset-2">
          <GearButton
            step={step}
            className={isCompact && fontScale <= 1 ? 'max-w-27' : 'max-w-40'}
          />
          <SideTag step={step} isSmall={isCompact && isMirrorOn} />
        </View>
      </SurfaceContext>
    </View>
  );
}
