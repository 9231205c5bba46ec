import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { Text } from './Text';
import { useColor, type Color } from './theme/useColor';

type TagProps = {
  label: string;
  icon?: IconName;
  fill?: Color;
  color?: Color;
  maxFontSizeMultiplier?: number;
  className?: string;
};

export function Tag({
  label,
  icon,
  fill = 'control',
  color,
  maxFontSizeMultiplier,
  className,
}: TagProps): ReactElement {
  return (
    <View
      className={clsx(
        'min-h-7 max-w-full flex-row items-center gap-1 rounded-[14px] px-2.5 py-1',
        className,
      )}
      style={{ backgroundColor: useColor(fill) }}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
