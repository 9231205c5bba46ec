import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useColor, type Color } from './theme/useColor';

const LAYOUTS = {
  stacked: {
    className: 'min-h-17 items-center justify-center gap-0.75 rounded-option px-px py-2',
    textClassName: 'text-center',
    textVariant: 'label',
    iconSize: 28,
  },
  inline: {
    className: 'min-h-12.5 flex-row items-center gap-2.25 rounded-option py-1.5 pr-2 pl-3.5',
    textClassName: 'text-left',
    textVariant: 'bodyCompactStrong',
    iconSize: 24,
  },
  large: {
    className: 'min-h-29 justify-between gap-2 rounded-card p-4',
    textClassName: 'text-left',
    textVariant: 'button',
    iconSize: 44,
  },
} as const;

type OptionTileProps = {
  label: string;
  /** A second line under the label. */
  detail?: string;
  icon: IconName;
  /** Puts the icon on a tile of this color. */
  iconFill?: Color;
  layout?: keyof typeof LAYOUTS;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export function OptionTile({
  label,
  detail,
  icon,
  iconFill,
  layout = 'stacked',
  role = 'radio',
  isSelected,
  onPress,
}: OptionTileProps): ReactElement {
  const { className, textClassName, textVariant, iconSize } = LAYOUTS[layout];
  const textColor = isSelected ? 'onSelected' : 'primary';

  return (
    <Pressable
      role={role}
      label={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('grow', className)}
      style={{ backgroundColor: useColor(isSelected ? 'selected' : 'control') }}
    >
      {iconFill ? (
        <IconTile icon={icon} size={iconSize} fill={iconFill} color="ink" />
      ) : (
        <Icon name={icon} size={iconSize} color={isSelected ? 'onSelectedIcon' : 'primary'} />
      )}
      <View className="shrink">
        <Text variant={textVariant} color={textColor} className={textClassName}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color={isSelected ? textColor : 'secondary'}
            className={textClassName}
          >
            {detail}
          </Text>
        )}
      </View>
      {layout === 'large' && (
        <View
          className={clsx(
            'absolute top-3.5 right-3.5 size-6.5 items-center justify-center rounded-full',
            isSelected ? 'bg-on-selected-icon' : 'border-2 border-border-strong',
          )}
        >
          {isSelected && <Icon name="check-bold" size={16} color="selected" />}
        </View>
      )}
    </Pressable>
  );
}
