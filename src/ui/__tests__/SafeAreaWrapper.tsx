import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export function SafeAreaWrapper({ children }: PropsWithChildren) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}
