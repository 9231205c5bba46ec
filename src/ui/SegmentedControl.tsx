import { clsx } from 'clsx';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { SurfaceContext } from './theme/SurfaceContext';
import { useColor } from './theme/useColor';

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Segments that do not fit on one line wrap onto the next. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const fill = useContext(SurfaceContext) === 'background' ? 'track' : 'control';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card"
      style={{ backgroundColor: useColor(fill) }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            className={clsx(
              'min-h-12 grow items-center justify-center rounded-card px-2.5 py-1.5',
              isSelected && 'bg-selected',
            )}
            onPress={() => {
              onChange(option.value);
            }}
          >
            <Text variant="bodyCompactStrong" color={isSelected ? 'onSelected' : 'primary'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
