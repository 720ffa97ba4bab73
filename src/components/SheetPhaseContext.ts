import { createContext } from 'react';

/** Undefined outside a sheet. */
export const SheetPhaseContext = createContext<'opening' | 'open' | undefined>(undefined);
