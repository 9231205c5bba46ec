import { AppState } from 'react-native';
import type { AppStateService } from '@/services/services';

export const systemAppState: AppStateService = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (status) => {
      listener(status === 'active');
    });
    return () => {
      subscription.remove();
    };
  },
};
