import { BAND_ACROSS_BACK } from '../authoring/bands';
import { MAT, PLANK, resolvePlank, SUPINE } from '../authoring/basePoses';
import { createRepetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';

const PUSH_UP: Clip = {
  ...createRepetition({ constant: PLANK, start: { incline: 17.7 }, end: { incline: 2.6 } }),
  resolvePose: resolvePlank,
  mat: { ...MAT, minZ: -0.72 },
  thumbnailTimeSec: 0.7,
  camera: { azimuth: -58, elevation: 13 },
};

const BAND_PUSH_UP: Clip = {
  ...PUSH_UP,
  prop: BAND_ACROSS_BACK,
  camera: { azimuth: -58, elevation: 20 },
};

const FLOOR_PRESS: Clip = {
  ...createRepetition({
    constant: {
      ...SUPINE,
      elbowPole: [0.8, -0.3, 0.6],
      fingers: [0, 1, 0],
      palm: [-0.4, 0, 0.9],
      grip: 0.95,
    },
    start: { hand: [0.31, 0.262, -0.22] },
    end: { hand: [0.16, 0.56, -0.35] },
  }),
  prop: { type: 'dumbbellPair' },
  mat: { ...MAT, minX: -0.42, maxX: 0.42, maxZ: 0.6 },
  thumbnailTimeSec: 1.4,
  camera: { azimuth: -62, elevation: 22 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: { 'push-up': PUSH_UP, 'push-up-dumbbells': FLOOR_PRESS, 'push-up-bands': BAND_PUSH_UP },
};
