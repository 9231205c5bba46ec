import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type ButtonRowProps = { children: ReactNode };

/** Buttons side by side, stacked when their labels do not fit. Give each one the `grow` class. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
