import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { useColor, type Color } from './theme/useColor';

type IconTileProps = { icon: IconName; size?: number; fill?: Color; color?: Color };

export function IconTile({
  icon,
  size = 44,
  fill = 'control',
  color,
}: IconTileProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: useColor(fill) }}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}
