/** Appends to a file that is being written. */
export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
}

/** Reads parts of a file that may be too large to hold in memory. */
export interface FileReader {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileDescription {
  size: number;
  /** Lower-case hexadecimal. */
  md5: string;
}

/**
 * The file operations under the project store. Paths are relative to the store's root and use `/`.
 * Only `move` is atomic: an interrupted `write` can leave a partial file. The calls that read, write,
 * copy or hash content end the current task of the JavaScript thread.
 */
export interface FileSystem {
  /** The names of the files and directories in it. A missing directory has none. */
  list(directoryPath: string): Promise<string[]>;
  /** Resolves with an array that spans its whole buffer. */
  read(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates the file and its parent directories. A string is written as UTF-8. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Renames a file, creating the parent directories of `targetPath`, which must not exist. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Copies a file, creating the parent directories of `targetPath`. */
  copy(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a whole directory. A missing path is ignored. */
  delete(path: string): Promise<void>;
  describe(path: string): Promise<FileDescription>;
  /** An address from which an `Image` can load the file. */
  getUri(path: string): Promise<string>;
  getUsedBytes(): Promise<number>;
  getAvailableBytes(): Promise<number>;
  /** Only ends the current task, for a caller that has more work on a file than one task should do. */
  yieldToEvents(): Promise<void>;
}
