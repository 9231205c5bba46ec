import { getRopeTurn, JUMP_ROPE_AT_HIPS } from '../authoring/holds';
import { joinMotions, type Motion } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const HOP_SEC = 0.6;
const TAKE_OFF_SEC = 0.14;
const APEX_SEC = 0.3;
const LANDING_SEC = 0.46;

function getFoot(heelRaise: number): Foot {
  return [0.075, 0, 0.118, 4, heelRaise];
}

const CONTACT: Pose = { pelvis: [0, 0.757, 0.04], pelvisRotation: [5, 0, 0], foot: getFoot(10) };
const EXTENDED: Pose = { pelvis: [0, 0.828, 0.06], pelvisRotation: [1, 0, 0], foot: getFoot(32) };

function createHops(armsAtContact: Pose, armsAtApex: Pose): Motion {
  const hop: Motion = {
    durationSec: HOP_SEC,
    keyframes: [
      [0, { ...CONTACT, ...armsAtContact }],
      [TAKE_OFF_SEC, EXTENDED],
      [APEX_SEC, armsAtApex],
      [LANDING_SEC, EXTENDED],
    ],
    flights: [[TAKE_OFF_SEC, LANDING_SEC]],
  };
  return joinMotions(hop, hop, hop);
}

const POGO: Clip = {
  ...createHops({ arm: [-16, 12, 6, 78], grip: 0.8 }, { arm: [14, 12, 6, 96] }),
  thumbnailTimeSec: APEX_SEC,
  camera: { azimuth: -48, elevation: 10 },
};

const ROPE_HOPS: Clip = {
  ...createHops(JUMP_ROPE_AT_HIPS.pose, { arm: [-8, 17, -42, 62] }),
  prop: JUMP_ROPE_AT_HIPS.prop,
  resolvePose: (_, timeSec) => getRopeTurn(timeSec, HOP_SEC, APEX_SEC),
  thumbnailTimeSec: 0.25,
  camera: { azimuth: -35, elevation: 10 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: { 'pogo-hops': POGO, 'pogo-hops-jump-rope': ROPE_HOPS },
};
