import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes the screen. A second call does nothing, so a double tap spares the screen underneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
