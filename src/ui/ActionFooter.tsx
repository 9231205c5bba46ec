import { clsx } from 'clsx';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SurfaceContext } from './theme/SurfaceContext';
import { useBottomInset } from './useBottomInset';

type ActionFooterProps = { hasSurface?: boolean; children: ReactNode };

export function ActionFooter({ hasSurface = false, children }: ActionFooterProps): ReactElement {
  const parentSurface = useContext(SurfaceContext);
  return (
    <SurfaceContext value={hasSurface ? 'surface' : parentSurface}>
      <View
        // The negative margin lets content scroll under the rounded corners.
        className={clsx(
          'gap-3 px-4 pt-3',
          hasSurface && '-mt-7 rounded-t-hero bg-surface shadow-footer',
        )}
        style={{ paddingBottom: useBottomInset() + 6 }}
      >
        {children}
      </View>
    </SurfaceContext>
  );
}
