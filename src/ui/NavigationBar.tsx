import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

type NavigationBarProps = {
  title?: string;
  back?: { label: string; onPress: () => void; icon?: 'arrow-left' | 'close' };
  /** Shown when there is no `back`. */
  leading?: ReactNode;
  /** Shown when there is no `title`. */
  center?: ReactNode;
  trailing?: ReactNode;
};

export function NavigationBar({
  title,
  back,
  leading,
  center,
  trailing,
}: NavigationBarProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-1">
      <View className="min-w-12 items-center">
        {back ? (
          <IconButton icon={back.icon ?? 'arrow-left'} label={back.label} onPress={back.onPress} />
        ) : (
          leading
        )}
      </View>
      <View className="flex-1 flex-row justify-center">
        {title === undefined ? (
          center
        ) : (
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={1.4}
            className="shrink text-center"
          >
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-12 items-end">{trailing}</View>
    </View>
  );
}
