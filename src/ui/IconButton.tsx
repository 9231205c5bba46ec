import { clsx } from 'clsx';
import { useContext, type ReactElement } from 'react';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { Pressable } from './Pressable';
import { SurfaceContext } from './theme/SurfaceContext';
import { useColor, type Color } from './theme/useColor';

const ICON_SIZES = { 48: 24, 56: 28, 68: 32 };

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: keyof typeof ICON_SIZES;
  color?: Color;
  fill?: Color;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  size = 48,
  color = 'primary',
  fill = 'control',
  className,
}: IconButtonProps): ReactElement {
  const isRaised = useContext(SurfaceContext) === 'background';
  return (
    <Pressable
      role="button"
      label={label}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full',
        isRaised && 'shadow-control',
        className,
      )}
      style={{ width: size, height: size, backgroundColor: useColor(fill) }}
    >
      <Icon name={icon} size={ICON_SIZES[size]} color={color} />
    </Pressable>
  );
}
