import { createContext } from 'react';

/** The system's color scheme. `App` subscribes to it once, so no text or icon needs a listener. */
export const ThemeContext = createContext<'light' | 'dark'>('light');
