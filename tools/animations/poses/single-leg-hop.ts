import type { ExerciseAnimation } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const TAKE_OFF_SEC = 0.64;
const APEX_SEC = 0.8;
const LANDING_SEC = 0.96;
const FREEZE_SEC = 1.2;
/** The pelvis stays over the left foot. */
const PELVIS_X = 0.03;

function getStanceFoot(heelRaise: number): Foot {
  return [0.06, 0, 0.118, 4, heelRaise];
}

const ONE_LEG_STANCE: Pose = {
  pelvis: [PELVIS_X, 0.775, 0.03],
  pelvisRotation: [4, 0, 0],
  neck: [-2, 0, 0],
  legRight: [14, 4, 0, 82],
  arm: [8, 20, 0, 30],
};
const DIP: Pose = {
  pelvis: [PELVIS_X, 0.65, -0.05],
  pelvisRotation: [28, 0, 0],
  neck: [-18, 0, 0],
  legRight: [26, 4, 0, 92],
  arm: [-32, 16, 0, 30],
};
const FREEZE: Pose = { ...DIP, pelvis: [PELVIS_X, 0.625, -0.07], arm: [58, 24, 0, 46] };

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: {
    'single-leg-hop': {
      durationSec: 2.2,
      thumbnailTimeSec: FREEZE_SEC,
      camera: { azimuth: -48, elevation: 10 },
      flights: [[TAKE_OFF_SEC, LANDING_SEC]],
      keyframes: [
        [0, { ...ONE_LEG_STANCE, footLeft: getStanceFoot(0), ankleRight: 20 }],
        [0.42, DIP],
        [0.54, { footLeft: getStanceFoot(0) }],
        [TAKE_OFF_SEC, { pelvis: [PELVIS_X, 0.83, 0.05], pelvisRotation: [8, 0, 0] }],
        [TAKE_OFF_SEC, { footLeft: getStanceFoot(34) }],
        [APEX_SEC, { arm: [62, 16, 0, 70], legRight: [24, 4, 0, 88], neck: [-4, 0, 0] }],
        [LANDING_SEC, { pelvis: [PELVIS_X, 0.805, 0.02], pelvisRotation: [12, 0, 0] }],
        [LANDING_SEC, { footLeft: getStanceFoot(24) }],
        [1.04, { footLeft: getStanceFoot(0) }],
        [FREEZE_SEC, FREEZE],
        [1.7, FREEZE],
        [2.1, ONE_LEG_STANCE],
      ],
    },
  },
};
