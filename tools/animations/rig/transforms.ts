import { Euler, Matrix4, Quaternion, Vector3 } from 'three';

import type { Point } from './pose';

export const DEGREE = Math.PI / 180;

/** A coordinate frame in world space. */
export type Transform = { origin: Vector3; rotation: Quaternion };

export function createRotation(pitch = 0, yaw = 0, roll = 0): Quaternion {
  const angles = new Euler(pitch * DEGREE, yaw * DEGREE, roll * DEGREE, 'YXZ');
  return new Quaternion().setFromEuler(angles);
}

/** Returns the rotation whose Y axis is yAxis and whose Z axis is nearest to zHint. */
export function createBasis(yAxis: Vector3, zHint: Vector3): Quaternion {
  const y = yAxis.clone().normalize();
  const x = y.clone().cross(zHint).normalize();
  const matrix = new Matrix4().makeBasis(x, y, x.clone().cross(y));
  return new Quaternion().setFromRotationMatrix(matrix);
}

export function transformDirection(transform: Transform, direction: Point): Vector3 {
  return new Vector3(...direction).applyQuaternion(transform.rotation);
}

export function transformPoint(transform: Transform, point: Point): Vector3 {
  return transformDirection(transform, point).add(transform.origin);
}

export function createChildTransform(
  parent: Transform,
  offset: Point,
  rotation = new Quaternion(),
): Transform {
  return {
    origin: transformPoint(parent, offset),
    rotation: parent.rotation.clone().multiply(rotation),
  };
}

export function blendTransforms(from: Transform, to: Transform, weight: number): Transform {
  return {
    origin: from.origin.clone().lerp(to.origin, weight),
    rotation: from.rotation.clone().slerp(to.rotation, weight),
  };
}

export function getMidpoint(start: Vector3, end: Vector3): Vector3 {
  return start.clone().lerp(end, 0.5);
}

/** Converts a left-side point to the side with the given sign: 1 is left and -1 is right. */
export function mirrorPoint([x, y, z]: Point, sign: number): Point {
  return [sign * x, y, z];
}
