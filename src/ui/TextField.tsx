import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { limitGraphemes } from './limitGraphemes';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { TYPE_SCALE } from './theme/typography';
import { useThemeColors } from './theme/useThemeColors';

// A line height shifts the text of a single-line input off center on iOS.
const { fontFamily, fontSize } = TYPE_SCALE.body.style;

type TextFieldProps = Omit<TextInputProps, 'maxLength' | 'style' | 'className'> & {
  /** The accessible name. Wrap the input in a `Field` to show a label as well. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Limits the text and shows a counter. The native `maxLength` would split an emoji. */
  maxGraphemeCount?: number;
  icon?: IconName;
  /** Shows a button with this accessible name, which empties the field. */
  clearLabel?: string;
};

export function TextField({
  label,
  value,
  onChangeText,
  maxGraphemeCount,
  icon,
  clearLabel,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 border-[1.5px] bg-surface px-4',
        icon ? 'rounded-[26px]' : 'rounded-option',
        isFocused ? 'border-text-primary' : 'border-border-strong',
      )}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textPrimary}
        maxFontSizeMultiplier={TYPE_SCALE.body.maxFontSizeMultiplier}
        className="min-h-12.25 min-w-0 flex-1 px-0 py-3.5 outline-0"
        style={{ fontFamily, fontSize, color: colors.textPrimary }}
        onChangeText={(text) => {
          onChangeText(limitGraphemes(value, text, maxGraphemeCount ?? Infinity));
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {maxGraphemeCount !== undefined && (
        <Text variant="caption" color="textSecondary">
          {countGraphemes(value)}/{maxGraphemeCount}
        </Text>
      )}
      {clearLabel !== undefined && value !== '' && (
        <Pressable
          role="button"
          label={clearLabel}
          className="-mr-3.5 size-12 items-center justify-center"
          onPress={() => {
            onChangeText('');
          }}
        >
          <Icon name="close-circle" size={22} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
}
