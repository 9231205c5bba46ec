import type { BodySide } from '../rig/skeleton';
import { Capsule } from './Capsule';
import { smoothMin, smoothStep } from './fields';
import { ACCENT, TRIM, type Material } from './materials';
import type { Part } from './part';

const THIGH = { startRadius: 0.066, endRadius: 0.047, bulge: 0.003 };
const SHIN = { startRadius: 0.045, endRadius: 0.029, bulge: 0.008 };
const KNEE_BLEND = 0.008;
/** Offsets are measured down the shin from the knee. */
const SOCK = { start: 0.214, edge: 0.003, thickness: 0.003, stripeStart: 0.232, stripeEnd: 0.248 };

export function buildLegPart(side: BodySide, skin: Material): Part {
  const thigh = new Capsule(side.hip, side.knee, THIGH);
  const shin = new Capsule(side.knee, side.ankle, SHIN);
  return {
    name: `leg${side.name}`,
    center: side.knee,
    radius: 0.43,
    getDistance: (x, y, z) => {
      const sockOffset = shin.getAxialOffset(x, y, z) - SOCK.start;
      const sock = SOCK.thickness * smoothStep(-SOCK.edge, SOCK.edge, sockOffset);
      return smoothMin(thigh.getDistance(x, y, z), shin.getDistance(x, y, z) - sock, KNEE_BLEND);
    },
    getMaterial: (x, y, z) => {
      const offset = shin.getAxialOffset(x, y, z);
      const isOnThigh = thigh.getDistance(x, y, z) < shin.getDistance(x, y, z);
      if (isOnThigh || offset < SOCK.start) return skin;
      return offset > SOCK.stripeStart && offset < SOCK.stripeEnd ? ACCENT : TRIM;
    },
  };
}
