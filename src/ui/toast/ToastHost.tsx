import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { useTabBarInset } from '@/ui/TabBar';
import { Text } from '@/ui/Text';

import { hideToast, type ToastContent } from './showToast';

const VISIBLE_DURATION_MS = 4000;
/** The gap over the tab bar, which also clears a footer with one row of buttons. */
const BOTTOM_GAP = 18;

/** A toast does not scroll, so larger text would cover a small screen. */
const MAX_FONT_SCALE = 1.4;

type ToastCardProps = ToastConfigParams<{ content?: ToastContent }>;

const TOAST_CONFIG = { message: (params: ToastCardProps) => <ToastCard {...params} /> };

/** Render it once, after the navigator. */
export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={useTabBarInset() + BOTTOM_GAP}
      visibilityTime={VISIBLE_DURATION_MS}
      animationConfig={{ type: 'timing', duration: useReducedMotion() ? 0 : 240 }}
    />
  );
}

function ToastCard({ isVisible, props: { content } }: ToastCardProps): ReactElement | null {
  if (!content) {
    return null;
  }
  const { icon, message, detail, action } = content;

  // The library keeps a hidden toast mounted, off screen.
  return (
    <View
      aria-hidden={!isVisible}
      className="mx-4 min-h-14 flex-row items-center gap-2.5 self-stretch rounded-panel bg-toast py-1 pr-1.5 pl-4 shadow-floating"
    >
      <Icon name={icon} size={22} color="accent" />
      <View className="flex-1 py-1.5 pr-1">
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="bodyStrong" color="textOnInverse">
          {message}
        </Text>
        {detail !== undefined && (
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="small"
            color="textOnInverseSecondary"
          >
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Pressable
          role="button"
          label={action.label}
          disabled={!isVisible}
          feedback="fade"
          className="min-h-12 max-w-2/5 justify-center px-3.5"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="bodyStrong" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
