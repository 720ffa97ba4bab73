import { create } from 'zustand';

import type { MapProject } from '@model/project';
import { getServices } from '@services/registry';
import type { ProjectListing } from '@storage/types';

import { isGenerationActive, useGenerationStore } from './generationStore';

interface LibraryState extends ProjectListing {
  status: 'loading' | 'ready' | 'failed';
  error?: unknown;
}

export const useLibraryStore = create<LibraryState>(() => ({
  status: 'loading',
  projects: [],
  unreadableProjects: [],
}));

/** Whether the project is being generated, or is about to be deleted after Cancel. */
function isTransient(project: MapProject): boolean {
  const { generation } = useGenerationStore.getState();
  if (project.status !== 'generating' || generation?.project.id !== project.id) return false;
  return generation.status === 'cancelled'
    ? generation.isNewProject
    : isGenerationActive(generation);
}

/** A record that says `generating` with no generation behind it was left by a killed app. */
function markIfInterrupted(project: MapProject): MapProject {
  if (project.status !== 'generating') return project;
  return { ...project, status: 'failed', failureReason: 'interrupted' };
}

/** Lists the stored maps again. A failure is in the store: the promise never rejects. */
export async function refreshLibrary(): Promise<void> {
  try {
    const { projects, unreadableProjects } = await getServices().projectStore.list();
    useLibraryStore.setState({
      status: 'ready',
      projects: projects.filter((project) => !isTransient(project)).map(markIfInterrupted),
      unreadableProjects,
    });
  } catch (error) {
    useLibraryStore.setState({ status: 'failed', error });
  }
}

export async function duplicateProject(id: string, name: string): Promise<void> {
  await getServices().projectStore.duplicate(id, name);
  await refreshLibrary();
}

export async function deleteProject(id: string, options: { keepRegions: boolean }): Promise<void> {
  await getServices().projectStore.delete(id, options);
  await refreshLibrary();
}
