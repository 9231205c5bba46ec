import { HANDS_ON_HIPS, STANDING } from '../authoring/basePoses';
import { mirrorHalfLoop } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const OPEN_SEC = 1.35;

const PLANTED_FOOT: Foot = [0.095, 0, 0.118, 8, 0];
const LIFTED_FOOT: Foot = [0.095, 0.02, 0.118, 8, 8];
const ON_RIGHT_LEG: Pose = { pelvis: [-0.06, 0.776, 0.035] };

const KNEE_IN_FRONT: Foot = [0.03, 0.29, 0.38, 2, 25];
const KNEE_DIAGONAL: Foot = [0.23, 0.32, 0.33, 36, 25];
const KNEE_TO_SIDE: Foot = [0.36, 0.29, 0.15, 70, 25];

const OPEN_THE_GATE: Clip = {
  ...mirrorHalfLoop({
    durationSec: 2.2,
    keyframes: [
      [0, { ...STANDING, ...HANDS_ON_HIPS, foot: PLANTED_FOOT }],
      [0.12, { footLeft: PLANTED_FOOT }],
      [0.22, { footLeft: LIFTED_FOOT }],
      [0.35, ON_RIGHT_LEG],
      [0.7, { footLeft: KNEE_IN_FRONT, pelvisRotation: [-3, 0, 2], spine: [3, 0, -1] }],
      [1.02, { footLeft: KNEE_DIAGONAL }],
      [OPEN_SEC, { footLeft: KNEE_TO_SIDE, pelvisRotation: [0, 8, 5], spine: [0, -8, -3] }],
      [1.8, ON_RIGHT_LEG],
      [1.92, { footLeft: LIFTED_FOOT }],
      [2.04, { footLeft: PLANTED_FOOT }],
    ],
  }),
  thumbnailTimeSec: OPEN_SEC,
  camera: { azimuth: -12, elevation: 12 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: { 'hip-opener': OPEN_THE_GATE },
};
