import { randomUUID } from 'expo-crypto';
import { createWorkletRuntime } from 'react-native-worklets';

import { createCoreServices } from '../coreServices';
import type { Services } from '../types';
import { createWorkletJobChannel, createWorkletPngEncoder } from './backgroundRuntime';
import { deviceExporter } from './exporter';
import { deviceFilePicker } from './filePicker';
import { createDeviceFileSystem } from './fileSystem';

/** Call it once: a worklet runtime cannot be disposed of. */
export function createDeviceServices(): Services {
  // Jobs are synchronous, so the runtime needs no timers.
  const runtime = createWorkletRuntime({ name: 'jobs', enableEventLoop: false });
  return {
    ...createCoreServices(
      createWorkletJobChannel(runtime),
      createDeviceFileSystem('library'),
      randomUUID,
    ),
    pngEncoder: createWorkletPngEncoder(runtime),
    exporter: deviceExporter,
    filePicker: deviceFilePicker,
  };
}
