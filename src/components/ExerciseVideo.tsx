import { Image } from 'expo-image';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { getExerciseMedia } from './getExerciseMedia';

type ExerciseVideoProps = {
  animationAsset: string;
  /** 0 pauses the video. */
  playbackRate: number;
};

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // The iOS default stops the user's music, even for a muted video.
  player.audioMixingMode = 'mixWithOthers';
  // Player holds the wake lock; a looping picture elsewhere must not keep the display on.
  player.keepScreenOnWhilePlaying = false;
}

function applyPlaybackRate(player: VideoPlayer, playbackRate: number): void {
  if (playbackRate === 0) {
    player.pause();
  } else {
    player.playbackRate = playbackRate;
    player.play();
  }
}

/** One clip, filling its parent. The poster is the first frame, so the handover is invisible. */
export function ExerciseVideo({ animationAsset, playbackRate }: ExerciseVideoProps): ReactElement {
  const { appState } = useServices();
  const { clip, poster } = getExerciseMedia(animationAsset);
  const player = useVideoPlayer(clip, configurePlayer);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);

  useEffect(() => {
    applyPlaybackRate(player, playbackRate);
    // The system pauses a video in the background and does not resume it.
    return appState.subscribe((isForeground) => {
      if (isForeground) {
        applyPlaybackRate(player, playbackRate);
      }
    });
  }, [appState, player, playbackRate]);

  return (
    <>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        playsInline
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {!hasFirstFrame && (
        <Image
          testID="poster"
          source={poster}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
