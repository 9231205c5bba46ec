import { appendReverse } from '../authoring/appendReverse';
import { FLAT_PALMS, MAT } from '../authoring/basePoses';
import { createHandStep } from '../authoring/handSteps';
import { createStep } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot, Point, Pose, Side } from '../rig/pose';

const FIRST_STEP_SEC = 0.15;
const STEP_SEC = 0.6;
const STRIDE = 0.17;

// `travel` is the distance from the starting position.
function createHand(travel: number): Point {
  return [0.17, 0.022, 0.205 + travel];
}

function createFoot(travel: number): Foot {
  return [0.105, 0.008, -0.52 + travel, 0, 70];
}

function createPelvis(travel: number): Point {
  return [0, 0.462, -0.18 + travel];
}

const KNEES_LIFTED: Pose = {
  ...FLAT_PALMS,
  pelvis: createPelvis(0),
  pelvisRotation: [91, 0, 0],
  neck: [-18, 0, 0],
  hand: createHand(0),
  elbowPole: [0.4, 0, -1],
  foot: createFoot(0),
};

type CrawlStep = { handSide: Side; footSide: Side; from: number; to: number; pelvisTo: number };

/** A hand moves with the opposite foot. The third step brings both sides level again. */
const STEPS: CrawlStep[] = [
  { handSide: 'Right', footSide: 'Left', from: 0, to: STRIDE, pelvisTo: 0.5 * STRIDE },
  { handSide: 'Left', footSide: 'Right', from: 0, to: 2 * STRIDE, pelvisTo: 1.5 * STRIDE },
  { handSide: 'Right', footSide: 'Left', from: STRIDE, to: 2 * STRIDE, pelvisTo: 2 * STRIDE },
];

const STEP_KEYS = STEPS.flatMap(({ handSide, footSide, from, to, pelvisTo }, index): Keyframe[] => {
  const startSec = FIRST_STEP_SEC + index * STEP_SEC;
  const timing = { startSec, endSec: startSec + STEP_SEC };
  return [
    ...createHandStep({ ...timing, side: handSide, from: createHand(from), to: createHand(to) }),
    ...createStep({ ...timing, side: footSide, from: createFoot(from), to: createFoot(to) }),
    [timing.endSec, { pelvis: createPelvis(pelvisTo) }],
  ];
});

const BEAR_CRAWL: Clip = {
  ...appendReverse([[0, KNEES_LIFTED], [FIRST_STEP_SEC, KNEES_LIFTED], ...STEP_KEYS], 4.2),
  mat: { ...MAT, minZ: -0.66 },
  thumbnailTimeSec: 1.35,
  camera: { azimuth: -74, elevation: 8 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: { 'bear-crawl': BEAR_CRAWL },
};
