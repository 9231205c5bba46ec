import type { Skeleton } from '../rig/skeleton';
import { transformPoint } from '../rig/transforms';
import { cacheField } from './cacheField';
import { Capsule } from './Capsule';
import { getLength, measureEllipsoid, smoothMax, smoothMin } from './fields';
import { EYE, MOUTH, TRIM, type AthleteMaterials, type Material } from './materials';
import { createRigidPart, type Part, type RigidShape } from './part';

const CRANIUM = { centerY: 0.014, radii: { x: 0.106, y: 0.11, z: 0.113 } };
const JAW = { y: -0.044, z: 0.022, radii: { x: 0.085, y: 0.074, z: 0.084 }, blend: 0.025 };
const NOSE = { y: -0.028, z: 0.111, radii: { x: 0.015, y: 0.012, z: 0.014 }, blend: 0.012 };
const EAR = { x: 0.107, y: -0.02, z: -0.002, radii: { x: 0.017, y: 0.026, z: 0.018 } };
const EAR_HOLLOW = { x: 0.119, z: 0.011, radius: 0.012 };
const EAR_BLEND = 0.008;
const NECK = { startRadius: 0.041, endRadius: 0.039, blend: 0.012, endInSkull: 0.03 };
const HEADBAND = { thickness: 0.011, halfWidth: 0.015, height: 0.004, rounding: 0.008 };
const HAIRLINE = { y: 0.03, normalY: 0.93, normalZ: -0.37 };

const FACE_MIN_Z = 0.04;
const EYES = { x: 0.041, y: -0.002, radiusX: 0.0105, radiusY: 0.0155 };
const GLINT = { x: 0.003, y: 0.004, radius: 0.0034 };
const BROW = { x: 0.002, y: 0.032, halfLength: 0.013, curvature: 15, halfWidth: 0.0032 };
const SMILE = { y: -0.066, halfLength: 0.029, curvature: 18, halfWidth: 0.0038 };

export function measureCranium(x: number, y: number, z: number): number {
  return measureEllipsoid(x, y - CRANIUM.centerY, z, CRANIUM.radii);
}

/** Returns the height above the tilted plane of the headband. */
export function getHairlineHeight(y: number, z: number): number {
  return (y - HAIRLINE.y) * HAIRLINE.normalY + z * HAIRLINE.normalZ;
}

const measureHead = cacheField((x, y, z) => {
  const jaw = measureEllipsoid(x, y - JAW.y, z - JAW.z, JAW.radii);
  const nose = measureEllipsoid(x, y - NOSE.y, z - NOSE.z, NOSE.radii);
  const ear = measureEllipsoid(Math.abs(x) - EAR.x, y - EAR.y, z - EAR.z, EAR.radii);
  const hollow = getLength(Math.abs(x) - EAR_HOLLOW.x, y - EAR.y, z - EAR_HOLLOW.z);
  const face = smoothMin(smoothMin(measureCranium(x, y, z), jaw, JAW.blend), nose, NOSE.blend);
  return smoothMin(face, smoothMax(ear, EAR_HOLLOW.radius - hollow, EAR_BLEND), EAR_BLEND);
}, 0.2);

function getFaceMaterial(x: number, y: number, materials: AthleteMaterials): Material {
  const eyeX = Math.abs(x) - EYES.x;
  if (getLength(eyeX / EYES.radiusX, (y - EYES.y) / EYES.radiusY, 0) < 1) {
    const glintDistance = getLength(Math.sign(x) * eyeX - GLINT.x, y - GLINT.y, 0);
    return glintDistance < GLINT.radius ? TRIM : EYE;
  }
  const browX = Math.max(0, Math.abs(eyeX - BROW.x) - BROW.halfLength);
  const browY = y - BROW.y + BROW.curvature * eyeX * eyeX;
  if (getLength(browX, browY, 0) < BROW.halfWidth) return materials.hair;
  const smileX = Math.max(0, Math.abs(x) - SMILE.halfLength);
  const smileY = y - SMILE.y - SMILE.curvature * x * x;
  return getLength(smileX, smileY, 0) < SMILE.halfWidth ? MOUTH : materials.skin;
}

const HEADBAND_SHAPE: RigidShape = {
  name: 'headband',
  radius: 0.15,
  getDistance: (x, y, z) =>
    smoothMax(
      measureCranium(x, y, z) - HEADBAND.thickness,
      Math.abs(getHairlineHeight(y, z) - HEADBAND.height) - HEADBAND.halfWidth,
      HEADBAND.rounding,
    ),
  getMaterial: () => TRIM,
};

export function buildHeadParts(skeleton: Skeleton, materials: AthleteMaterials): Part[] {
  const neckEnd = transformPoint(skeleton.skull, [0, NECK.endInSkull, 0]);
  const neck = new Capsule(skeleton.neck.origin, neckEnd, NECK);
  const headShape: RigidShape = {
    name: 'head',
    radius: 0.22,
    getDistance: measureHead,
    getMaterial: (x, y, z) => (z < FACE_MIN_Z ? materials.skin : getFaceMaterial(x, y, materials)),
  };
  const head = createRigidPart(headShape, skeleton.head);
  const headWithNeck: Part = {
    ...head,
    getDistance: (x, y, z) =>
      smoothMin(head.getDistance(x, y, z), neck.getDistance(x, y, z), NECK.blend),
  };
  return [headWithNeck, createRigidPart(HEADBAND_SHAPE, skeleton.head)];
}
