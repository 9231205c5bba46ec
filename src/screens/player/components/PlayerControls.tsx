import { clsx } from 'clsx';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCurrentStep, isRepStep } from '@/domain/player/playerState';
import { usePlayerContext, usePlayerState } from '@/screens/player/PlayerContext';
import { usePlayerLayout } from '@/screens/player/usePlayerLayout';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';

const MAIN_ACTIONS = {
  pause: { icon: 'pause', variant: 'solid' },
  resume: { icon: 'play', variant: 'primary' },
  done: { icon: 'check-bold', variant: 'primary' },
} as const;

export function PlayerControls(): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = usePlayerContext();
  const { isCompact } = usePlayerLayout();
  const isOnAccent = useContext(SurfaceContext) === 'accent';
  const mainAction = usePlayerState((state) => {
    if (state.isPaused) {
      return 'resume';
    }
    return isRepStep(getCurrentStep(state)) ? 'done' : 'pause';
  });
  const { icon, variant } = MAIN_ACTIONS[mainAction];
  const hasFourControls = mainAction === 'done';
  const iconButtonSize = hasFourControls || isCompact ? 56 : 68;

  return (
    <View className={clsx('flex-row items-center', hasFourControls ? 'gap-1.5' : 'gap-2.5')}>
      <IconButton
        icon="skip-previous"
        label={t('actions.back')}
        size={iconButtonSize}
        onPress={() => dispatch({ type: 'back' })}
      />
      {hasFourControls && (
        <IconButton
          icon="pause"
          label={t('player.controls.pause')}
          size={iconButtonSize}
          onPress={() => dispatch({ type: 'pause' })}
        />
      )}
      <Button
        label={t(`player.controls.${mainAction}`)}
        icon={hasFourControls && isCompact ? undefined : icon}
        variant={isOnAccent ? 'ink' : variant}
        size={isCompact ? 'regular' : 'large'}
        className="flex-1"
        onPress={() => dispatch({ type: mainAction })}
      />
      <IconButton
        icon="skip-next"
        label={t('player.controls.skip')}
        size={iconButtonSize}
        onPress={() => dispatch({ type: 'skip' })}
      />
    </View>
  );
}
