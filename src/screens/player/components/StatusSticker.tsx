import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSwitchingSides } from '@/domain/player/stepTiming';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { Sticker } from './Sticker';

export function StatusSticker(): ReactElement | null {
  const { t } = useTranslation();
  const { isCompact } = usePlayerLayout();
  const isPaused = usePlayerState((state) => state.isPaused);
  const isSwitching = usePlayerState(isSwitchingSides);

  if (isPaused) {
    return (
      <Sticker icon="pause" label={t('player.paused')} appearance="ink" isCompact={isCompact} />
    );
  }
  if (isSwitching) {
    return (
      <Sticker
        icon="swap-horizontal"
        label={t('player.sides.switch')}
        appearance="accent"
        isCompact={isCompact}
      />
    );
  }
  return null;
}
