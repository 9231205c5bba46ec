import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { TextVariant } from './theme/typography';
import type { Color } from './theme/useColor';

type StatProps = { value: string; label: string; variant?: TextVariant; color?: Color };

export function Stat({ value, label, variant = 'screenTitle', color }: StatProps): ReactElement {
  return (
    <View accessible aria-label={`${value} ${label}`}>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      <Text variant="label" color="secondary">
        {label}
      </Text>
    </View>
  );
}
