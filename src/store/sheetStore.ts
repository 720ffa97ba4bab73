import { create } from 'zustand';

/** A modal sheet blocks the screen behind it. The others leave the map usable above or beside them. */
export type SheetPlacement = 'modal' | 'bottom' | 'side';

/** The number of open sheets in each placement. */
export const useSheetStore = create<Record<SheetPlacement, number>>(() => ({
  modal: 0,
  bottom: 0,
  side: 0,
}));

function changeSheetCount(placement: SheetPlacement, change: number): void {
  useSheetStore.setState((counts) => ({ [placement]: counts[placement] + change }));
}

/** Counts an open sheet until the returned function is called. */
export function registerSheet(placement: SheetPlacement): () => void {
  changeSheetCount(placement, 1);
  return () => changeSheetCount(placement, -1);
}
