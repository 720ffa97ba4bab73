import { t } from 'i18next';
import { useState } from 'react';

import { forecastRegeneration } from '@editing/regenerationForecast';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { hasDryLand } from '@model/adjacency';
import type { VillageDensity } from '@model/politics';
import { getServices } from '@services/registry';
import { commitChange, getLatestMap, useOpenMap } from '@store/mapStore';
import { showToast } from '@store/toastStore';

import { showChangeToast } from './changeToasts';
import { confirmRegeneration } from './confirmRegeneration';

type TaskName = 'villages' | 'politics';

interface SettlementActions {
  runningTask?: TaskName;
  fillVillages: (density: VillageDensity) => Promise<void>;
  regeneratePolitics: () => Promise<void>;
}

/** The two actions of the Settlements sheet, on the open map. */
export function useSettlementActions(onSaved: () => void): SettlementActions {
  const { project, map: shownMap } = useOpenMap();
  const { isBusy, runTask } = useExclusiveTask();
  const [lastTask, setLastTask] = useState<TaskName>();
  const { jobRunner } = getServices();

  function fillVillages(density: VillageDensity): Promise<void> {
    return runTask(async (signal) => {
      setLastTask('villages');
      const map = await getLatestMap(project.id);
      const politics = await jobRunner.run('setVillageDensity', { map, density }, { signal });
      const addedCount = politics.settlements.length - map.politics.settlements.length;
      if (addedCount === 0) {
        // Saving an unchanged map would replace the revision that Undo restores.
        showToast({ message: t('editing.settlements.unchanged') });
        return;
      }
      await commitChange(project.id, { ...map, politics }, 'villages');
      const messageKey = addedCount > 0 ? 'added' : 'removed';
      showChangeToast(
        project.id,
        t(`editing.settlements.${messageKey}`, { count: Math.abs(addedCount) }),
      );
      onSaved();
    });
  }

  async function regeneratePolitics(): Promise<void> {
    const forecast = forecastRegeneration(shownMap, (id) => hasDryLand(shownMap.topology, id));
    if (!(await confirmRegeneration(forecast, project.viewSettings))) return;
    await runTask(async (signal) => {
      setLastTask('politics');
      const map = await getLatestMap(project.id);
      const politics = await jobRunner.run('regeneratePolitics', map, { signal });
      await commitChange(project.id, { ...map, politics }, 'politics');
      showChangeToast(project.id, t('editing.regenerate.done'));
      onSaved();
    });
  }

  return { runningTask: isBusy ? lastTask : undefined, fillVillages, regeneratePolitics };
}
