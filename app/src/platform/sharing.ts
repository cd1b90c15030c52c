export interface SharedFile {
  /** A path in `files`. The recipient sees its last segment as the file's name. */
  path: string;
  mimeType: string;
}

/**
 * Each method resolves to false if the user cancels. On Android, sharing also resolves to false after an app that reports
 * no result has sent the content, as mail and many messaging apps do.
 */
export interface Sharing {
  shareText(text: string): Promise<boolean>;
  shareFile(file: SharedFile): Promise<boolean>;
  /** Saves a copy where the user chooses in the system's picker. */
  saveFile(file: SharedFile): Promise<boolean>;
}
