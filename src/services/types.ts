import type { SkImage } from '@shopify/react-native-skia';

import type { JobInput, JobName, JobOutput, JobProgress } from '@jobs/jobList';
import type { GenerationProgress } from '@model/generationRequest';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import type { GenParams, InputMask, MapMode, NameLanguage } from '@model/project';
import type { FileReader, FileWriter } from '@storage/fileSystem';
import type { ProjectStore } from '@storage/types';

import type { ErrorMonitor } from './errorMonitorTypes';
import type { ImageSource, Permissions } from './imageTypes';
import type { Mail } from './mailTypes';

export interface JobOptions<Name extends JobName> {
  onProgress?: (progress: JobProgress<Name>) => void;
  /** Aborting rejects the job with a `cancelled` error; a job still in the queue never starts. */
  signal?: AbortSignal;
}

/** Runs long jobs off the JavaScript thread, one at a time, in order. */
export interface JobRunner {
  run<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    options?: JobOptions<Name>,
  ): Promise<JobOutput<Name>>;
}

export interface GeneratorParams extends GenParams {
  nameLanguage: NameLanguage;
  /** Required in planetRegion mode. */
  excerpt?: PlanetExcerpt;
}

export interface Generator {
  run(
    mode: MapMode,
    params: GeneratorParams,
    mask: InputMask | undefined,
    onStage: (progress: GenerationProgress) => void,
    signal: AbortSignal,
  ): Promise<JobOutput<'generateMap'>>;
}

export interface ExportFile {
  /** A safe file name with its extension. */
  name: string;
  mimeType: string;
  /** Writes the content, in any number of chunks. If it rejects, no file remains. */
  writeContent: (writer: FileWriter) => Promise<void>;
}

export interface Exporter {
  /** Opens the share sheet. The system does not report whether the user completed it. */
  share(file: ExportFile): Promise<void>;
  /** Asks for a directory and writes the file there. Writes nothing if the user cancels. */
  saveToFiles(file: ExportFile): Promise<'saved' | 'cancelled'>;
}

export interface FilePicker {
  /** Resolves with undefined if the user cancels. The caller closes the reader. */
  pickFile(): Promise<FileReader | undefined>;
}

export interface PngEncoder {
  /** Encodes a raster (non-texture) image off the JavaScript thread, and disposes it. */
  encode(image: SkImage): Promise<Uint8Array>;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  projectStore: ProjectStore;
  jobRunner: JobRunner;
  generator: Generator;
  pngEncoder: PngEncoder;
  exporter: Exporter;
  filePicker: FilePicker;
  mail: Mail;
  errorMonitor: ErrorMonitor;
  permissions: Permissions;
  imageSource: ImageSource;
}
