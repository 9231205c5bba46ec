/** One number's keys over a loop, sorted by time. */
export type Track = { keys: readonly TrackKey[]; durationSec: number };
export type TrackKey = { timeSec: number; value: number };

/** Returns a replacement for the tangent at a key, or undefined to keep the monotone one. */
export type TangentOverride = (
  timeSec: number,
  slopes: { before: number; after: number },
  isSegmentStart: boolean,
) => number | undefined;

/** Indices outside the track continue into the previous and the next loop. */
function getKey({ keys, durationSec }: Track, index: number): TrackKey {
  const loopIndex = Math.floor(index / keys.length);
  const key = keys[index - loopIndex * keys.length];
  if (!key) throw new RangeError('track.keys is empty');
  return { timeSec: key.timeSec + loopIndex * durationSec, value: key.value };
}

function getSlope(track: Track, index: number): number {
  const start = getKey(track, index);
  const end = getKey(track, index + 1);
  return (end.value - start.value) / (end.timeSec - start.timeSec);
}

/**
 * Evaluates a periodic monotone cubic. Tangents are harmonic means and zero at extremes, so equal
 * keys stay exactly constant, turnarounds ease and the loop closes.
 */
export function interpolateTrack(
  track: Track,
  timeSec: number,
  overrideTangent?: TangentOverride,
): number {
  const getTangent = (keyIndex: number, isSegmentStart: boolean): number => {
    const before = getSlope(track, keyIndex - 1);
    const after = getSlope(track, keyIndex);
    const monotone = before * after <= 0 ? 0 : (2 * before * after) / (before + after);
    const keyTimeSec = getKey(track, keyIndex).timeSec;
    return overrideTangent?.(keyTimeSec, { before, after }, isSegmentStart) ?? monotone;
  };

  const index = track.keys.filter((key) => key.timeSec <= timeSec).length - 1;
  const start = getKey(track, index);
  const end = getKey(track, index + 1);
  const spanSec = end.timeSec - start.timeSec;
  const progress = (timeSec - start.timeSec) / spanSec;
  const eased = progress * progress * (3 - 2 * progress);
  const tangentMix =
    (1 - progress) * getTangent(index, true) - progress * getTangent(index + 1, false);
  return (
    start.value +
    (end.value - start.value) * eased +
    spanSec * progress * (1 - progress) * tangentMix
  );
}
