import type { Keyframe } from '../rig/clip';
import { appendReverse } from './appendReverse';
import type { Motion } from './keyframes';

/** Long enough to read as a hold: a short one looks like bouncing, which a stretch must avoid. */
const DEFAULT_HOLD_SEC = 5;

export type Stretch = {
  /** The keys that lead into the stretch, starting at time 0. */
  entry: readonly Keyframe[];
  holdSec?: number;
};

/** Enters a stretch, holds it and leaves it in reverse. */
export function createStretch({
  entry,
  holdSec = DEFAULT_HOLD_SEC,
}: Stretch): Motion & { thumbnailTimeSec: number } {
  const entrySec = Math.max(...entry.map(([timeSec]) => timeSec));
  return { ...appendReverse(entry, 2 * entrySec + holdSec), thumbnailTimeSec: entrySec };
}
