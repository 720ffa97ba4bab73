import { randomUUID } from 'node:crypto';

import { jobHost } from '@jobs/index';
import { createCoreServices } from '@services/coreServices';
import type { Services } from '@services/types';

import { createInlineJobChannel } from '../../dev/inlineJobChannel';
import { createKeyValueFileSystem } from '../../dev/keyValueFileSystem';
import { createFakeExporter } from './fakeExporter';
import { createFakeGenerator } from './fakeGenerator';

/** The real project store and jobs, in memory, with a fake for everything else. */
export function createFakeServices() {
  return {
    ...createCoreServices(
      createInlineJobChannel(jobHost),
      createKeyValueFileSystem(new Map()),
      randomUUID,
    ),
    generator: createFakeGenerator(),
    pngEncoder: { encode: async (image) => image.encodeToBytes() },
    exporter: createFakeExporter(),
    filePicker: { pickFile: async () => undefined },
  } satisfies Services;
}
