import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

function createFakePlayer(source: unknown) {
  return {
    source,
    isPlaying: false,
    play() {
      this.isPlaying = true;
    },
    pause() {
      this.isPlaying = false;
    },
  };
}

type FakePlayer = ReturnType<typeof createFakePlayer>;

export function useVideoPlayer(source: unknown, setUp?: (player: FakePlayer) => void) {
  const player = useMemo(() => createFakePlayer(source), [source]);
  setUp?.(player);
  return player;
}

/** Tests find it by its test ID and read `props.player`. */
export const VideoView = jest.fn((props: ViewProps) => <View testID="video" {...props} />);
