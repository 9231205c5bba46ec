import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { usePlayerContext } from '@/screens/player/PlayerContext';
import { useMirror } from '@/screens/player/useMirror';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';

/** The notice takes space from the animation, and the athlete cannot tap it away mid-set. */
const NOTICE_DURATION_MS = 20_000;

type CameraNoticeProps = { reason: 'denied' | 'failed' };

export function CameraNotice({ reason }: CameraNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { camera, clock } = useServices();
  const { dispatch } = usePlayerContext();
  const { toggleMirror } = useMirror();
  const { isNarrow } = usePlayerLayout();
  const message = t(`player.mirror.${reason}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    return clock.schedule(
      () => dispatch({ type: 'set-mirror', status: 'off' }),
      NOTICE_DURATION_MS,
    );
  }, [clock, dispatch, message]);

  return (
    <SurfaceContext value="surface">
      <View className="flex-row items-center gap-2.5 rounded-panel border-2 border-text-primary bg-surface py-1 pr-1 pl-3.5">
        {!isNarrow && <Icon name="camera-off" />}
        <Text variant="bodyCompactStrong" maxFontSizeMultiplier={1.3} className="flex-1">
          {message}
        </Text>
        <Button
          label={t(reason === 'denied' ? 'player.mirror.settings' : 'actions.tryAgain')}
          variant="tonal"
          size="compact"
          maxFontSizeMultiplier={1.3}
          onPress={reason === 'denied' ? camera.openSystemSettings : toggleMirror}
        />
      </View>
    </SurfaceContext>
  );
}
