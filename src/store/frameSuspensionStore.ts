import { create } from 'zustand';

export const useFrameSuspensionStore = create(() => ({ isSuspended: false }));

/** While `runTask` runs, map canvases free their frames and show only their small backdrops. */
export async function withFramesSuspended<Result>(runTask: () => Promise<Result>): Promise<Result> {
  useFrameSuspensionStore.setState({ isSuspended: true });
  try {
    return await runTask();
  } finally {
    useFrameSuspensionStore.setState({ isSuspended: false });
  }
}
