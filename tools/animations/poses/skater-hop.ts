import { mirrorHalfLoop, mirrorPose } from '../authoring/keyframes';
import type { ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const PUSH_SEC = 0.25;
const TAKE_OFF_SEC = 0.61;
const LANDING_SEC = 0.91;
const FREEZE_SEC = 1.3;

function getStanceFoot(heelRaise: number): Foot {
  return [0.46, 0, 0.118, 6, heelRaise];
}

const FREEZE_ON_LEFT: Pose = {
  pelvis: [0.41, 0.575, -0.12],
  pelvisRotation: [44, 4, 4],
  spine: [-3, 12, 0],
  neck: [-30, -16, -3],
  footLeft: getStanceFoot(0),
  footRight: [-0.72, 0.09, -0.5, 14, 62],
  armLeft: [-32, 48, 0, 24],
  armRight: [58, -10, 42, 62],
  grip: 0.75,
};
const TAKE_OFF: Pose = {
  pelvis: [0.18, 0.765, -0.02],
  pelvisRotation: [26, 0, 9],
  spine: [0, 0, 0],
  neck: [-18, 0, -5],
  footLeft: getStanceFoot(32),
  footRight: [0.1, 0.15, -0.02, 4, 25],
  armLeft: [10, 30, 5, 62],
  armRight: [22, 30, 10, 66],
};
const LANDING: Pose = {
  pelvis: [-0.23, 0.765, 0],
  pelvisRotation: [28, 0, -5],
  spine: [0, -4, 0],
  neck: [-20, 4, 4],
  footLeft: [0.04, 0.17, -0.16, 0, 45],
  footRight: getStanceFoot(22),
  armLeft: [42, 8, 25, 68],
  armRight: [-15, 44, 0, 35],
};

const HOP_RIGHT: Keyframe[] = [
  [0, FREEZE_ON_LEFT],
  [PUSH_SEC, FREEZE_ON_LEFT],
  [0.49, { footLeft: getStanceFoot(0), footRight: [-0.22, 0.15, -0.32, 0, 62] }],
  [TAKE_OFF_SEC, TAKE_OFF],
  [LANDING_SEC, LANDING],
  [1, { footLeft: [-0.17, 0.16, -0.35, -4, 58], footRight: getStanceFoot(0) }],
  [FREEZE_SEC, mirrorPose(FREEZE_ON_LEFT)],
];

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'skater-hop': {
      ...mirrorHalfLoop({
        durationSec: 1.6,
        keyframes: HOP_RIGHT,
        flights: [[TAKE_OFF_SEC, LANDING_SEC]],
      }),
      thumbnailTimeSec: 0,
      camera: { azimuth: 0, elevation: 12 },
    },
  },
};
