import { createCoreServices } from '@services/coreServices';
import { createImageSource } from '@services/device/imageSource';
import type { Services } from '@services/types';

import { createFixedPermissions } from '../fixedPermissions';
import { inlinePngEncoder } from '../inlinePngEncoder';
import { createRecordingMail } from '../recordingMail';
import { browserFilePicker, createBrowserExporter, createBrowserFileSystem } from './browserFiles';
import { previewErrorMonitor } from './previewErrorMonitor';
import { createPreviewGenerator } from './previewGenerator';
import { createWorkerJobChannel } from './workerJobChannel';

/** The real generator and project store, with stand-ins for the device. `query` selects faults. */
export function createPreviewServices(query: URLSearchParams): Services {
  const core = createCoreServices(createWorkerJobChannel(), createBrowserFileSystem(query), () =>
    crypto.randomUUID(),
  );
  return {
    ...core,
    generator: createPreviewGenerator(core.generator, query),
    pngEncoder: inlinePngEncoder,
    exporter: createBrowserExporter(query),
    filePicker: browserFilePicker,
    mail: createRecordingMail({ hasAccount: query.get('mail') !== 'noAccount' }),
    permissions: createFixedPermissions({
      camera: query.get('camera'),
      photos: query.get('photos'),
    }),
    imageSource: createImageSource((uri) => URL.revokeObjectURL(uri)),
    errorMonitor: previewErrorMonitor,
  };
}
