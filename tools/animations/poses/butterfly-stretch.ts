import { createStretch } from '../authoring/stretches';
import type { ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const SOLES_TOGETHER: Pose = {
  pelvis: [0, 0.095, 0],
  foot: [0.016, 0.052, 0.4, 0, 0],
  footRoll: 72,
};
const HANDS_ON_FEET: Pose = {
  hand: [0.085, 0.155, 0.33],
  elbowPole: [1, 0, -0.3],
  fingers: [-0.1, -0.55, 0.8],
  palm: [-0.6, -1, -0.5],
  grip: 0.4,
};
const KNEES_UP: Pose = {
  kneeOut: -14,
  pelvisRotation: [-2, 0, 0],
  spine: [5, 0, 0],
  neck: [4, 0, 0],
};
const KNEES_OPEN: Pose = {
  kneeOut: 12,
  pelvisRotation: [7, 0, 0],
  spine: [-3, 0, 0],
  neck: [-4, 0, 0],
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'butterfly-stretch': {
      ...createStretch({
        entry: [
          [0, { ...SOLES_TOGETHER, ...HANDS_ON_FEET, ...KNEES_UP }],
          [1.3, KNEES_OPEN],
        ],
      }),
      mat: { minX: -0.5, maxX: 0.5, minZ: -0.22, maxZ: 0.56 },
      camera: { azimuth: -16, elevation: 18 },
    },
  },
};
