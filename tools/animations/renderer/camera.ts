import { Sphere, Vector3 } from 'three';

import { buildPropParts } from '../model/props';
import { getFrameTimes, type Clip, type Mat } from '../rig/clip';
import { samplePose } from '../rig/samplePose';
import { solveSkeleton } from '../rig/skeleton';
import { DEGREE, transformPoint } from '../rig/transforms';

const CAMERA_DISTANCE = 6;
const FRAME_FILL_RATIO = 0.88;
const FIT_PASS_COUNT = 3;
/** The mat's rounded corners may come closer to the border than the athlete. */
const MAT_CORNER_RADIUS = -0.07;
const PROP_RADIUS_RATIO = 0.8;

/** `span` is the width of the square view at the camera's target. */
export type Camera = { eye: Vector3; right: Vector3; up: Vector3; back: Vector3; span: number };

function getFigureBounds(clip: Clip, timeSec: number, includesPosts: boolean): Sphere[] {
  const skeleton = solveSkeleton(samplePose(clip, timeSec));
  const props = buildPropParts(skeleton, clip.prop)
    .filter((part) => includesPosts || part.name !== 'post')
    .map((part) => new Sphere(part.center, part.radius * PROP_RADIUS_RATIO));
  return [
    ...props,
    new Sphere(transformPoint(skeleton.head, [0, 0.04, 0]), 0.17),
    new Sphere(skeleton.pelvis.origin, 0.14),
    ...skeleton.sides.flatMap((side) => [
      new Sphere(side.foot.origin, 0.07),
      new Sphere(side.ankle, 0.09),
      new Sphere(side.knee, 0.05),
      new Sphere(side.elbow, 0.04),
      new Sphere(side.gripPoint, 0.07),
    ]),
  ];
}

function getMatBounds({ minX, maxX, minZ, maxZ }: Mat): Sphere[] {
  return [minX, maxX].flatMap((x) =>
    [minZ, maxZ].map((z) => new Sphere(new Vector3(x, 0, z), MAT_CORNER_RADIUS)),
  );
}

function fitCamera(clip: Clip, bounds: Sphere[]): Camera {
  const { azimuth, elevation } = clip.camera;
  const back = new Vector3().setFromSphericalCoords(1, (90 - elevation) * DEGREE, azimuth * DEGREE);
  const right = new Vector3(0, 1, 0).cross(back).normalize();
  const up = back.clone().cross(right);
  const target = new Vector3(0, 0.6, 0);

  const getProjectedRange = (axis: Vector3): { middle: number; length: number } => {
    let low = Infinity;
    let high = -Infinity;
    for (const { center, radius } of bounds) {
      const offset = center.clone().sub(target);
      const position = (offset.dot(axis) * CAMERA_DISTANCE) / (CAMERA_DISTANCE - offset.dot(back));
      low = Math.min(low, position - radius);
      high = Math.max(high, position + radius);
    }
    return { middle: (low + high) / 2, length: high - low };
  };

  // Moving the target changes the perspective, so the fit is repeated until it settles.
  for (let pass = 0; pass < FIT_PASS_COUNT; pass++) {
    for (const axis of [right, up]) target.addScaledVector(axis, getProjectedRange(axis).middle);
  }
  const extent = Math.max(getProjectedRange(right).length, getProjectedRange(up).length);
  const eye = target.clone().addScaledVector(back, CAMERA_DISTANCE);
  return { eye, right, up, back, span: extent / FRAME_FILL_RATIO };
}

/** Returns the fixed camera that contains the whole loop. */
export function fitLoopCamera(clip: Clip): Camera {
  const bounds = getFrameTimes(clip).flatMap((timeSec) => getFigureBounds(clip, timeSec, true));
  return fitCamera(clip, [...bounds, ...(clip.mat ? getMatBounds(clip.mat) : [])]);
}

/** Returns the camera that is cropped to the thumbnail's pose. */
export function fitThumbnailCamera(clip: Clip): Camera {
  return fitCamera(clip, getFigureBounds(clip, clip.thumbnailTimeSec, false));
}

/** Writes the direction of the ray through image position (u, v), both in 0..1, to `target`. */
export function setRayDirection(target: Vector3, camera: Camera, u: number, v: number): Vector3 {
  const scale = camera.span / CAMERA_DISTANCE;
  return target
    .copy(camera.back)
    .negate()
    .addScaledVector(camera.right, (u - 0.5) * scale)
    .addScaledVector(camera.up, (0.5 - v) * scale)
    .normalize();
}

/** Converts (camera right, world up, towards the camera) to a world direction. */
export function getLightDirection(
  camera: Camera,
  [right, up, towards]: readonly [number, number, number],
): Vector3 {
  return new Vector3(0, up, 0)
    .addScaledVector(camera.right, right)
    .addScaledVector(camera.back.clone().setY(0).normalize(), towards)
    .normalize();
}
