import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Graphic } from './art/Graphic';
import { useColor, type Color } from './theme/useColor';

type ProgressRingProps = {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: Color;
  /** Centered inside the ring. */
  children?: ReactNode;
};

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const arcColor = useColor(color);
  const trackColor = useColor('trackFill');
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute -rotate-90">
        <Graphic size={size} viewBoxSize={size}>
          <Circle {...circle} stroke={trackColor} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={arcColor}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Graphic>
      </View>
      {children}
    </View>
  );
}
