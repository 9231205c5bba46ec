import { createContext } from 'react';

/** Called on every press of a control. The app provides the selection haptic. */
export const PressFeedbackContext = createContext<() => void>(() => undefined);
