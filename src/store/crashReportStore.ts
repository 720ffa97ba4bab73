import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop, pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

import { getErrorCode } from '@model/errors';
import type { MapProject } from '@model/project';
import type { WorldMap } from '@model/worldMap';
import { APP_VERSION } from '@utils/appVersion';
import { describeError } from '@utils/describeError';

const STORAGE_KEY = 'crashReport';
const REPORTED_PARAMS = ['seed', 'size', 'massifStrength', 'inlandRanges', 'windDirDeg'] as const;

const crashReportSchema = z.object({ id: z.string(), createdAt: z.string(), text: z.string() });
export type CrashReport = z.infer<typeof crashReportSchema>;

type CrashSource = 'render' | 'uncaughtError' | 'unhandledRejection' | 'generator' | 'action';

/** The map that the user was working on, and the others whose names a report must leave out. */
export interface CrashContext {
  project?: MapProject;
  map?: WorldMap;
  libraryProjects?: MapProject[];
}

/** Holds the latest report. It leaves the device only through the user's own mail action. */
export const useCrashReportStore = create<{ report?: CrashReport }>(() => ({}));

let getDefaultContext = (): CrashContext => ({});

/** The stores that know the current map report errors themselves, so importing them is a cycle. */
export function registerCrashContext(getContext: () => CrashContext): void {
  getDefaultContext = getContext;
}

function listPrivateTexts({ project, map, libraryProjects = [] }: CrashContext): string[] {
  const entityLists: { name?: string; note?: string }[][] = [
    libraryProjects,
    project ? [project] : [],
  ];
  if (map) {
    const { countries, provinces, commanderies, settlements } = map.politics;
    const { rivers, lakes, features } = map.terrain;
    entityLists.push(countries, provinces, commanderies, settlements);
    entityLists.push(rivers, lakes, features, map.landmarks);
  }
  return entityLists.flat().flatMap(({ name = '', note = '' }) => [name, note]);
}

function describeProject(project: MapProject): string[] {
  return [
    `Mode: ${project.mode}`,
    `Parameters: ${JSON.stringify(pick(project.params, REPORTED_PARAMS))}`,
    ...(project.regionRect ? [`Region: ${JSON.stringify(project.regionRect)}`] : []),
    `Name language: ${project.nameLanguage}`,
    `Sea level: ${project.seaLevel} m`,
    `Generator version: ${project.generatorVersion}`,
  ];
}

/** Stores a report without the user's names, notes or images. A failed write does not reject. */
export async function recordCrash(
  source: CrashSource,
  error: unknown,
  context = getDefaultContext(),
): Promise<void> {
  const createdAt = new Date().toISOString();
  const text = [
    `Landfold ${APP_VERSION}`,
    `System: ${Platform.OS} ${Platform.Version}`,
    `Time: ${createdAt}`,
    `Source: ${source}`,
    ...(context.project ? describeProject(context.project) : []),
    '',
    describeError(error, listPrivateTexts(context)),
  ].join('\n');
  const report = { id: randomUUID(), createdAt, text };
  useCrashReportStore.setState({ report });
  // A rejection here would be reported as another crash, without end.
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(report)).catch(noop);
}

/** Stores a report for a caught error, unless it is an expected failure with its own message. */
export function recordUnexpectedError(error: unknown): void {
  if (!getErrorCode(error)) void recordCrash('action', error);
}

export async function loadCrashReport(): Promise<void> {
  const storedText = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedText === null) return;
  useCrashReportStore.setState({ report: crashReportSchema.parse(JSON.parse(storedText)) });
}
