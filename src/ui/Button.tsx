import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import type { IconName } from './icons/iconName';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useColor, type Color } from './theme/useColor';

type ButtonVariant =
  'primary' | 'solid' | 'ink' | 'tonal' | 'outline' | 'destructive' | 'destructiveTonal';
type ButtonColors = { fill?: Color; content: Color };

const VARIANTS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { fill: 'accent', content: 'onAccent' },
  solid: { fill: 'selected', content: 'onSelected' },
  ink: { fill: 'ink', content: 'textOnInverse' },
  tonal: { fill: 'control', content: 'primary' },
  outline: { content: 'primary' },
  destructive: { fill: 'danger', content: 'onDanger' },
  destructiveTonal: { fill: 'dangerMuted', content: 'danger' },
  disabled: { fill: 'track', content: 'textSecondary' },
};

const SIZES = {
  compact: { className: 'min-h-12 gap-1.5 px-3.5', textVariant: 'smallStrong', iconSize: 22 },
  regular: { className: 'min-h-14 gap-2 px-4.5', textVariant: 'button', iconSize: 22 },
  large: { className: 'min-h-17 gap-2 px-3', textVariant: 'buttonLarge', iconSize: 30 },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** `ink` is the solid button of an accent surface, dark in both themes. */
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Limits the label's growth, for a button in a panel of fixed width. */
  maxFontSizeMultiplier?: number;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  className,
}: ButtonProps): ReactElement {
  const appearance = isDisabled ? 'disabled' : variant;
  const { fill, content } = VARIANTS[appearance];
  const color = useColor(fill ?? content);

  return (
    <Pressable
      role="button"
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      feedback={appearance === 'primary' ? 'sink' : 'scale'}
      className={clsx(
        'flex-row items-center justify-center rounded-full py-1.5',
        SIZES[size].className,
        appearance === 'primary' && 'shadow-accent',
        className,
      )}
      style={fill ? { backgroundColor: color } : { borderColor: color, borderWidth: 2 }}
    >
      {icon && <Icon name={icon} size={SIZES[size].iconSize} color={content} />}
      <Text
        variant={SIZES[size].textVariant}
        color={content}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
