import { t } from 'i18next';

import { forecastRegeneration } from '@editing/regenerationForecast';
import type { SeaLevelChange } from '@editing/seaLevel';
import type { SeaLevelProfile } from '@editing/seaLevelProfile';
import { getServices } from '@services/registry';
import { commitChange, getLatestMap, type OpenMap } from '@store/mapStore';

import { showChangeToast } from '../changeToasts';
import { confirmRegeneration } from '../confirmRegeneration';

/** With Re-place, says first what that will do at the new level. */
export async function confirmSeaLevelChange(
  { map, project }: OpenMap,
  { countyPeakElevations }: SeaLevelProfile,
  { seaLevel, shouldRegeneratePolitics }: SeaLevelChange,
): Promise<boolean> {
  if (!shouldRegeneratePolitics) return true;
  const isCountyDry = (countyId: number): boolean => countyPeakElevations[countyId] > seaLevel;
  return confirmRegeneration(
    forecastRegeneration({ ...map, seaLevel }, isCountyDry),
    project.viewSettings,
  );
}

function getResultMessage(levelChange: number): string {
  if (levelChange === 0) return t('editing.regenerate.done');
  const direction = levelChange > 0 ? 'raised' : 'lowered';
  return t(`editing.seaLevel.${direction}`, { count: Math.abs(levelChange) });
}

export async function applySeaLevel(
  projectId: string,
  change: SeaLevelChange,
  signal: AbortSignal,
): Promise<void> {
  const map = await getLatestMap(projectId);
  const changedParts = await getServices().jobRunner.run(
    'changeSeaLevel',
    { map, change },
    { signal },
  );
  const levelChange = change.seaLevel - map.seaLevel;
  await commitChange(
    projectId,
    { ...map, ...changedParts },
    levelChange === 0 ? 'politics' : 'seaLevel',
  );
  showChangeToast(projectId, getResultMessage(levelChange));
}
