import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import countdownSound from '@/assets/sounds/countdown.wav';
import finishSound from '@/assets/sounds/finish.wav';
import restSound from '@/assets/sounds/rest.wav';
import startSound from '@/assets/sounds/start.wav';
import switchSidesSound from '@/assets/sounds/switch-sides.wav';
import type { AudioService, SoundCue } from '@/services/services';

function createCuePlayer(assetId: number): AudioPlayer {
  // By default, the end of a cue deactivates the iOS audio session under the exercise video.
  return createAudioPlayer(assetId, { keepAudioSessionActive: true });
}

async function loadCuePlayers(): Promise<Record<SoundCue, AudioPlayer>> {
  // The mode precedes every player, so that none of them can stop the user's music.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
  return {
    countdown: createCuePlayer(countdownSound),
    start: createCuePlayer(startSound),
    'switch-sides': createCuePlayer(switchSidesSound),
    rest: createCuePlayer(restSound),
    finish: createCuePlayer(finishSound),
  };
}

/** Call it at launch: it sets the audio mode before any video exists, and preloads the cues. */
export function createExpoAudio(): AudioService {
  const cuePlayers = loadCuePlayers();

  async function playFromStart(cue: SoundCue): Promise<void> {
    const player = (await cuePlayers)[cue];
    // A player stays at the end of its clip, where `play` does nothing.
    await player.seekTo(0);
    player.play();
  }

  return {
    playCue: (cue) => {
      // iOS refuses to activate the audio session during a call; the cue is then dropped.
      playFromStart(cue).catch(() => undefined);
    },
  };
}
