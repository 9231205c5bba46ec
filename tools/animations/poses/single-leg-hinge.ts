import { KETTLEBELL_IN_ONE_HAND, type Hold } from '../authoring/holds';
import { createRepetition, mirrorPose, type Repetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const DURATION_SEC = 3.2;
const HINGE_DEG = 76;

const ON_LEFT_LEG: Pose = { footLeft: [0.035, 0, 0.118, 4, 0] };
const UPRIGHT: Pose = {
  pelvis: [0, 0.778, 0.04],
  pelvisRotation: [0, 0, 0],
  neck: [0, 0, 0],
  legRight: [8, 2, 0, 72],
  ankleRight: 5,
};
// The free leg stays in line with the trunk.
const HINGED: Pose = {
  pelvis: [0, 0.765, -0.06],
  pelvisRotation: [HINGE_DEG, 0, 0],
  neck: [-18, 0, 0],
  legRight: [0, 0, 0, 4],
  ankleRight: 12,
};

function createHinge({ constant, start, end }: Repetition): Clip {
  return {
    ...createRepetition({
      constant: { ...ON_LEFT_LEG, ...constant },
      start: { ...UPRIGHT, ...start },
      end: { ...HINGED, ...end },
      durationSec: DURATION_SEC,
    }),
    thumbnailTimeSec: DURATION_SEC / 2,
    camera: { azimuth: -58, elevation: 14 },
  };
}

const AIRPLANE: Clip = {
  ...createHinge({
    constant: { grip: 0.05 },
    start: { arm: [0, 82, 0, 6], palmRoll: 0 },
    end: { arm: [0, 92, 0, 4], palmRoll: -70 },
  }),
  // The higher camera keeps the far arm in view.
  camera: { azimuth: -42, elevation: 24 },
};

/** The weight hangs from the hand opposite the standing leg, and the other arm balances. */
function createDeadlift({ prop, pose }: Hold): Clip {
  const hinge = createHinge({
    constant: mirrorPose(pose),
    start: { armRight: [0, 18, 0, 4], armLeft: [0, 35, 0, 10] },
    end: { armRight: [HINGE_DEG - 4, 0, 0, 4], armLeft: [0, 75, 0, 8] },
  });
  return { ...hinge, prop };
}

const DUMBBELL_IN_ONE_HAND: Hold = {
  prop: { type: 'dumbbell', space: 'world' },
  pose: { ...KETTLEBELL_IN_ONE_HAND.pose, propOffset: [0, 0, 0] },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'single-leg-hinge': AIRPLANE,
    'single-leg-hinge-dumbbells': createDeadlift(DUMBBELL_IN_ONE_HAND),
    'single-leg-hinge-kettlebell': createDeadlift(KETTLEBELL_IN_ONE_HAND),
  },
};
