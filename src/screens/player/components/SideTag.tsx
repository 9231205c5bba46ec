import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlayerStep } from '@/domain/player/playerState';
import { isSwitchingSides } from '@/domain/player/stepTiming';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { useSideLabel } from '@/screens/player/useSideLabel';
import { Text } from '@/ui/Text';

type SideTagProps = { step: PlayerStep; isSmall: boolean };

export function SideTag({ step, isSmall }: SideTagProps): ReactElement | null {
  const label = useSideLabel(step);
  const hasSticker = usePlayerState((state) => state.isPaused || isSwitchingSides(state));
  if (label === undefined || hasSticker) {
    return null;
  }
  return (
    <View
      className={clsx(
        'mt-auto self-start rounded-option bg-ink px-3',
        isSmall ? 'py-1' : 'pt-1.5 pb-2',
      )}
    >
      <Text
        variant={isSmall ? 'captionStrong' : 'numeral'}
        color="textOnInverse"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}
