import type { CheckName } from '../rig/clip';

/** `subject` names the limb or the parts that were measured. */
export type Measurement = { check: CheckName; value: number; subject: string };

export const MM_PER_METRE = 1000;

export const DEFAULT_LIMITS: Record<CheckName, number> = {
  reachMm: 2,
  floorPenetrationMm: 5,
  slideMm: 1,
  limbOverlapMm: 15,
  propOverlapMm: 5,
  balanceMm: 40,
  dorsiflexionDeg: 40,
  wristBendDeg: 90,
};
