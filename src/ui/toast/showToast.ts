import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconName } from '@/ui/icons/iconName';

export type ToastContent = {
  icon: IconName;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
};

/** Replaces the visible toast, if there is one. */
export function showToast(content: ToastContent): void {
  Toast.show({ props: { content } });
  AccessibilityInfo.announceForAccessibility(
    [content.message, content.detail].filter(Boolean).join('. '),
  );
}

export function hideToast(): void {
  Toast.hide();
}
