import type { Clip, Flight } from './clip';
import { interpolateTrack, type TangentOverride } from './interpolate';
import {
  completeFirstPose,
  DEFAULT_POSE,
  expandSides,
  getChannelEntries,
  SIDES,
  type ChannelValue,
  type Foot,
  type Pose,
  type SampledPose,
} from './pose';

const GRAVITY = 9.81;
const TIME_TOLERANCE_SEC = 1e-6;
const Y_INDEX = 1;
const WEIGHTED_TARGETS = ['leg', 'chestHand', 'hand'] as const;

type ChannelKey = { timeSec: number; value: ChannelValue };

export function isSameTime(firstSec: number, secondSec: number): boolean {
  return Math.abs(firstSec - secondSec) < TIME_TOLERANCE_SEC;
}

/** Groups the keys by channel. Of two keys for one channel at one time, the later entry wins. */
function collectChannelKeys(clip: Clip): Map<string, ChannelKey[]> {
  const channels = new Map<string, ChannelKey[]>();
  clip.keyframes.forEach(([timeSec, pose], index) => {
    const expanded = index === 0 ? completeFirstPose(pose) : expandSides(pose);
    for (const [name, value] of getChannelEntries(expanded)) {
      const others = (channels.get(name) ?? []).filter((key) => !isSameTime(key.timeSec, timeSec));
      channels.set(name, [...others, { timeSec, value }]);
    }
  });
  for (const keys of channels.values()) keys.sort((a, b) => a.timeSec - b.timeSec);
  return channels;
}

/** Matches the pelvis velocity on the ground side of each flight to the ballistic velocity. */
function createFlightTangents(flights: readonly Flight[], isVertical: boolean): TangentOverride {
  return (timeSec, slopes, isSegmentStart) => {
    for (const [takeOffSec, landingSec] of flights) {
      const speed = isVertical ? (GRAVITY * (landingSec - takeOffSec)) / 2 : 0;
      if (isSameTime(timeSec, takeOffSec)) return slopes.after + (isSegmentStart ? 0 : speed);
      if (isSameTime(timeSec, landingSec)) return slopes.before - (isSegmentStart ? speed : 0);
    }
    return undefined;
  };
}

function sampleChannel(
  clip: Clip,
  name: string,
  keys: ChannelKey[],
  timeSec: number,
): ChannelValue {
  const sampleComponent = (index: number): number => {
    const componentKeys = keys.map((key) => ({
      timeSec: key.timeSec,
      value: typeof key.value === 'number' ? key.value : (key.value[index] ?? 0),
    }));
    const flights = name === 'pelvis' ? (clip.flights ?? []) : [];
    const track = { keys: componentKeys, durationSec: clip.durationSec };
    return interpolateTrack(track, timeSec, createFlightTangents(flights, index === Y_INDEX));
  };
  const firstValue = keys[0]?.value ?? 0;
  if (typeof firstValue === 'number') return sampleComponent(0);
  return firstValue.map((_, index) => sampleComponent(index));
}

function getFlightOffsets(clip: Clip, pose: SampledPose, timeSec: number): Pose {
  const flight = clip.flights?.find(([startSec, endSec]) => timeSec > startSec && timeSec < endSec);
  if (!flight) return {};
  const height = (GRAVITY / 2) * (timeSec - flight[0]) * (flight[1] - timeSec);
  const liftFoot = ([x, y, ...rest]: Foot): Foot => [x, y + height, ...rest];
  const [x, y, z] = pose.pelvis;
  return {
    pelvis: [x, y + height, z],
    footLeft: liftFoot(pose.footLeft),
    footRight: liftFoot(pose.footRight),
  };
}

/** A limb target that is set without its weight applies fully. */
function applyPose(explicit: Pose): SampledPose {
  const pose = { ...DEFAULT_POSE, ...explicit };
  for (const side of SIDES) {
    for (const target of WEIGHTED_TARGETS) {
      const weightName = `${target}Weight${side}` as const;
      if (explicit[`${target}${side}`]) pose[weightName] = explicit[weightName] ?? 1;
    }
  }
  return pose;
}

export function samplePose(clip: Clip, timeSec: number): SampledPose {
  const keyed: Record<string, ChannelValue> = {};
  for (const [name, keys] of collectChannelKeys(clip)) {
    keyed[name] = sampleChannel(clip, name, keys, timeSec);
  }
  const airborne = { ...keyed, ...getFlightOffsets(clip, applyPose(keyed), timeSec) };
  const resolved = clip.resolvePose?.(applyPose(airborne), timeSec) ?? {};
  return applyPose({ ...airborne, ...expandSides(resolved) });
}
