import type { MirrorStatus } from '@/domain/player/playerState';
import { useServices } from '@/hooks/useServices';
import { usePlayerContext, usePlayerState } from './PlayerContext';

type Mirror = { status: MirrorStatus; toggleMirror: () => void };

export function useMirror(): Mirror {
  const { camera } = useServices();
  const { store, dispatch } = usePlayerContext();

  function setStatus(status: MirrorStatus): void {
    dispatch({ type: 'set-mirror', status });
  }

  function toggleMirror(): void {
    const { mirrorStatus } = store.getState();
    if (mirrorStatus === 'on') {
      setStatus('off');
    } else if (mirrorStatus !== 'requesting') {
      // Every attempt asks again, because the permission can change in the system settings.
      setStatus('requesting');
      camera.requestPermission().then(
        (isGranted) => setStatus(isGranted ? 'on' : 'denied'),
        () => setStatus('failed'),
      );
    }
  }

  return { status: usePlayerState((state) => state.mirrorStatus), toggleMirror };
}
