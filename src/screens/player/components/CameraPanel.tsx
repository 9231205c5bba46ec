import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { usePlayerContext, usePlayerState } from '@/screens/player/PlayerContext';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { Tag } from '@/ui/Tag';

export function CameraPanel(): ReactElement {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const { isCompact } = usePlayerLayout();
  const { dispatch } = usePlayerContext();
  const isForeground = usePlayerState((state) => state.backgroundSinceMs === undefined);
  const handleError = useCallback(() => {
    dispatch({ type: 'set-mirror', status: 'failed' });
  }, [dispatch]);

  return (
    <View
      className="overflow-hidden rounded-hero bg-surface-inverse-raised"
      style={{ flex: isCompact ? 1 : 1.3 }}
    >
      {/* Unmounting is the only way to release the camera on both platforms. */}
      {isForeground && (
        <View
          accessible
          role="img"
          aria-label={t('player.mirror.preview')}
          className="absolute inset-0"
        >
          <Preview onError={handleError} />
        </View>
      )}
      <View className="p-2.5">
        <Tag
          label={t('player.mirror.privacy')}
          icon="shield-check"
          fill="ink"
          maxFontSizeMultiplier={1.3}
          color="textOnInverse"
          className="self-start"
        />
      </View>
    </View>
  );
}
