import { appendReverse } from '../authoring/appendReverse';
import { FLAT_PALMS, MAT, PLANK } from '../authoring/basePoses';
import { createHandStep } from '../authoring/handSteps';
import type { Clip, ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Point, Pose, Side } from '../rig/pose';

const HANDS_DOWN_SEC = 1.25;
const HAND_STEP_SEC = 0.3;

const UPRIGHT: Pose = {
  pelvis: [0, 0.7815, -0.683],
  pelvisRotation: [0, 0, 0],
  spine: [0, 0, 0],
  neck: [0, 0, 0],
  foot: [0.085, 0, -0.6, 0, 0],
  hand: [0.21, 0.688, -0.65],
  elbowPole: [0.4, 0, -1],
  fingers: [0.05, -1, 0.15],
  palm: [-1, 0, -0.2],
  grip: 0.3,
};

function createPlantedHand(z: number): Point {
  return [0.18, 0.022, z];
}

const FOLD_KEYS: Keyframe[] = [
  [0, UPRIGHT],
  [0.1, UPRIGHT],
  [0.38, { hand: [0.2, 0.66, -0.56] }],
  [0.65, { pelvis: [0, 0.745, -0.8], pelvisRotation: [62, 0, 0], spine: [14, 0, 0] }],
  [0.65, { hand: [0.19, 0.44, -0.44], fingers: [0.05, -1, 0.3], palm: [-0.5, -0.3, -0.8] }],
  [1.08, { ...FLAT_PALMS, hand: [0.18, 0.085, -0.4] }],
  [HANDS_DOWN_SEC, { pelvis: [0, 0.69, -0.74], pelvisRotation: [116, 0, 0], spine: [28, 0, 0] }],
  [HANDS_DOWN_SEC, { hand: createPlantedHand(-0.4), neck: [-24, 0, 0], foot: UPRIGHT.foot }],
];

const HAND_STEPS: [side: Side, fromZ: number, toZ: number][] = [
  ['Left', -0.4, -0.24],
  ['Right', -0.4, -0.07],
  ['Left', -0.24, 0.11],
  ['Right', -0.07, 0.28],
  ['Left', 0.11, 0.46],
  ['Right', 0.28, 0.46],
];

/** The body after each of HAND_STEPS. The shoulders stay an arm's length above the floor. */
const BODY_POSES: [pelvis: Point, pitch: number, spineBend: number, heelRaise: number][] = [
  [[0, 0.718, -0.62], 127, 24, 0],
  [[0, 0.722, -0.435], 132, 14, 8],
  [[0, 0.692, -0.295], 128, 6, 20],
  [[0, 0.638, -0.157], 119.5, 3, 38],
  [[0, 0.52, 0.008], 100, 0, 62],
  [[0, 0.369, 0.12], 73.5, 0, 76],
];

function getStepStartSec(stepIndex: number): number {
  return HANDS_DOWN_SEC + stepIndex * HAND_STEP_SEC;
}

const HAND_KEYS = HAND_STEPS.flatMap(([side, fromZ, toZ], index) =>
  createHandStep({
    side,
    from: createPlantedHand(fromZ),
    to: createPlantedHand(toZ),
    startSec: getStepStartSec(index),
    endSec: getStepStartSec(index + 1),
  }),
);

const BODY_KEYS = BODY_POSES.map(([pelvis, pitch, spineBend, heelRaise], index): Keyframe => [
  getStepStartSec(index + 1),
  {
    pelvis,
    pelvisRotation: [pitch, 0, 0],
    spine: [spineBend, 0, 0],
    foot: [0.085, 0, -0.6, 0, heelRaise],
  },
]);

/** The shoes roll onto their toe caps, which raises the balls of the feet. */
const PLANK_KEY: Keyframe = [
  getStepStartSec(HAND_STEPS.length),
  { foot: [0.085, 0.014, -0.6, 0, 76], neck: PLANK.neck },
];

const INCHWORM: Clip = {
  ...appendReverse([...FOLD_KEYS, ...HAND_KEYS, ...BODY_KEYS, PLANK_KEY], 6.6),
  mat: { ...MAT, minZ: -0.88, maxZ: 0.72 },
  thumbnailTimeSec: getStepStartSec(4),
  camera: { azimuth: -66, elevation: 12 },
};

export const ANIMATION: ExerciseAnimation = { athlete: 'curls', clips: { inchworm: INCHWORM } };
