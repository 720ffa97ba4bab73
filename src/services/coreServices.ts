import type { FileSystem } from '@storage/fileSystem';
import { createProjectStore } from '@storage/projectStore';

import { createGenerator } from './generator';
import { createJobRunner, type JobChannel } from './jobRunner';
import type { Services } from './types';

export type CoreServices = Pick<Services, 'jobRunner' | 'generator' | 'projectStore'>;

/** The services that are the app's own code, on top of a background thread and a file system. */
export function createCoreServices(
  jobChannel: JobChannel,
  fileSystem: FileSystem,
  createId: () => string,
): CoreServices {
  const jobRunner = createJobRunner(jobChannel);
  return {
    jobRunner,
    generator: createGenerator(jobRunner),
    projectStore: createProjectStore({
      fileSystem,
      createId,
      findMapDefects: (map, signal) => jobRunner.run('findMapDefects', map, { signal }),
    }),
  };
}
