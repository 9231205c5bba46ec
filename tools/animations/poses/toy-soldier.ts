import { appendReverse } from '../authoring/appendReverse';
import { RELAXED_ARMS, STANDING } from '../authoring/basePoses';
import { mirrorHalfLoop } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const KICK_SEC = 1.6;
const TOP_SEC = 0.78;

const PLANTED_FOOT: Foot = [0.085, 0, 0.118, 5, 0];
const LIFTED_FOOT: Foot = [0.085, 0.022, 0.118, 5, 0];

const TOP_OF_KICK: Pose = {
  pelvis: [-0.045, 0.778, 0.03],
  pelvisRotation: [-6, 0, 0],
  spine: [8, 12, 0],
  neck: [0, -10, 0],
  legLeft: [79, -2, 0, 3],
  armRight: [76, -4, 0, 4],
  armLeft: [-30, 14, 0, 10],
  palmRollRight: 85,
  grip: 0.05,
};

// The leg changes from its foot target to joint angles after lift-off, so that it swings in an arc.
const LEFT_KICK = appendReverse(
  [
    [0, { ...STANDING, ...RELAXED_ARMS, foot: PLANTED_FOOT, leg: [10, 0, 0, 14], legWeight: 0 }],
    [0.08, { footLeft: PLANTED_FOOT }],
    [0.18, { footLeft: LIFTED_FOOT, legLeft: [10, 0, 0, 14], legWeightLeft: 0 }],
    [0.25, { pelvis: [-0.04, 0.779, 0.035] }],
    [0.4, { legWeightLeft: 1 }],
    [TOP_SEC, TOP_OF_KICK],
  ],
  KICK_SEC,
);

const TOY_SOLDIER: Clip = {
  ...mirrorHalfLoop(LEFT_KICK),
  thumbnailTimeSec: TOP_SEC,
  camera: { azimuth: -55, elevation: 10 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: { 'toy-soldier': TOY_SOLDIER },
};
