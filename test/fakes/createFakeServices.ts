import { randomUUID } from 'node:crypto';

import { jobHost } from '@jobs/index';
import { createCoreServices } from '@services/coreServices';
import type { Services } from '@services/types';

import { createFixedPermissions } from '../../dev/fixedPermissions';
import { createInlineJobChannel } from '../../dev/inlineJobChannel';
import { inlinePngEncoder } from '../../dev/inlinePngEncoder';
import { createKeyValueFileSystem } from '../../dev/keyValueFileSystem';
import { createRecordingMail } from '../../dev/recordingMail';
import { createFakeExporter } from './fakeExporter';
import { createFakeGenerator } from './fakeGenerator';
import { createFakeImageSource } from './fakeImageSource';

/** The real project store and jobs, in memory, with a fake for everything else. */
export function createFakeServices() {
  return {
    ...createCoreServices(
      createInlineJobChannel(jobHost),
      createKeyValueFileSystem(new Map()),
      randomUUID,
    ),
    generator: createFakeGenerator(),
    pngEncoder: inlinePngEncoder,
    exporter: createFakeExporter(),
    mail: createRecordingMail(),
    permissions: createFixedPermissions(),
    imageSource: createFakeImageSource(),
    errorMonitor: { setListener: jest.fn() },
    filePicker: { pickFile: async () => undefined },
  } satisfies Services;
}
