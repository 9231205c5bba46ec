import type { ReactElement } from 'react';
import type { BlockType } from '@/domain/exercises/exercise';
import { IconTile } from '@/ui/IconTile';
import { BLOCK_COLORS } from './blockColors';
import { BLOCK_ICONS } from './icons';

type BlockIconProps = { blockType: BlockType; size: number };

export function BlockIcon({ blockType, size }: BlockIconProps): ReactElement {
  return (
    <IconTile
      icon={BLOCK_ICONS[blockType]}
      fill={BLOCK_COLORS[blockType].fill}
      color="ink"
      size={size}
    />
  );
}
