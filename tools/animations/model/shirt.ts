import { SPINE_JOINT_Y } from '../rig/dimensions';
import type { BodySide, Skeleton } from '../rig/skeleton';
import { createChildTransform, mirrorPoint, transformPoint } from '../rig/transforms';
import { Capsule } from './Capsule';
import { getLength, measureEllipsoid, smoothMax, smoothMin, smoothStep } from './fields';
import { LocalSpace } from './LocalSpace';
import { ACCENT, TRIM, type Material } from './materials';
import { createRigidPart, type Part, type RigidShape } from './part';

const SPINE_BLEND_RANGE = 0.14;
const WAIST = { halfWidth: 0.124, halfDepth: 0.089 };
const HEM = { y: 0.058, rounding: 0.01, width: 0.028, depth: 0.021, z: -0.004, endY: 0.2 };
const RIBS = { width: 0.008, depth: 0.007, z: 0.004, startY: 0.14, endY: 0.32 };
const DOME = { y: 0.3, height: 0.14 };
const YOKE = { startRadius: 0.052, endRadius: 0.043, blend: 0.016 };
const YOKE_START = [0.03, 0.385, -0.008] as const;
const SLEEVE = { startRadius: 0.045, endRadius: 0.054, length: 0.125, rounding: 0.008 };
const SLEEVE_BLEND = { cuff: 0.002, shoulder: 0.008, length: 0.1 };
const CUFF_START = 0.106;
const CHEVRON = { upperY: 0.335, lowerY: 0.298, slope: 0.62, halfWidth: 0.044, halfHeight: 0.011 };
const COLLAR = { radius: 0.048, thickness: 0.0105, tilt: 0.22 };
const COLLAR_IN_CHEST = [0, 0.432, -0.002] as const;

const COLLAR_SHAPE: RigidShape = {
  name: 'collar',
  radius: 0.08,
  getDistance: (x, y, z) =>
    getLength(getLength(x, 0, z) - COLLAR.radius, y + z * COLLAR.tilt, 0) - COLLAR.thickness,
  getMaterial: () => TRIM,
};

type Shoulder = { yoke: Capsule; sleeve: Capsule };

function measureSleeve(sleeve: Capsule, x: number, y: number, z: number): number {
  const cut = sleeve.getAxialOffset(x, y, z) - SLEEVE.length;
  return smoothMax(sleeve.getDistance(x, y, z), cut, SLEEVE.rounding);
}

/** An elliptical column in coordinates that blend from the pelvis to the chest. */
class Shirt {
  private readonly pelvis: LocalSpace;
  private readonly chest: LocalSpace;
  private readonly left: Shoulder;
  private readonly right: Shoulder;
  // Scratch values of the last measureTorso call.
  private readonly local = { x: NaN, y: NaN, z: NaN };
  private readonly radii = { x: NaN, y: DOME.height, z: NaN };

  constructor({ pelvis, chest, sides }: Skeleton) {
    const createShoulder = ({ sign, shoulder, elbow }: BodySide): Shoulder => ({
      yoke: new Capsule(transformPoint(chest, mirrorPoint(YOKE_START, sign)), shoulder, YOKE),
      sleeve: new Capsule(shoulder, elbow, SLEEVE),
    });
    this.pelvis = new LocalSpace(pelvis);
    this.chest = new LocalSpace(chest);
    this.left = createShoulder(sides[0]);
    this.right = createShoulder(sides[1]);
  }

  getDistance(x: number, y: number, z: number): number {
    const torso = this.measureTorso(x, y, z);
    const { yoke, sleeve } = this.local.x > 0 ? this.left : this.right;
    const sleeveDistance = measureSleeve(sleeve, x, y, z);
    if (this.local.y < SPINE_JOINT_Y) return Math.min(torso, sleeveDistance);
    const nearShoulder = smoothStep(SLEEVE_BLEND.length, 0, sleeve.getAxialOffset(x, y, z));
    const blend = SLEEVE_BLEND.cuff + SLEEVE_BLEND.shoulder * nearShoulder;
    const body = smoothMin(torso, yoke.getDistance(x, y, z), YOKE.blend);
    return smoothMin(body, sleeveDistance, blend);
  }

  getMaterial(x: number, y: number, z: number): Material {
    const torso = this.measureTorso(x, y, z);
    const { local } = this;
    const { sleeve } = local.x > 0 ? this.left : this.right;
    if (measureSleeve(sleeve, x, y, z) < torso) {
      return sleeve.getAxialOffset(x, y, z) > CUFF_START ? TRIM : ACCENT;
    }
    const height = local.y + CHEVRON.slope * Math.abs(local.x);
    const gap = Math.min(Math.abs(height - CHEVRON.upperY), Math.abs(height - CHEVRON.lowerY));
    const isOnChest = local.z > 0 && Math.abs(local.x) < CHEVRON.halfWidth;
    return isOnChest && gap < CHEVRON.halfHeight ? TRIM : ACCENT;
  }

  private measureTorso(x: number, y: number, z: number): number {
    const { pelvis, chest, local, radii } = this;
    const pelvisY = pelvis.y.project(x, y, z);
    const chestY = chest.y.project(x, y, z);
    const spineOffset = (pelvisY + chestY) / 2 - SPINE_JOINT_Y;
    const weight = smoothStep(-SPINE_BLEND_RANGE, SPINE_BLEND_RANGE, spineOffset);
    local.x = pelvis.x.project(x, y, z) * (1 - weight) + chest.x.project(x, y, z) * weight;
    local.y = pelvisY * (1 - weight) + chestY * weight;
    local.z = pelvis.z.project(x, y, z) * (1 - weight) + chest.z.project(x, y, z) * weight;

    const flare = smoothStep(HEM.endY, 0, local.y);
    const ribs = smoothStep(RIBS.startY, RIBS.endY, local.y);
    radii.x = WAIST.halfWidth + HEM.width * flare + RIBS.width * ribs;
    radii.z = WAIST.halfDepth + HEM.depth * flare + RIBS.depth * ribs;
    const depth = local.z - HEM.z * flare - RIBS.z * ribs;
    const column = measureEllipsoid(local.x, Math.max(0, local.y - DOME.y), depth, radii);
    return smoothMax(column, HEM.y - local.y, HEM.rounding);
  }
}

export function buildShirtParts(skeleton: Skeleton): Part[] {
  const shirt = new Shirt(skeleton);
  return [
    {
      name: 'shirt',
      center: transformPoint(skeleton.chest, [0, 0.28, 0]),
      radius: 0.36,
      getDistance: (x, y, z) => shirt.getDistance(x, y, z),
      getMaterial: (x, y, z) => shirt.getMaterial(x, y, z),
    },
    createRigidPart(COLLAR_SHAPE, createChildTransform(skeleton.chest, COLLAR_IN_CHEST)),
  ];
}
