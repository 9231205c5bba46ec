import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

type GraphicProps = { size: number; viewBoxSize: number; children: ReactNode };

/** A square, decorative drawing: screen readers skip it and touches pass through it. */
export function Graphic({ size, viewBoxSize, children }: GraphicProps): ReactElement {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox={[0, 0, viewBoxSize, viewBoxSize].join(' ')}>
        {children}
      </Svg>
    </View>
  );
}
