import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type ScreenTitleProps = { title: string; subtitle?: string; trailing?: ReactNode };

export function ScreenTitle({ title, subtitle, trailing }: ScreenTitleProps): ReactElement {
  return (
    <View className="gap-1.5 px-1 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="screenTitle" className="max-w-full">
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
    </View>
  );
}
