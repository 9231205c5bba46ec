import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ConfettiPiece } from './ConfettiPiece';
import { getConfettiLayout } from './getConfettiLayout';

const PIECE_COUNT = 36;
const PIECE_CLEARANCE = 40;
const FALL_DURATION_MS = 3600;

/** Falls once through the window when it mounts. Renders nothing under Reduce Motion. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <FallingPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

type FallingPieceProps = { index: number; progress: SharedValue<number> };

function FallingPiece({ index, progress }: FallingPieceProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { x, y, rotationDeg } = getConfettiLayout(index);
  const startY = -PIECE_CLEARANCE - y * height * 0.7;
  const distance = height * (1.9 + (index % 4) * 0.2);

  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * width + 14 * Math.sin(progress.get() * 9 + index) },
      { translateY: startY + progress.get() * distance },
      { rotate: `${String(rotationDeg * (1 + progress.get() * 12))}deg` },
    ],
  }));

  return (
    <Animated.View style={[{ position: 'absolute' }, fallStyle]}>
      <ConfettiPiece index={index} />
    </Animated.View>
  );
}
