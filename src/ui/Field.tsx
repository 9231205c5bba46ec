import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type FieldProps = { label: string; error?: string; children: ReactNode };

/** A control, or a group of rows, under a small label. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2 px-1">
        <Text variant="overline" color="secondary">
          {label}
        </Text>
        {error !== undefined && (
          <Text role="alert" variant="captionStrong" color="danger">
            {error}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
