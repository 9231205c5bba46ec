import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColor, type Color } from '@/ui/theme/useColor';

const RAY_COUNT = 14;
const RAY_HALF_ANGLE = 0.11;

type RaysProps = {
  color: Color;
  /** The distance from the top of the window to the point where the rays meet. */
  centerY: number;
};

/** A sunburst that fills the window. Pass it as a `Screen`'s backdrop. */
export function Rays({ color, centerY }: RaysProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const center = [width / 2, centerY].join(' ');
  const radius = width + height;
  const getPoint = (angle: number): string =>
    [width / 2 + radius * Math.sin(angle), centerY - radius * Math.cos(angle)].join(' ');
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / RAY_COUNT;
    return `M${center}L${getPoint(angle - RAY_HALF_ANGLE)}L${getPoint(angle + RAY_HALF_ANGLE)}z`;
  });

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Path d={rays.join('')} fill={useColor(color)} />
      </Svg>
    </View>
  );
}
