import { useContext, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ColorToken } from '@/ui/theme/palette';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { useColor } from '@/ui/theme/useColor';

import { Graphic } from './Graphic';

const SHAPES = [
  'M12 5l10 8v7l-10-8-10 8v-7z',
  'M11 4h2a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2h-2a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2z',
  'M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8z',
];
const COLORS: ColorToken[] = [
  'accent',
  'blockWarmup',
  'blockStrength',
  'blockPlyo',
  'blockCooldown',
];
const COLORS_ON_ACCENT: ColorToken[] = ['ink', 'blockPlyo', 'blockStrength', 'white', 'ink'];

type ConfettiPieceProps = { index: number };

/** Consecutive indexes cycle through the shapes, colors and sizes. */
export function ConfettiPiece({ index }: ConfettiPieceProps): ReactElement {
  const colors = useContext(SurfaceContext) === 'accent' ? COLORS_ON_ACCENT : COLORS;
  const fill = useColor(colors[index % colors.length] ?? 'primary');
  return (
    <Graphic size={18 + (index % 7) * 2} viewBoxSize={24}>
      <Path d={SHAPES[index % SHAPES.length]} fill={fill} />
    </Graphic>
  );
}
