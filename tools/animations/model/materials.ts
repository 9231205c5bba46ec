import { Color } from 'three';

import type { Athlete } from '../rig/clip';

/** `color` is linear. `scatter` is how much the shade is warmed, as on skin. */
export type Material = { color: Color; gloss: number; scatter: number };

function createMaterial(hex: string, gloss = 0.03, scatter = 0): Material {
  return { color: new Color(hex), gloss, scatter };
}

export const ACCENT = createMaterial('#FF5226', 0.02, 0.3);
export const TRIM = createMaterial('#FBFAF6');
export const NAVY = createMaterial('#28304A', 0.04);
export const EYE = createMaterial('#21171A', 0.15);
export const MOUTH = createMaterial('#5C2320');
export const GEAR = createMaterial('#17948F', 0.25);
export const STEEL = createMaterial('#3B4252', 0.3);
export const POST = createMaterial('#B9B6B2', 0.1);

export type AthleteMaterials = { skin: Material; hair: Material };

export const ATHLETE_MATERIALS: Record<Athlete, AthleteMaterials> = {
  curls: { skin: createMaterial('#CE9164', 0.07, 1), hair: createMaterial('#38251F') },
  puffs: { skin: createMaterial('#9E6642', 0.07, 1), hair: createMaterial('#2B1E1D') },
  bun: { skin: createMaterial('#EDB893', 0.07, 1), hair: createMaterial('#7A4522') },
};
