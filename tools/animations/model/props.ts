import { MathUtils, Quaternion, Vector3 } from 'three';

import type { PathGetter, Prop } from '../rig/clip';
import type { BodySide, Skeleton } from '../rig/skeleton';
import {
  createChildTransform,
  createRotation,
  DEGREE,
  transformDirection,
} from '../rig/transforms';
import type { Transform } from '../rig/transforms';
import { GEAR, POST, STEEL } from './materials';
import { createRigidPart, createTubeParts, getSegments, type Part } from './part';
import { DUMBBELL, KETTLEBELL, MEDICINE_BALL } from './weights';

const WEIGHT_SHAPES = { dumbbell: DUMBBELL, kettlebell: KETTLEBELL, medicineBall: MEDICINE_BALL };
/** A band thins as it stretches, down to a radius that still reads on a phone. */
const BAND_RADIUS = { atUnitLength: 0.0095, min: 0.008, max: 0.014 };
const BAR = { name: 'bar', radius: 0.015, material: GEAR };
const BAR_POST = { name: 'post', radius: 0.02, material: POST };
const BAR_HALF_WIDTH = 0.5;
const POST_OVERHANG = 0.05;
const ROPE = { name: 'rope', radius: 0.0065, material: GEAR };
const ROPE_HANDLE = { name: 'ropeHandle', radius: 0.014, material: STEEL };
const ROPE_HANDLE_EXTENT = { tip: 0.08, butt: -0.048 };
const ROPE_ARC = { reach: 1, lagRad: 0.2, segmentCount: 40 };

function getWeightTransform(skeleton: Skeleton, space: 'chest' | 'world'): Transform {
  const { pose, chest, sides } = skeleton;
  const [left, right] = sides;
  const mount = {
    origin: right.gripPoint.clone().lerp(left.gripPoint, (pose.propSide + 1) / 2),
    rotation: space === 'chest' ? chest.rotation : new Quaternion(),
  };
  return createChildTransform(mount, pose.propOffset, createRotation(...pose.propRotation));
}

function buildBand(path: Vector3[]): Part[] {
  const length = getSegments(path).reduce((sum, [start, end]) => sum + start.distanceTo(end), 0);
  const stretchedRadius = BAND_RADIUS.atUnitLength / Math.sqrt(length);
  const radius = MathUtils.clamp(stretchedRadius, BAND_RADIUS.min, BAND_RADIUS.max);
  return createTubeParts({ name: 'band', radius, material: GEAR }, path);
}

function buildBar(height: number, z: number): Part[] {
  const postXs = [-BAR_HALF_WIDTH, BAR_HALF_WIDTH];
  const barPath = postXs.map((x) => new Vector3(x, height, z));
  const posts = postXs.flatMap((x) =>
    createTubeParts(BAR_POST, [
      new Vector3(x, BAR_POST.radius, z),
      new Vector3(x, height + POST_OVERHANG, z),
    ]),
  );
  return [...createTubeParts(BAR, barPath), ...posts];
}

/** Returns the point `offset` along the handle from the grip towards the thumb. */
function getHandlePoint(side: BodySide, offset: number): Vector3 {
  return transformDirection(side.hand, [-side.sign * offset, 0, 0]).add(side.gripPoint);
}

/** Half an ellipse that turns about the hands and flattens against the floor. */
function getTurningRopePath({ pose, sides }: Skeleton): Vector3[] {
  const start = getHandlePoint(sides[0], ROPE_HANDLE_EXTENT.tip);
  const end = getHandlePoint(sides[1], ROPE_HANDLE_EXTENT.tip);
  return Array.from({ length: ROPE_ARC.segmentCount + 1 }, (_, index) => {
    const arcAngle = (Math.PI * index) / ROPE_ARC.segmentCount;
    const reach = ROPE_ARC.reach * Math.sin(arcAngle);
    const angle = pose.ropeAngle * DEGREE - ROPE_ARC.lagRad * reach;
    const point = start.clone().lerp(end, (1 - Math.cos(arcAngle)) / 2);
    point.add(new Vector3(0, reach * Math.cos(angle), reach * Math.sin(angle)));
    return point.setY(Math.max(ROPE.radius, point.y));
  });
}

function buildJumpRope(skeleton: Skeleton, getPath: PathGetter): Part[] {
  const handles = skeleton.sides.flatMap((side) =>
    createTubeParts(ROPE_HANDLE, [
      getHandlePoint(side, ROPE_HANDLE_EXTENT.butt),
      getHandlePoint(side, ROPE_HANDLE_EXTENT.tip),
    ]),
  );
  return [...handles, ...createTubeParts(ROPE, getPath(skeleton))];
}

export function buildPropParts(skeleton: Skeleton, prop: Prop | undefined): Part[] {
  if (!prop) return [];
  switch (prop.type) {
    case 'dumbbellPair':
      return skeleton.sides.map(({ gripPoint, hand }) =>
        createRigidPart(DUMBBELL, { origin: gripPoint, rotation: hand.rotation }),
      );
    case 'dumbbell':
    case 'kettlebell':
    case 'medicineBall':
      return [createRigidPart(WEIGHT_SHAPES[prop.type], getWeightTransform(skeleton, prop.space))];
    case 'band':
      return buildBand(prop.getPath(skeleton));
    case 'jumpRope':
      return buildJumpRope(skeleton, prop.getPath ?? getTurningRopePath);
    case 'bar':
      return buildBar(prop.height, prop.z);
  }
}
