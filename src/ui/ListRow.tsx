import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { Color } from './theme/useColor';

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 py-2.5';

/** A screen reader's equivalent of a gesture on the row, such as a long press. */
export type RowAction = { label: string; onActivate: () => void };

type ListRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: Color;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  action?: RowAction;
  /** Replaces "title, subtitle" for screen readers when the row has `onPress`. */
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  action,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="secondary" />)}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      label={accessibilityLabel}
      onPress={onPress}
      accessibilityActions={action && [{ name: 'rowAction', label: action.label }]}
      onAccessibilityAction={action?.onActivate}
      feedback="fade"
      className={ROW_CLASSES}
    >
      {content}
    </Pressable>
  );
}
