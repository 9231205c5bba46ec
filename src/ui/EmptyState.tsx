import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type EmptyStateProps = {
  art: ReactNode;
  title: string;
  body: string;
  action?: ReactNode;
  className?: string;
};

export function EmptyState({ art, title, body, action, className }: EmptyStateProps): ReactElement {
  return (
    <View className={clsx('items-center gap-5', className)}>
      {art}
      <View className="items-center gap-3">
        <Text role="heading" variant="sheetTitle" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="max-w-70 text-center">
          {body}
        </Text>
      </View>
      {action}
    </View>
  );
}
