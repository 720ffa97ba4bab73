import { create } from 'zustand';

interface OpenSheet {
  /** A modal sheet blocks the screen. Any other leaves the map usable above or beside it. */
  isModal: boolean;
  /** In points. */
  height: number;
}

const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Lists `sheet` as open until the returned function is called. */
export function registerSheet(sheet: OpenSheet): () => void {
  useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () =>
    useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
}

/** The height of the sheet that shares the screen with a map, in points; 0 if there is none. */
export function useMapSheetHeight(): number {
  return useSheetStore(({ sheets }) => sheets.find(({ isModal }) => !isModal)?.height ?? 0);
}

export function useHasModalSheet(): boolean {
  return useSheetStore(({ sheets }) => sheets.some(({ isModal }) => isModal));
}
