import type { ReactElement } from 'react';

import { Graphic } from './art/Graphic';
import { IconGlyph } from './icons/IconGlyph';
import type { IconName } from './icons/iconName';
import { useColor, type Color } from './theme/useColor';

type IconProps = { name: IconName; size?: number; color?: Color };

export function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactElement {
  return (
    <Graphic size={size} viewBoxSize={24}>
      <IconGlyph name={name} fill={useColor(color)} />
    </Graphic>
  );
}
