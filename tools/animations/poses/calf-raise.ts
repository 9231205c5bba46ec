import { HANDS_ON_HIPS } from '../authoring/basePoses';
import { DUMBBELLS_AT_SIDES, type Hold } from '../authoring/holds';
import { createRepetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

// The pelvis follows the arc of the ankles, which keeps the knees straight.
const HEELS_DOWN: Pose = { pelvis: [0, 0.785, 0.035], foot: [0.09, 0, 0.118, 5, 0] };
const HALFWAY: Pose = { pelvis: [0, 0.828, 0.082], foot: [0.09, 0, 0.118, 5, 26] };
const ON_TIPTOES: Pose = { pelvis: [0, 0.8455, 0.125], foot: [0.09, 0, 0.118, 5, 52] };

function createCalfRaise({ pose, prop }: Partial<Hold>): Clip {
  return {
    ...createRepetition({ constant: pose, start: HEELS_DOWN, middle: HALFWAY, end: ON_TIPTOES }),
    prop,
    thumbnailTimeSec: 1.4,
    // A low side view shows the gap under the heels.
    camera: { azimuth: -68, elevation: 5 },
  };
}

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'calf-raise': createCalfRaise({ pose: HANDS_ON_HIPS }),
    'calf-raise-dumbbells': createCalfRaise(DUMBBELLS_AT_SIDES),
  },
};
