import type { Pose } from '../rig/pose';
import { PRONE } from './basePoses';

/** The channels that stay constant in a face-down pull. */
export const PRONE_PULL_BASE = {
  ...PRONE,
  leg: [7, 3, 0, 8],
  chestFingers: [0.15, 1, 0],
  chestPalm: [0, 0, 1],
} as const satisfies Pose;

export const ARMS_AHEAD = {
  chestHand: [0.25, 0.802, 0.02],
  chestElbowPole: [1, -0.3, -0.2],
  grip: 0.05,
} as const satisfies Pose;

export const ELBOWS_AT_SIDES = {
  chestHand: [0.3, 0.35, -0.01],
  chestElbowPole: [0.5, -1, -0.2],
  grip: 0.9,
} as const satisfies Pose;
