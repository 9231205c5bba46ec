import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColor, type Color } from './theme/useColor';

const MAX_SEGMENT_COUNT = 7;

type ProgressBarProps = { value: number; total: number; height?: number; color?: Color };

/** Decorative: state the progress in text beside it. A `total` of 2 to 7 is drawn as segments. */
export function ProgressBar({
  value,
  total,
  height = 8,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const fillColor = useColor(color);
  const trackColor = useColor('trackFill');

  if (total > 1 && total <= MAX_SEGMENT_COUNT) {
    return (
      <View aria-hidden className="flex-row gap-0.75 self-stretch" style={{ height }}>
        {Array.from({ length: total }, (_, index) => (
          <View
            key={index}
            className="flex-1 rounded-full"
            style={{ backgroundColor: index < value ? fillColor : trackColor }}
          />
        ))}
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className="flex-row self-stretch rounded-full"
      style={{ height, backgroundColor: trackColor }}
    >
      {value > 0 && (
        <View
          className="rounded-full"
          style={{ flex: value, minWidth: height, backgroundColor: fillColor }}
        />
      )}
      <View style={{ flex: Math.max(0, total - value) }} />
    </View>
  );
}
