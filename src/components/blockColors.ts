import type { BlockType } from '@/domain/exercises/exercise';
import type { ColorToken } from '@/ui/theme/palette';

/** `fill` is for shapes; `text` is the shade that is legible on the background and on cards. */
export const BLOCK_COLORS: Record<BlockType, { fill: ColorToken; text: ColorToken }> = {
  warmup: { fill: 'blockWarmup', text: 'blockWarmupText' },
  strength: { fill: 'blockStrength', text: 'blockStrengthText' },
  plyo: { fill: 'blockPlyo', text: 'blockPlyoText' },
  cooldown: { fill: 'blockCooldown', text: 'blockCooldownText' },
};
