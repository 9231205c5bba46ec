import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const INITIAL_SCALE = 0.6;

type SpringInProps = { children: ReactNode };

/** Reanimated skips the spring under Reduce Motion. */
export function SpringIn({ children }: SpringInProps): ReactElement {
  const scale = useSharedValue(INITIAL_SCALE);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
  }, [scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
