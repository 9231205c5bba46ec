import { HANDS_ON_HIPS, STANDING } from '../authoring/basePoses';
import { createStep } from '../authoring/keyframes';
import { createStretch } from '../authoring/stretches';
import type { ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot } from '../rig/pose';

const STEPPED_SEC = 0.6;
const HEEL_DOWN_SEC = 0.85;

const FRONT_FOOT: Foot = [0.09, 0, 0.118, 0, 0];
const BACK_FOOT_ON_TOES: Foot = [0.09, 0, -0.382, 0, 30];
const BACK_FOOT_FLAT: Foot = [0.09, 0, -0.382, 0, 0];

// After HEEL_DOWN_SEC the pelvis circles the back ankle, which keeps that knee straight.
const ENTRY: Keyframe[] = [
  [0, { ...STANDING, ...HANDS_ON_HIPS, foot: FRONT_FOOT }],
  ...createStep({
    side: 'Right',
    from: FRONT_FOOT,
    to: BACK_FOOT_ON_TOES,
    startSec: 0.05,
    endSec: STEPPED_SEC,
  }),
  [STEPPED_SEC, { pelvis: [0, 0.745, -0.18], pelvisRotation: [8, 0, 0] }],
  [HEEL_DOWN_SEC, { pelvis: [0, 0.727, -0.218], footRight: BACK_FOOT_FLAT }],
  [1.3, { pelvis: [0, 0.668, -0.11], pelvisRotation: [20, 0, 0], neck: [-12, 0, 0] }],
];

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'calf-stretch': {
      ...createStretch({ entry: ENTRY }),
      camera: { azimuth: -70, elevation: 10 },
    },
  },
};
