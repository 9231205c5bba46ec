import { createRepetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation, Prop } from '../rig/clip';
import { SHOULDER_IN_CHEST } from '../rig/dimensions';
import type { Pose } from '../rig/pose';
import { DEGREE } from '../rig/transforms';

const CHOP_SEC = 2.6;
/** Distance of the wrists from the line through both shoulders. */
const ARM_REACH = 0.425;

const BY_RIGHT_KNEE: Pose = {
  pelvis: [-0.02, 0.59, -0.1],
  pelvisRotation: [34, -16, 0],
  spine: [4, -30, 0],
  neck: [-4, 0, 0],
  foot: [0.23, 0, 0.118, 16, 0],
};
const FACING_FRONT: Pose = {
  pelvis: [0, 0.71, -0.02],
  pelvisRotation: [13, 4, 0],
  foot: [0.23, 0, 0.118, 16, 0],
};
/** The right foot pivots on its ball, so that the knee turns with the hips. */
const OVER_LEFT_SHOULDER: Pose = {
  pelvis: [0.05, 0.762, 0.035],
  pelvisRotation: [0, 26, 0],
  spine: [-3, 26, 0],
  neck: [-12, 0, 0],
  footRight: [0.23, 0, 0.118, -26, 30],
};

type Grasp = { wristX: number; grip: number; prop?: Prop };

/** Holds both arms long, `elevationDeg` above the chest's forward direction. */
function createArms({ wristX }: Grasp, elevationDeg: number): Pose {
  const [, shoulderY, shoulderZ] = SHOULDER_IN_CHEST;
  const y = Math.sin(elevationDeg * DEGREE);
  const z = Math.cos(elevationDeg * DEGREE);
  return {
    chestHand: [wristX, shoulderY + ARM_REACH * y, shoulderZ + ARM_REACH * z],
    chestFingers: [0, y, z],
    propRotation: [-elevationDeg, 0, 90],
  };
}

function createChop(grasp: Grasp): Clip {
  return {
    ...createRepetition({
      constant: { chestElbowPole: [0.8, -1, -0.2], chestPalm: [-1, 0, 0], grip: grasp.grip },
      start: { ...BY_RIGHT_KNEE, ...createArms(grasp, -19) },
      middle: { ...FACING_FRONT, ...createArms(grasp, -2) },
      end: { ...OVER_LEFT_SHOULDER, ...createArms(grasp, 38) },
      durationSec: CHOP_SEC,
    }),
    prop: grasp.prop,
    thumbnailTimeSec: CHOP_SEC / 2,
    camera: { azimuth: 6, elevation: 10 },
  };
}

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'wood-chop': createChop({ wristX: 0.022, grip: 0.05 }),
    'wood-chop-medicine-ball': createChop({
      wristX: 0.122,
      grip: 0.15,
      prop: { type: 'medicineBall', space: 'chest' },
    }),
    'wood-chop-dumbbells': createChop({
      wristX: 0.034,
      grip: 0.85,
      prop: { type: 'dumbbell', space: 'chest' },
    }),
  },
};
