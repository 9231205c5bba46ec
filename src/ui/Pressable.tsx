import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type Role,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { PressFeedbackContext } from './PressFeedbackContext';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESS_TRANSITION = { transitionProperty: ['transform', 'opacity'], transitionDuration: 120 };
const RESTING_STYLE = { opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }] };
const PRESSED_STYLES = {
  scale: { opacity: 1, transform: [{ translateY: 0 }, { scale: 0.97 }] },
  sink: { opacity: 1, transform: [{ translateY: 4 }, { scale: 1 }], boxShadow: 'none' },
  fade: { ...RESTING_STYLE, opacity: 0.6 },
};

type PressableProps = Omit<
  NativePressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> & {
  role: Role;
  /** What a screen reader says in place of the children. */
  label: string;
  onPress: () => void;
  /** `sink` is for accent controls with the `shadow-accent` edge. */
  feedback?: keyof typeof PRESSED_STYLES;
  style?: ViewStyle;
  children: ReactNode;
};

/** The base of every control: pressed state, haptic feedback, role and label. */
export function Pressable({
  label,
  onPress,
  feedback = 'scale',
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const playPressFeedback = useContext(PressFeedbackContext);
  const pressedStyle = PRESSED_STYLES[useReducedMotion() ? 'fade' : feedback];
  const [isPressed, setIsPressed] = useState(false);

  return (
    <AnimatedPressable
      {...pressableProps}
      aria-label={label}
      style={[PRESS_TRANSITION, style, isPressed ? pressedStyle : RESTING_STYLE]}
      onPressIn={() => {
        setIsPressed(true);
      }}
      onPressOut={() => {
        setIsPressed(false);
      }}
      onPress={() => {
        playPressFeedback();
        onPress();
      }}
    />
  );
}
