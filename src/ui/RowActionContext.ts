import { createContext } from 'react';

type RowAction = { label: string; onActivate: () => void };

/** The screen reader's equivalent of a gesture that is attached around a pressable `ListRow`. */
export const RowActionContext = createContext<RowAction | undefined>(undefined);
