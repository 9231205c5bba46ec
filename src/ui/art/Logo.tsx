import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';
import type { Color } from '@/ui/theme/useColor';

import { LogoMark } from './LogoMark';

const SIZES = {
  small: { markSize: 21, variant: 'numeral' },
  regular: { markSize: 26, variant: 'section' },
} as const;

type LogoProps = {
  wordmark: string;
  size?: keyof typeof SIZES;
  color?: Color;
  markColor?: Color;
};

export function Logo({
  wordmark,
  size = 'regular',
  color,
  markColor = color,
}: LogoProps): ReactElement {
  return (
    <View className="flex-row items-center gap-px">
      <LogoMark size={SIZES[size].markSize} color={markColor} />
      <Text variant={SIZES[size].variant} color={color} allowFontScaling={false}>
        {wordmark}
      </Text>
    </View>
  );
}
