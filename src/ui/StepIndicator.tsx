import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type StepIndicatorProps = { stepNumber: number; stepCount: number; label: string };

export function StepIndicator({ stepNumber, stepCount, label }: StepIndicatorProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="flex-row gap-1.25">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-2 w-13 shrink rounded-full',
            index < stepNumber ? 'bg-selected' : 'bg-track',
          )}
        />
      ))}
    </View>
  );
}
