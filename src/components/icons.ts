import type { BlockType, Gear, Goal, Sport } from '@/domain/exercises/exercise';
import type { IconName } from '@/ui/icons/iconName';

export const SPORT_ICONS: Record<Sport, IconName> = {
  soccer: 'soccer',
  basketball: 'basketball',
  football: 'football',
  baseball: 'baseball',
  tennis: 'tennis',
  swimming: 'swim',
  volleyball: 'volleyball',
  lacrosse: 'lacrosse',
  hockey: 'hockey-sticks',
  wrestling: 'kabaddi',
  track: 'run-fast',
  general: 'whistle',
};

export const GOAL_ICONS: Record<Goal, IconName> = {
  faster: 'lightning-bolt',
  strength: 'arm-flex',
  endurance: 'heart-pulse',
  fun: 'party-popper',
};

export const GEAR_ICONS: Record<Gear, IconName> = {
  bodyweight: 'human-handsup',
  dumbbells: 'dumbbell',
  bands: 'bands',
  'jump-rope': 'jump-rope',
  kettlebell: 'kettlebell',
  'medicine-ball': 'medicine-ball',
  'pull-up-bar': 'pull-up-bar',
};

export const BLOCK_ICONS: Record<BlockType, IconName> = {
  warmup: 'white-balance-sunny',
  strength: 'weight-lifter',
  plyo: 'chevron-double-up',
  cooldown: 'waves',
};
