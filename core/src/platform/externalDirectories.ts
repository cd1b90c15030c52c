/** A directory outside the app's storage that the user has chosen. It outlives the app. */
export interface ExternalDirectory {
  /** The system's handle, which stays valid across restarts until the user or the directory's provider withdraws it. */
  bookmark: string;
  /** Empty if the provider has no readable name for it. */
  name: string;
  /** True if its files survive the loss of this device, as those of a cloud drive do. */
  isRemote: boolean;
}

/** Both methods reject when the directory is gone or access to it was withdrawn. */
export interface ExternalDirectories {
  /** Copies the app's file `sourcePath` under its own name. Returns the handle that `removeFile` takes. */
  copyFile(bookmark: string, sourcePath: string): Promise<string>;
  removeFile(bookmark: string, fileHandle: string): Promise<void>;
}
