import { createStep, mirrorHalfLoop } from '../authoring/keyframes';
import type { ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot, Point, Pose, Side } from '../rig/pose';

const STEP_LENGTH = 0.3;
const STANCE_HALF_WIDTH = 0.22;
const STANCE_Y = 0.57;
const FIRST_SHUFFLE_SEC = 0.1;
const SHUFFLE_DURATION_SEC = 0.46;
const STEP_DURATION_SEC = 0.24;
const FREEZE_SEC = FIRST_SHUFFLE_SEC + 2 * SHUFFLE_DURATION_SEC + 0.08;

const READY: Pose = {
  pelvisRotation: [35, 0, 0],
  spine: [-4, 0, 0],
  neck: [-22, 0, 0],
  arm: [40, 26, -18, 96],
  kneeOut: 7,
  palmRoll: 20,
  grip: 0.15,
};

function getPelvis(centerX: number, y = STANCE_Y): Point {
  return [centerX, y, -0.11];
}

function getFoot(side: Side, centerX: number): Foot {
  return [STANCE_HALF_WIDTH + (side === 'Left' ? centerX : -centerX), 0, 0.118, 16, 0];
}

/** The left foot leads and the right foot follows, so the feet never cross. */
function createShuffle(startSec: number, fromX: number): Keyframe[] {
  const createSideStep = (side: Side, stepSec: number): Keyframe[] =>
    createStep({
      side,
      from: getFoot(side, fromX),
      to: getFoot(side, fromX + STEP_LENGTH),
      startSec: stepSec,
      endSec: stepSec + STEP_DURATION_SEC,
    });
  return [
    ...createSideStep('Left', startSec),
    ...createSideStep('Right', startSec + SHUFFLE_DURATION_SEC - STEP_DURATION_SEC),
    [startSec + STEP_DURATION_SEC, { pelvis: getPelvis(fromX + STEP_LENGTH / 2) }],
  ];
}

const SHUFFLE_LEFT: Keyframe[] = [
  [0, { ...READY, pelvis: getPelvis(-STEP_LENGTH) }],
  [0, { footLeft: getFoot('Left', -STEP_LENGTH), footRight: getFoot('Right', -STEP_LENGTH) }],
  ...createShuffle(FIRST_SHUFFLE_SEC, -STEP_LENGTH),
  [FIRST_SHUFFLE_SEC + SHUFFLE_DURATION_SEC, { pelvis: getPelvis(0, STANCE_Y + 0.03) }],
  ...createShuffle(FIRST_SHUFFLE_SEC + SHUFFLE_DURATION_SEC, 0),
  [FREEZE_SEC, { pelvis: getPelvis(STEP_LENGTH) }],
];

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'side-shuffle': {
      ...mirrorHalfLoop({ durationSec: 1.7, keyframes: SHUFFLE_LEFT }),
      thumbnailTimeSec: 0.3,
      camera: { azimuth: -12, elevation: 12 },
    },
  },
};
