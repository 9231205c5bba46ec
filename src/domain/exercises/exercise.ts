export const SPORTS = [
  'soccer',
  'basketball',
  'football',
  'baseball',
  'tennis',
  'swimming',
  'volleyball',
  'lacrosse',
  'hockey',
  'wrestling',
  'track',
  'general',
] as const;
export type Sport = (typeof SPORTS)[number];

export const GOALS = ['faster', 'strength', 'endurance', 'fun'] as const;
export type Goal = (typeof GOALS)[number];

/** In ascending order of age. */
export const AGE_BANDS = ['8-10', '11-13', '14-17'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const GEAR_IDS = [
  'bodyweight',
  'dumbbells',
  'bands',
  'jump-rope',
  'kettlebell',
  'medicine-ball',
  'pull-up-bar',
] as const;
export type Gear = (typeof GEAR_IDS)[number];

/** In play order. */
export const BLOCK_TYPES = ['warmup', 'strength', 'plyo', 'cooldown'] as const;
export type BlockType = (typeof BLOCK_TYPES)[number];

export const UNITS = ['reps', 'seconds'] as const;
export type Unit = (typeof UNITS)[number];

export type ExerciseGroup =
  | 'raise'
  | 'mobilise'
  | 'activate'
  | 'legs'
  | 'upper'
  | 'trunk'
  | 'grounded'
  | 'jump'
  | 'stretch'
  | 'breathe';

/** `alternate` changes side every rep; `switch` changes side once, at half time. */
export type SideMode = 'none' | 'alternate' | 'switch';

export type ExerciseVariant = {
  gear: Gear;
  name: string;
  /** How to use the gear. It is shown together with the three movement cues. */
  cue: string;
  minAgeBand: AgeBand;
  /** True when the variant adds weight or resistance. */
  isLoaded: boolean;
  animationAsset: string;
  /** Each of these replaces the exercise's text where that text would be wrong for the variant. */
  cues?: string[];
  easierOption?: string;
  harderOption?: string;
};

export type Exercise = {
  id: string;
  name: string;
  blockType: BlockType;
  group: ExerciseGroup;
  sports: Sport[];
  goals: Goal[];
  /** Empty for a bodyweight exercise. */
  gearRequired: Gear[];
  variants: ExerciseVariant[];
  minAgeBand: AgeBand;
  unit: Unit;
  /** Covers both sides of a per-side exercise. */
  baseAmount: number;
  sideMode: SideMode;
  animationAsset: string;
  cues: string[];
  easierOption: string;
  harderOption: string;
};
