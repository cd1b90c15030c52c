export interface SharedFile {
  /** A path in `files`. The recipient sees its last segment as the file's name. */
  path: string;
  mimeType: string;
}

/**
 * Each method resolves to false if the user cancels. After sharing on Android, true means only that the user chose an
 * app: the system does not report whether that app sent anything.
 */
export interface Sharing {
  shareText(text: string): Promise<boolean>;
  shareFile(file: SharedFile): Promise<boolean>;
  /** Saves a copy where the user chooses in the system's picker. */
  saveFile(file: SharedFile): Promise<boolean>;
}
