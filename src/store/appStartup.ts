import { last } from 'es-toolkit';

import { registerServices } from '@services/registry';
import type { Services } from '@services/types';

import {
  loadCrashReport,
  recordCrash,
  registerCrashContext,
  type CrashContext,
} from './crashReportStore';
import { useGenerationStore } from './generationStore';
import { useHintStore } from './hintStore';
import { persistInputDrafts } from './inputDraftPersistence';
import { useLibraryStore } from './libraryStore';
import { useMapStore } from './mapStore';
import { useSettingsStore } from './settingsStore';

function getCrashContext(): CrashContext {
  const openMap = last(useMapStore.getState().openMaps);
  return {
    project: openMap?.project ?? useGenerationStore.getState().generation?.project,
    map: openMap?.map,
    libraryProjects: useLibraryStore.getState().projects,
  };
}

/** Connects the stores to `services` and loads what the first screen needs. Never rejects. */
export async function startApp(services: Services): Promise<void> {
  registerServices(services);
  registerCrashContext(getCrashContext);
  services.errorMonitor.setListener(recordCrash);
  // An unreadable preference falls back to its default, and must not block the launch.
  await Promise.allSettled([
    useSettingsStore.persist.rehydrate(),
    useHintStore.persist.rehydrate(),
    loadCrashReport(),
    persistInputDrafts(),
  ]);
}
