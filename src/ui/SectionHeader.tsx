import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { Color } from './theme/useColor';

type SectionHeaderProps = {
  title: string;
  detail?: string;
  detailColor?: Color;
  leading?: ReactNode;
};

export function SectionHeader({
  title,
  detail,
  detailColor = 'secondary',
  leading,
}: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1 pt-1">
      <View className="max-w-full flex-row items-center gap-2">
        {leading}
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="label" color={detailColor}>
          {detail}
        </Text>
      )}
    </View>
  );
}
