import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { createRuntime } from './application/createRuntime';
import { startLifecycleTasks } from './application/startLifecycleTasks';
import { WriteFailureToast } from './components/WriteFailureToast';
import { RuntimeContext } from './hooks/RuntimeContext';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/services';
import { PressFeedbackContext } from './ui/PressFeedbackContext';
import { ToastHost } from './ui/toast/ToastHost';

type AppContentProps = { services: Services };

/** Reads storage when it mounts, so the error boundary's retry starts from the stored data. */
export function AppContent({ services }: AppContentProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  const playPressFeedback = useCallback(() => services.haptics.playEffect('selection'), [services]);

  useEffect(() => startLifecycleTasks(runtime), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <PressFeedbackContext value={playPressFeedback}>
        <AppNavigator />
        <ToastHost />
        <WriteFailureToast />
      </PressFeedbackContext>
    </RuntimeContext>
  );
}
