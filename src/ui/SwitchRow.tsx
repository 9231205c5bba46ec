import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { Pressable } from './Pressable';
import { useThemeColors } from './theme/useThemeColors';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 22;

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  className?: string;
};

/** A list row that toggles as a whole. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  isOn,
  onChange,
  className,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      feedback="fade"
      className={className}
      onPress={() => {
        onChange(!isOn);
      }}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        trailing={<SwitchTrack isOn={isOn} />}
      />
    </Pressable>
  );
}

type SwitchTrackProps = { isOn: boolean };

function SwitchTrack({ isOn }: SwitchTrackProps): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      className="h-8 w-13.5 rounded-full p-1"
      style={{ backgroundColor: isOn ? colors.checked : colors.borderStrong }}
    >
      <Animated.View
        style={{
          width: THUMB_SIZE,
          height: THUMB_SIZE,
          borderRadius: THUMB_SIZE / 2,
          backgroundColor: isOn ? colors.onChecked : colors.white,
          transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : 120,
        }}
      />
    </View>
  );
}
