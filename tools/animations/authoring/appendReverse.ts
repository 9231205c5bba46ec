import type { Keyframe } from '../rig/clip';
import type { Motion } from './keyframes';

/**
 * Plays `keyframes`, which must end before half of `durationSec`, and then plays them backwards.
 * Both directions share rendered frames.
 */
export function appendReverse(keyframes: readonly Keyframe[], durationSec: number): Motion {
  const reversed = keyframes
    .filter(([timeSec]) => timeSec > 0)
    .map(([timeSec, pose]): Keyframe => [durationSec - timeSec, pose]);
  return { durationSec, keyframes: [...keyframes, ...reversed] };
}
