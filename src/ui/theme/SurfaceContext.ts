import { createContext } from 'react';

import type { Surface } from './surfaces';

/** The surface behind a subtree. Screens, cards, sheets and dialogs provide it. */
export const SurfaceContext = createContext<Surface>('background');
