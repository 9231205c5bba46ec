import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android's back action while the screen is focused and `onBack` is defined. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack?.();
        return onBack !== undefined;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
