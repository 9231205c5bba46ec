import { useEffect, useState, type ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { getCurrentStep, isRunning } from '@/domain/player/playerState';
import { getRemainingMs } from '@/domain/player/stepTiming';
import { useServices } from '@/hooks/useServices';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { useColor, type Color } from '@/ui/theme/useColor';

const FRAME_INTERVAL_MS = 33;

type CountdownArcProps = { diameter: number; strokeWidth: number; color: Color };

/** The library's animated ring runs on the device's date, so this one reads the app's clock. */
export function CountdownArc({ diameter, strokeWidth, color }: CountdownArcProps): ReactElement {
  const { clock } = useServices();
  const [frameTimeMs, setFrameTimeMs] = useState(clock.getMonotonicMs);
  const isDraining = usePlayerState(isRunning);
  const remainingFraction = usePlayerState(
    (state) => getRemainingMs(state, frameTimeMs) / getCurrentStep(state).durationMs,
  );

  // Each render requests the next frame, so frames cannot queue up on a slow phone.
  useEffect(() => {
    if (isDraining) {
      return clock.schedule(() => setFrameTimeMs(clock.getMonotonicMs()), FRAME_INTERVAL_MS);
    }
  });

  return (
    <CircularProgress
      size={diameter}
      width={strokeWidth}
      fill={remainingFraction * 100}
      rotation={0}
      lineCap="round"
      tintColor={useColor(color)}
      backgroundColor={useColor('trackFill')}
    />
  );
}
