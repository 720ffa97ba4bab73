import { create } from 'zustand';

export const useSheetStore = create(() => ({ modalSheetCount: 0 }));

function changeModalSheetCount(change: number): void {
  useSheetStore.setState(({ modalSheetCount }) => ({ modalSheetCount: modalSheetCount + change }));
}

/** Counts a sheet that blocks the screen behind it, until the returned function is called. */
export function registerModalSheet(): () => void {
  changeModalSheetCount(1);
  return () => changeModalSheetCount(-1);
}
