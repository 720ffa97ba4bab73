import type { TFunction } from 'i18next';

import { MAP_SIZES, type MapProject, type MapSize } from '@model/project';

/** The next smaller size, if the map has one and a lack of memory may be why it failed. */
export function getSuggestedSize({ params, failureReason }: MapProject): MapSize | undefined {
  const isMemoryRelated = failureReason === 'outOfMemory' || failureReason === 'interrupted';
  if (!isMemoryRelated || !params.size) return undefined;
  return MAP_SIZES[MAP_SIZES.indexOf(params.size) - 1];
}

export function getFailureMessage(t: TFunction, project: MapProject): string {
  const reason = t(`create.failure.${project.failureReason ?? 'unknown'}`);
  return getSuggestedSize(project) ? `${reason}\n${t('create.failure.smallerSizeAdvice')}` : reason;
}
