import { useExclusiveTask } from '@hooks/useExclusiveTask';
import type { WorldMap } from '@model/worldMap';
import { showChangeToast } from '@screens/editing/changeToasts';
import { commitChange, getLatestMap, useOpenMap } from '@store/mapStore';

interface PlaceChange {
  /** With its secrets and notes, whichever view is shown. */
  map: WorldMap;
  isSaving: boolean;
  /** Saves what `edit` returns as an undoable change. `onSaved` runs only if that succeeds. */
  saveChange: (
    edit: (latestMap: WorldMap) => WorldMap,
    message: string,
    onSaved?: () => void,
  ) => Promise<void>;
}

export function usePlaceChange(): PlaceChange {
  const { project, map } = useOpenMap();
  const { isBusy, runTask } = useExclusiveTask();
  return {
    map,
    isSaving: isBusy,
    saveChange: (edit, message, onSaved) =>
      runTask(async () => {
        await commitChange(project.id, edit(await getLatestMap(project.id)), 'place');
        showChangeToast(project.id, message);
        onSaved?.();
      }),
  };
}
