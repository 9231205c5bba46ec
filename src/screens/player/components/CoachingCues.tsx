import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getCoachingCueIndex } from '@/domain/player/stepTiming';
import { usePlayerState } from '@/screens/player/PlayerContext';
import { Text } from '@/ui/Text';

type CoachingCuesProps = { cues: string[]; width: number; isCompact: boolean };

/** Shows one cue at a time. All of them overlap in the layout, so the height never changes. */
export function CoachingCues({ cues, width, isCompact }: CoachingCuesProps): ReactElement {
  const visibleIndex = usePlayerState((state) => getCoachingCueIndex(state, cues.length));

  return (
    <View accessible aria-label={cues.join('. ')} className="flex-row">
      {cues.map((cue, index) => (
        <Animated.View
          key={cue}
          aria-hidden={index !== visibleIndex}
          style={{
            width,
            marginRight: -width,
            opacity: index === visibleIndex ? 1 : 0,
            transitionProperty: 'opacity',
            transitionDuration: 200,
          }}
        >
          <Text variant={isCompact ? 'lead' : 'cue'} maxFontSizeMultiplier={1.3}>
            {cue}
          </Text>
        </Animated.View>
      ))}
    </View>
  );
}
