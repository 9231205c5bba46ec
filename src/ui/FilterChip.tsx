import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useColor } from './theme/useColor';

type FilterChipProps = {
  label: string;
  /** An active chip shows a cross, so its `onPress` should clear the filter. */
  isActive: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
};

export function FilterChip({
  label,
  isActive,
  onPress,
  accessibilityLabel = label,
}: FilterChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      label={accessibilityLabel}
      aria-selected={isActive}
      onPress={onPress}
      className="min-h-12 max-w-full grow flex-row items-center justify-center gap-0.5 rounded-full py-1.5 pr-2 pl-3.5"
      style={{ backgroundColor: useColor(isActive ? 'selected' : 'control') }}
    >
      <Text
        variant="bodyCompactStrong"
        color={isActive ? 'onSelected' : 'primary'}
        className="shrink"
      >
        {label}
      </Text>
      <Icon
        name={isActive ? 'close' : 'chevron-down'}
        size={20}
        color={isActive ? 'onSelectedIcon' : 'primary'}
      />
    </Pressable>
  );
}
