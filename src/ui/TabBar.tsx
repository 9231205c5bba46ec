import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

const TAB_BAR_HEIGHT = 66;

/** The distance from the bottom of the window to the top of the tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT;
}

type TabBarProps = {
  items: readonly { label: string; icon: IconName }[];
  activeIndex: number;
  onSelect: (index: number) => void;
};

/** Floats over the bottom of its parent. */
export function TabBar({ items, activeIndex, onSelect }: TabBarProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View className="absolute inset-x-0 bottom-0 px-3" style={{ paddingBottom: bottomInset }}>
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ top: TAB_BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        className="flex-row rounded-full bg-surface-inverse p-1.5 shadow-floating"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        {items.map(({ label, icon }, index) => {
          const isActive = index === activeIndex;
          const color = isActive ? 'accent' : 'textOnInverseSecondary';
          return (
            <Pressable
              key={label}
              role="tab"
              label={label}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              className={clsx(
                'flex-1 items-center justify-center rounded-full',
                isActive && 'bg-surface-inverse-raised',
              )}
              onPress={() => {
                onSelect(index);
              }}
            >
              <Icon name={icon} color={color} />
              <Text
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
