import { useEffect, useRef, useState } from 'react';

import { hideToast, showErrorToast } from '@store/toastStore';

interface ExclusiveTask<Name> {
  /** The name of the task that is running. */
  runningTask?: Name;
  runTask: (name: Name, task: (signal: AbortSignal) => Promise<void>) => Promise<void>;
}

/** Runs one task at a time and shows its failure. Unmounting the caller aborts it. */
export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [runningTask, setRunningTask] = useState<Name>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: ExclusiveTask<Name>['runTask'] = async (name, task) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setRunningTask(name);
    // The Undo of an earlier toast would change the map under the task.
    hideToast();
    await task(controllerRef.current.signal).catch(showErrorToast);
    controllerRef.current = undefined;
    setRunningTask(undefined);
  };
  return { runningTask, runTask };
}
