import { STANDING } from '../authoring/basePoses';
import { createStep, mirrorHalfLoop } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const STAR_SEC = 0.7;

const FOOT_IN: Foot = [0.09, 0, 0.118, 8, 0];
const FOOT_OUT: Foot = [0.46, 0, 0.118, 18, 0];

const ARMS_DOWN: Pose = { arm: [4, 11, 0, 10], palmRoll: -20, grip: 0.25, shrug: 0 };
const ARMS_UP: Pose = { arm: [-8, 142, 0, 8], palmRoll: -80, grip: 0, shrug: 0.6 };

const STAR_STEPS: Clip = {
  ...mirrorHalfLoop({
    durationSec: 2 * STAR_SEC,
    keyframes: [
      [0, { ...STANDING, ...ARMS_DOWN, pelvis: [0, 0.775, 0.035], foot: FOOT_IN }],
      ...createStep({ side: 'Left', from: FOOT_IN, to: FOOT_OUT, startSec: 0.06, endSec: 0.62 }),
      [0.2, { pelvis: [-0.015, 0.768, 0.035] }],
      [STAR_SEC, { ...ARMS_UP, pelvis: [0.15, 0.738, 0.03] }],
      ...createStep({ side: 'Left', from: FOOT_OUT, to: FOOT_IN, startSec: 0.78, endSec: 1.34 }),
      [1.2, { pelvis: [-0.015, 0.768, 0.035] }],
    ],
  }),
  thumbnailTimeSec: STAR_SEC,
  camera: { azimuth: 0, elevation: 12 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: { 'star-steps': STAR_STEPS },
};
