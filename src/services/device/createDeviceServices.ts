import { randomUUID } from 'expo-crypto';
import { createWorkletRuntime, scheduleOnRuntime } from 'react-native-worklets';

import { createCoreServices } from '../coreServices';
import type { Services } from '../types';
import { createWorkletJobChannel, createWorkletPngEncoder } from './backgroundRuntime';
import { createDeviceErrorMonitor } from './deviceErrorMonitor';
import { deviceMail } from './deviceMail';
import { devicePermissions } from './devicePermissions';
import { deviceExporter } from './exporter';
import { deviceFilePicker } from './filePicker';
import { createDeviceFileSystem } from './fileSystem';
import { createImageSource } from './imageSource';
import { loadJobHost } from './loadJobHost.generated';
import { clearPhotoCache, deleteCachedPhoto } from './photoCache';

/** Call it once: a worklet runtime cannot be disposed of. */
export function createDeviceServices(): Services {
  const runtime = createWorkletRuntime({ name: 'jobs' });
  // Evaluating the jobs now keeps that time out of the first one.
  scheduleOnRuntime(runtime, loadJobHost);
  clearPhotoCache();
  return {
    ...createCoreServices(
      createWorkletJobChannel(runtime),
      createDeviceFileSystem('library'),
      randomUUID,
    ),
    pngEncoder: createWorkletPngEncoder(runtime),
    exporter: deviceExporter,
    filePicker: deviceFilePicker,
    mail: deviceMail,
    permissions: devicePermissions,
    imageSource: createImageSource(deleteCachedPhoto),
    errorMonitor: createDeviceErrorMonitor(),
  };
}
