import { BAND_ACROSS_HIPS } from '../authoring/bands';
import { FLAT_PALMS, MAT, resolveBridge, SUPINE } from '../authoring/basePoses';
import type { Hold } from '../authoring/holds';
import { createRepetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const DURATION_SEC = 3.2;

const PALMS_ON_FLOOR: Pose = {
  ...FLAT_PALMS,
  hand: [0.25, 0.024, 0.075],
  elbowPole: [1, -0.15, 0],
};

const DUMBBELL_ON_HIPS: Hold = {
  prop: { type: 'dumbbell', space: 'chest' },
  pose: {
    chestHand: [0.1, 0.135, 0.15],
    chestElbowPole: [1, 0, -0.6],
    chestFingers: [-0.2, -0.75, 0.66],
    chestPalm: [0, -0.66, -0.75],
    grip: 0.4,
    propOffset: [0, -0.028, -0.022],
  },
};

const BAND_HELD_DOWN: Hold = {
  prop: BAND_ACROSS_HIPS,
  pose: {
    hand: [0.26, 0.052, -0.06],
    elbowPole: [1, -0.15, 0],
    fingers: [0, 0, 1],
    palm: [-1, 0, 0],
    grip: 0.95,
  },
};

// The neck flexes as the hips rise, which leaves the head on the floor.
function createBridge({ pose, prop }: Partial<Hold>): Clip {
  return {
    ...createRepetition({
      constant: { ...SUPINE, ...pose },
      start: { incline: -1, neck: [10, 0, 0] },
      end: { incline: 29, neck: [54, 0, 0] },
      durationSec: DURATION_SEC,
    }),
    resolvePose: resolveBridge,
    prop,
    mat: { ...MAT, maxZ: 0.6 },
    thumbnailTimeSec: DURATION_SEC / 2,
    camera: { azimuth: -72, elevation: 27 },
  };
}

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: {
    'glute-bridge': createBridge({ pose: PALMS_ON_FLOOR }),
    'glute-bridge-dumbbells': createBridge(DUMBBELL_ON_HIPS),
    'glute-bridge-bands': createBridge(BAND_HELD_DOWN),
  },
};
