import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

/** Under this window width, divided by the font scale, labels no longer fit their columns. */
const MIN_SCALED_WIDTH = 310;

type GridProps = Pick<ViewProps, 'role' | 'aria-label'> & {
  columnCount: number;
  gap?: number;
  children: ReactNode;
};

/** Equal columns, of which it shows half at large font scales. */
export function Grid({ columnCount, gap = 6, children, ...viewProps }: GridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const rowLength = width / fontScale < MIN_SCALED_WIDTH ? Math.ceil(columnCount / 2) : columnCount;
  const cells = Children.toArray(children);

  return (
    <View {...viewProps} style={{ gap }}>
      {Array.from({ length: Math.ceil(cells.length / rowLength) }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap }}>
          {Array.from({ length: rowLength }, (_cell, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {cells[rowIndex * rowLength + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
