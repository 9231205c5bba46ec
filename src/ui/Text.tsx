import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPE_SCALE, type TextVariant } from './theme/typography';
import { useColor, type Color } from './theme/useColor';

type TextProps = NativeTextProps & {
  /** Display variants set their own top margin, so space them with the parent's gap. */
  variant?: TextVariant;
  color?: Color;
  /** Keeps the text on one line, shrinking it to 70% before it is truncated. */
  shrinksToFit?: boolean;
};

const SHRINK_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.7 };

export function Text({
  variant = 'body',
  color = 'primary',
  shrinksToFit = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactElement {
  const typeStyle = TYPE_SCALE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? typeStyle.maxFontSizeMultiplier}
      {...(shrinksToFit && SHRINK_PROPS)}
      {...textProps}
      style={[typeStyle.style, { color: useColor(color) }, style]}
    />
  );
}
