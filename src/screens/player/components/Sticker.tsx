import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons/iconName';
import { Text } from '@/ui/Text';

const APPEARANCES = {
  ink: { className: 'bg-ink', iconColor: 'accent', textColor: 'textOnInverse' },
  accent: { className: 'bg-accent', iconColor: 'onAccent', textColor: 'onAccent' },
} as const;

type StickerProps = {
  icon: IconName;
  label: string;
  appearance: keyof typeof APPEARANCES;
  isCompact: boolean;
};

/** A tilted label over the center of its parent, one word a line. */
export function Sticker({ icon, label, appearance, isCompact }: StickerProps): ReactElement {
  const { className, iconColor, textColor } = APPEARANCES[appearance];
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ pointerEvents: 'none' }}
    >
      <View
        accessible
        aria-label={label}
        className={clsx(
          '-rotate-3 flex-row items-center gap-1.5 rounded-card pt-2 pr-6 pb-3 pl-3.5',
          className,
        )}
      >
        <View className="mt-1">
          <Icon name={icon} size={isCompact ? 44 : 60} color={iconColor} />
        </View>
        <Text
          variant={isCompact ? 'exerciseName' : 'stateTitle'}
          color={textColor}
          allowFontScaling={false}
        >
          {label.replace(' ', '\n')}
        </Text>
      </View>
    </View>
  );
}
