import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type CheckboxRowProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      className="min-h-15 flex-row items-center gap-3.5 rounded-panel bg-surface px-4 py-2.5 shadow-card"
      onPress={() => {
        onChange(!isChecked);
      }}
    >
      <View
        className={clsx(
          'size-7.5 items-center justify-center rounded-[10px]',
          isChecked ? 'bg-checked' : 'border-2 border-border-strong',
        )}
      >
        {isChecked && <Icon name="check-bold" size={20} color="onChecked" />}
      </View>
      <Text variant="heading" color="textPrimary" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
