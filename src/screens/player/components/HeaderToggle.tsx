import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons/iconName';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useColor } from '@/ui/theme/useColor';

type HeaderToggleProps = {
  role: 'button' | 'switch';
  icon: IconName;
  label: string;
  isOn: boolean;
  isHighlighted?: boolean;
  isLabelVisible?: boolean;
  onPress: () => void;
};

export function HeaderToggle({
  role,
  icon,
  label,
  isOn,
  isHighlighted = false,
  isLabelVisible = false,
  onPress,
}: HeaderToggleProps): ReactElement {
  const color = isHighlighted ? 'onSelectedIcon' : 'primary';
  return (
    <Pressable
      role={role}
      label={label}
      {...(role === 'switch' ? { 'aria-checked': isOn } : { 'aria-selected': isOn })}
      onPress={onPress}
      className={clsx(
        'h-12 flex-row items-center gap-1 rounded-full pl-3',
        isLabelVisible ? 'pr-3.5' : 'pr-3',
      )}
      style={{ backgroundColor: useColor(isHighlighted ? 'selected' : 'control') }}
    >
      <Icon name={icon} color={color} />
      {isLabelVisible && (
        <Text variant="smallStrong" color={color}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
