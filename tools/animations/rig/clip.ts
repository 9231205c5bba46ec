import type { Vector3 } from 'three';

import type { Pose, SampledPose } from './pose';
import type { Skeleton } from './skeleton';

export const FRAME_RATE = 30;

export type Athlete = 'curls' | 'puffs' | 'bun';

export type Keyframe = readonly [timeSec: number, pose: Pose];

/** Both times need a `pelvis` key. The rig adds the ballistic arc between them. */
export type Flight = readonly [takeOffSec: number, landingSec: number];

export type PathGetter = (skeleton: Skeleton) => Vector3[];

export type Prop =
  | { type: 'dumbbellPair' }
  /** One weight at the hands. `propRotation` and `propOffset` are relative to `space`. */
  | { type: 'dumbbell' | 'kettlebell' | 'medicineBall'; space: 'chest' | 'world' }
  | { type: 'band'; getPath: PathGetter }
  /** A jump rope that turns with `ropeAngle`, or that is held along `getPath`. */
  | { type: 'jumpRope'; getPath?: PathGetter }
  | { type: 'bar'; height: number; z: number };

export type Mat = { minX: number; maxX: number; minZ: number; maxZ: number };

export type CheckName =
  | 'reachMm'
  | 'floorPenetrationMm'
  | 'slideMm'
  | 'limbOverlapMm'
  | 'propOverlapMm'
  | 'balanceMm'
  | 'dorsiflexionDeg'
  | 'wristBendDeg';

export type Clip = {
  durationSec: number;
  thumbnailTimeSec: number;
  /** Azimuth 0 is the front and -90 is the athlete's right. */
  camera: { azimuth: number; elevation: number };
  /** The first key is at time 0 and the last one is before durationSec, where the loop closes. */
  keyframes: readonly Keyframe[];
  flights?: readonly Flight[];
  prop?: Prop;
  mat?: Mat;
  /** Returns channels that are computed instead of interpolated. */
  resolvePose?: (pose: SampledPose, timeSec: number) => Pose;
  /** Replaces default limits. State the reason in a comment. */
  checkLimits?: Partial<Record<CheckName, number>>;
};

/** The `ANIMATION` export of a pose file. `clips` is keyed by clip ID. */
export type ExerciseAnimation = { athlete: Athlete; clips: Record<string, Clip> };

export type LoadedClip = Clip & { id: string; exerciseId: string; athlete: Athlete };

export function getFrameTimes(clip: Clip): number[] {
  const frameCount = Math.round(clip.durationSec * FRAME_RATE);
  return Array.from({ length: frameCount }, (_, index) => (index * clip.durationSec) / frameCount);
}
