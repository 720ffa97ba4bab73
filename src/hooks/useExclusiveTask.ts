import { useEffect, useRef, useState } from 'react';

import { hideToast, showErrorToast } from '@store/toastStore';

interface ExclusiveTask {
  isBusy: boolean;
  /** Does nothing while another task is running. */
  runTask: (task: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Runs one task at a time and passes its failure to `onError`. Unmounting the caller aborts it. */
export function useExclusiveTask(
  onError: (error: unknown) => void = showErrorToast,
): ExclusiveTask {
  const [isBusy, setIsBusy] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: ExclusiveTask['runTask'] = async (task) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setIsBusy(true);
    // The Undo of an earlier toast would change the map under the task.
    hideToast();
    await task(controllerRef.current.signal).catch(onError);
    controllerRef.current = undefined;
    setIsBusy(false);
  };

  return { isBusy, runTask, cancelTask: () => controllerRef.current?.abort() };
}
