import { getFootFromAnkle } from '../authoring/basePoses';
import type { ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const DRIVE_SEC = 0.25;
const TOP_SEC = 0.62;
const RETURN_SEC = 1.25;

const SPLIT_STANCE: Pose = {
  pelvis: [0.015, 0.65, -0.13],
  pelvisRotation: [24, 0, 0],
  neck: [-18, 0, 0],
  armLeft: [-28, 12, 0, 80],
  armRight: [52, 8, 8, 88],
};
const KNEE_UP: Pose = {
  pelvis: [0.045, 0.785, 0.02],
  pelvisRotation: [0, 0, 0],
  neck: [0, 0, 0],
  footRight: getFootFromAnkle([0.04, 0.47, 0.32], 0, 8),
  armLeft: [55, 8, 8, 92],
  armRight: [-48, 12, 0, 82],
};
const BACK_FOOT: Pose = { footRight: [0.08, 0, -0.46, 0, 48] };
const BACK_FOOT_LIFTED: Pose = { footRight: [0.08, 0.02, -0.46, 0, 54] };
const FOOT_PASSING: Pose = { footRight: [0.06, 0.17, 0, 0, 40] };

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: {
    'knee-drive': {
      durationSec: 2.1,
      thumbnailTimeSec: TOP_SEC,
      camera: { azimuth: -62, elevation: 10 },
      keyframes: [
        [0, { ...SPLIT_STANCE, ...BACK_FOOT, footLeft: [0.08, 0, 0.118, 4, 0], grip: 0.8 }],
        [DRIVE_SEC, { ...SPLIT_STANCE, ...BACK_FOOT }],
        [0.31, BACK_FOOT_LIFTED],
        [0.45, FOOT_PASSING],
        [TOP_SEC, KNEE_UP],
        [RETURN_SEC, KNEE_UP],
        [1.55, FOOT_PASSING],
        [1.84, BACK_FOOT_LIFTED],
        [1.92, BACK_FOOT],
        [2, SPLIT_STANCE],
      ],
    },
  },
};
