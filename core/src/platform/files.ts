/**
 * The app's private files. Paths are absolute and joined with `/`. They change when iOS updates the app, so store
 * names, not paths. Writing, copying and moving create missing parent directories and replace an existing file.
 */
export interface Files {
  /** Kept until the app is uninstalled, and excluded from the system's backups. */
  persistentDirectory: string;
  /** Holds the paths of `createTemporaryFilePath`. The system may empty it while the app is closed. */
  temporaryDirectory: string;
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates a missing file. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  getSizeBytes(path: string): Promise<number>;
  exists(path: string): Promise<boolean>;
  /** The sorted names of the entries. A missing directory has none. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replacing an existing file is not atomic on a phone. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
