import { createStretch } from '../authoring/stretches';
import type { ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

/** On the right side, head towards -X, knees stacked and the lower arm on the floor. */
const SIDE_LYING: Pose = {
  pelvis: [0, 0.152, 0],
  pelvisRotation: [0, 0, 90],
  legLeft: [80, -9, 0, 90],
  legRight: [80, 3, 0, 90],
  ankle: 15,
  handRight: [0.38, 0.028, 0.438],
  elbowPoleRight: [-1, 0, 0],
  fingersRight: [0, 0, 1],
  palmRight: [0, 1, 0],
  grip: 0.05,
};
const CLOSED: Pose = { spine: [0, -8, -12], neck: [0, 0, 42], armLeft: [92, -24, 0, 4] };
const HALF_OPEN: Pose = { spine: [-12, 30, -17], neck: [-14, 24, 34], armLeft: [102, 48, 0, 4] };
const OPEN: Pose = { spine: [-16, 68, -25], neck: [7, 46, 0], armLeft: [58, 120, 0, 4] };

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'open-book': {
      ...createStretch({
        entry: [
          [0, { ...SIDE_LYING, ...CLOSED }],
          [0.7, HALF_OPEN],
          [1.4, OPEN],
        ],
        holdSec: 2.5,
      }),
      thumbnailTimeSec: 0.9,
      mat: { minX: -0.82, maxX: 0.56, minZ: -0.62, maxZ: 0.62 },
      camera: { azimuth: 30, elevation: 42 },
    },
  },
};
