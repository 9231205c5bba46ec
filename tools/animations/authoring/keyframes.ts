import type { Clip, Flight, Keyframe } from '../rig/clip';
import { completeFirstPose, getChannelEntries } from '../rig/pose';
import type { ChannelValue, Foot, Pose, Side } from '../rig/pose';

export type Motion = Pick<Clip, 'durationSec' | 'keyframes' | 'flights'>;

const REPETITION_DURATION_SEC = 2.8;
/** Key times of a repetition's first half, as fractions of its duration. */
const REPETITION_PHASES = { startHold: 0.075, middle: 0.255, end: 0.465 };
/** A foot rises straight up by this much before it travels, so that it cannot slide. */
const STEP_CLEARANCE = 0.018;
const STEP_CLEARANCE_PHASE = 0.15;

const MIRROR_SIGNS: Record<string, readonly number[]> = {
  pelvis: [-1, 1, 1],
  pelvisRotation: [1, -1, -1],
  spine: [1, -1, -1],
  neck: [1, -1, -1],
  propOffset: [-1, 1, 1],
  propRotation: [1, -1, -1],
  propSide: [-1],
};

export type Repetition = {
  /** Channels that do not change. */
  constant?: Pose;
  start: Pose;
  middle?: Pose;
  end: Pose;
  durationSec?: number;
};

/** Moves from start to end and back. The halves are symmetric, so they share rendered frames. */
export function createRepetition(repetition: Repetition): Motion {
  const { constant, start, middle = {}, end, durationSec = REPETITION_DURATION_SEC } = repetition;
  const firstHalf: Keyframe[] = [
    [REPETITION_PHASES.startHold * durationSec, start],
    [REPETITION_PHASES.middle * durationSec, middle],
    [REPETITION_PHASES.end * durationSec, end],
  ];
  const secondHalf = firstHalf.map(([timeSec, pose]): Keyframe => [durationSec - timeSec, pose]);
  return { durationSec, keyframes: [[0, { ...constant, ...start }], ...firstHalf, ...secondHalf] };
}

/** Swaps left and right. */
export function mirrorPose(pose: Pose): Pose {
  const mirrored: Record<string, ChannelValue> = {};
  for (const [name, value] of getChannelEntries(pose)) {
    const mirroredName = name.replace(/Left|Right/, (side) => (side === 'Left' ? 'Right' : 'Left'));
    const applySign = (component: number, index = 0): number =>
      component * (MIRROR_SIGNS[name]?.[index] ?? 1);
    mirrored[mirroredName] = typeof value === 'number' ? applySign(value) : value.map(applySign);
  }
  return mirrored;
}

function completeKeyframes({ keyframes }: Motion): Keyframe[] {
  return keyframes.map(([timeSec, pose], index) => [
    timeSec,
    index === 0 ? completeFirstPose(pose) : pose,
  ]);
}

/** Plays the motions one after another in a single loop. */
export function joinMotions(...motions: Motion[]): Motion {
  const keyframes: Keyframe[] = [];
  const flights: Flight[] = [];
  let startSec = 0;
  for (const motion of motions) {
    for (const [timeSec, pose] of completeKeyframes(motion)) {
      keyframes.push([startSec + timeSec, pose]);
    }
    for (const [takeOffSec, landingSec] of motion.flights ?? []) {
      flights.push([startSec + takeOffSec, startSec + landingSec]);
    }
    startSec += motion.durationSec;
  }
  return { durationSec: startSec, keyframes, flights: flights.length > 0 ? flights : undefined };
}

/** Plays `half`, then the same motion on the other side. */
export function mirrorHalfLoop(half: Motion): Motion {
  const keyframes = half.keyframes.map(([timeSec, pose]): Keyframe => [timeSec, mirrorPose(pose)]);
  return joinMotions(half, { ...half, keyframes });
}

export type Step = {
  side: Side;
  from: Foot;
  to: Foot;
  startSec: number;
  endSec: number;
  /** Lift at the middle of the step. */
  height?: number;
};

/** Returns the keys of one foot's step: up, across and down, with no travel on the floor. */
export function createStep({ side, from, to, startSec, endSec, height = 0.05 }: Step): Keyframe[] {
  const createKey = (phase: number, progress: number, lift: number): Keyframe => {
    const mix = (index: 0 | 1 | 2 | 3 | 4): number =>
      from[index] * (1 - progress) + to[index] * progress;
    const foot: Foot = [mix(0), mix(1) + lift, mix(2), mix(3), mix(4)];
    return [startSec + phase * (endSec - startSec), { [`foot${side}`]: foot }];
  };
  return [
    createKey(0, 0, 0),
    createKey(STEP_CLEARANCE_PHASE, 0, STEP_CLEARANCE),
    createKey(0.5, 0.5, height),
    createKey(1 - STEP_CLEARANCE_PHASE, 1, STEP_CLEARANCE),
    createKey(1, 1, 0),
  ];
}
