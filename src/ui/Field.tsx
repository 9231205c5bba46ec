import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type FieldProps = { label: string; children: ReactNode };

/** A control, or a group of rows, under a small label. */
export function Field({ label, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="overline" color="secondary" className="pl-1">
        {label}
      </Text>
      {children}
    </View>
  );
}
