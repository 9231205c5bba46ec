import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useColor, type Color } from '@/ui/theme/useColor';

import { Graphic } from './Graphic';
import { LOGO_BALL, LOGO_LANES } from './logoGeometry';

type LogoMarkProps = { size: number; color?: Color };

export function LogoMark({ size, color = 'primary' }: LogoMarkProps): ReactElement {
  const fill = useColor(color);
  return (
    <Graphic size={size} viewBoxSize={100}>
      <Path {...LOGO_LANES} fill="none" stroke={fill} />
      <Circle {...LOGO_BALL} fill={fill} />
    </Graphic>
  );
}
