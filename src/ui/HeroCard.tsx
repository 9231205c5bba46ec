import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SurfaceContext } from './theme/SurfaceContext';

const SURFACE_CLASSES = { inverse: 'bg-surface-inverse shadow-hero', accent: 'bg-accent' };

type HeroCardProps = ViewProps & {
  surface?: keyof typeof SURFACE_CLASSES;
  /** Pass false to set the padding in `className`: conflicting classes are not merged. */
  isPadded?: boolean;
};

export function HeroCard({
  surface = 'inverse',
  isPadded = true,
  className,
  ...viewProps
}: HeroCardProps): ReactElement {
  return (
    <SurfaceContext value={surface}>
      <View
        {...viewProps}
        className={clsx('rounded-hero', SURFACE_CLASSES[surface], isPadded && 'p-4', className)}
      />
    </SurfaceContext>
  );
}
