import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SurfaceContext } from './theme/SurfaceContext';

type CardProps = ViewProps & {
  /** Pass false to set the padding in `className`: conflicting classes are not merged. */
  isPadded?: boolean;
};

export function Card({ isPadded = true, className, ...viewProps }: CardProps): ReactElement {
  return (
    <SurfaceContext value="surface">
      <View
        {...viewProps}
        className={clsx('rounded-card bg-surface shadow-card', isPadded && 'p-4', className)}
      />
    </SurfaceContext>
  );
}
