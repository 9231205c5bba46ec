import { HANDS_ON_HIPS, MAT } from '../authoring/basePoses';
import { KNEELING_FOOT, resolveKneeling } from '../authoring/kneeling';
import { createStretch } from '../authoring/stretches';
import type { ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const HALF_KNEELING: Pose = {
  ...HANDS_ON_HIPS,
  incline: 88,
  footLeft: [0.11, 0, 0.58, 2, 0],
  footRight: KNEELING_FOOT,
};
// The pelvis tucks under as it travels, which keeps the lower back from arching.
const HIPS_FORWARD: Pose = { incline: 114, pelvisRotation: [-4, 0, 0], spine: [3, 0, 0] };

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'hip-flexor-stretch': {
      ...createStretch({
        entry: [
          [0, HALF_KNEELING],
          [1, HIPS_FORWARD],
        ],
      }),
      resolvePose: resolveKneeling,
      mat: { ...MAT, minZ: -0.66, maxZ: 0.76 },
      camera: { azimuth: -66, elevation: 13 },
    },
  },
};
