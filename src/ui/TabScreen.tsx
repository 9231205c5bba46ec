import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from './Screen';
import { useTabBarInset } from './TabBar';

type TabScreenProps = Pick<
  ScreenProps,
  'header' | 'isScrollable' | 'scrollRef' | 'gap' | 'children'
>;

/** A screen whose scrolling body ends above the floating tab bar. */
export function TabScreen(props: TabScreenProps): ReactElement {
  return <Screen {...props} bottomInset={useTabBarInset()} />;
}
