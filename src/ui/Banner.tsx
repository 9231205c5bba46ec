import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { Text } from './Text';

type BannerProps = { icon: IconName; message: string };

/** A full-width confirmation, such as the date on which something was earned or accepted. */
export function Banner({ icon, message }: BannerProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center justify-center gap-2 rounded-option bg-accent-muted px-4 py-2.5">
      <Icon name={icon} size={22} color="accentText" />
      <Text variant="bodyStrong" color="accentText" className="shrink">
        {message}
      </Text>
    </View>
  );
}
