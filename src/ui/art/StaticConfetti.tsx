import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfettiPiece } from './ConfettiPiece';
import { getConfettiLayout } from './getConfettiLayout';

const PIECE_SIZE = 24;

type StaticConfettiProps = {
  width: number;
  height: number;
  pieceCount: number;
  className?: string;
};

export function StaticConfetti({
  width,
  height,
  pieceCount,
  className,
}: StaticConfettiProps): ReactElement {
  return (
    <View className={clsx('pointer-events-none', className)} style={{ width, height }}>
      {Array.from({ length: pieceCount }, (_, index) => {
        const { x, y, rotationDeg } = getConfettiLayout(index);
        return (
          <View
            key={index}
            className="absolute"
            style={{
              left: x * (width - PIECE_SIZE),
              top: y * (height - PIECE_SIZE),
              transform: [{ rotate: `${String(rotationDeg)}deg` }],
            }}
          >
            <ConfettiPiece index={index} />
          </View>
        );
      })}
    </View>
  );
}
