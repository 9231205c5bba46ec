import type { Vector3 } from 'three';

import type { PathGetter, Prop } from '../rig/clip';
import type { Point } from '../rig/pose';
import type { BodySide, Skeleton } from '../rig/skeleton';
import { mirrorPoint, transformPoint, type Transform } from '../rig/transforms';

// Each route is a left half, from the hand inwards, in the space of the part that it wraps.
const STANDING_ROUTE: Point[] = [
  [0.062, 0.01, -0.045],
  [-0.06, 0.008, -0.045],
];
const SOLE_ROUTE: Point[] = [[0.064, -0.008, -0.03]];
const UNDER_PALM_ROUTE: Point[] = [
  [0, 0.02, 0.012],
  [0, -0.05, 0.012],
];
const BACK_ROUTE: Point[] = [
  [0.155, 0.24, 0.03],
  [0.145, 0.25, -0.025],
  [0.112, 0.26, -0.075],
  [0.045, 0.27, -0.103],
];
const HIP_ROUTE: Point[] = [
  [0.164, 0.07, 0.02],
  [0.14, 0.07, 0.066],
  [0.095, 0.07, 0.101],
  [0.035, 0.07, 0.12],
];

function transformRoute(space: Transform, route: Point[], side: BodySide): Vector3[] {
  return route.map((point) => transformPoint(space, mirrorPoint(point, side.sign)));
}

/** Joins the left half of a path to the reversed right half. */
function joinHalves(getHalf: (side: BodySide, skeleton: Skeleton) => Vector3[]): PathGetter {
  return (skeleton) => {
    const [left, right] = skeleton.sides;
    return [...getHalf(left, skeleton), ...getHalf(right, skeleton).reverse()];
  };
}

export const BAND_BETWEEN_HANDS: Prop = {
  type: 'band',
  getPath: joinHalves((side) => [side.gripPoint]),
};

export const BAND_UNDER_FEET: Prop = {
  type: 'band',
  getPath: joinHalves((side) => [
    side.gripPoint,
    ...transformRoute(side.foot, STANDING_ROUTE, side),
  ]),
};

/** The band runs inside the soles, because the athlete stands on it. */
export const BAND_UNDER_FEET_LIMITS = { propOverlapMm: 25 };

/** Pinned under flat palms. */
export const BAND_ACROSS_BACK: Prop = {
  type: 'band',
  getPath: joinHalves((side, { chest }) => [
    ...transformRoute(side.hand, UNDER_PALM_ROUTE, side),
    ...transformRoute(chest, BACK_ROUTE, side),
  ]),
};

export const BAND_ACROSS_HIPS: Prop = {
  type: 'band',
  getPath: joinHalves((side, { pelvis }) => [
    side.gripPoint,
    ...transformRoute(pelvis, HIP_ROUTE, side),
  ]),
};

export const ROPE_OVER_LEFT_FOOT: Prop = {
  type: 'jumpRope',
  getPath: joinHalves((side, { sides: [left] }) => [
    side.gripPoint,
    ...transformRoute(left.foot, SOLE_ROUTE, side),
  ]),
};
