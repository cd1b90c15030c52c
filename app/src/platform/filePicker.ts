import type { ExternalDirectory } from '@retail/core/platform';

export interface PickedFile {
  /** A copy in `files.temporaryDirectory`. */
  path: string;
  name: string;
  sizeBytes: number;
}

export interface ImageOptions {
  /** A larger image is scaled down until its longer side has this length. */
  maxSidePixels: number;
}

/** Images arrive as JPEG, possibly with an EXIF orientation. A file that cannot be read rejects. */
export interface FilePicker {
  /**
   * Resolves to null if the user cancels. Messaging apps mislabel spreadsheets, XML and backups, so pick those as
   * `'any'` and check their content.
   */
  pickDocument(type: 'pdf' | 'any'): Promise<PickedFile | null>;
  /** Requests lasting write access, for `externalDirectories`. Resolves to null if the user cancels. */
  pickDirectory(): Promise<ExternalDirectory | null>;
  /** Resolves to an empty list if the user cancels. Needs no permission. */
  pickImages(options: ImageOptions & { maxCount: number }): Promise<PickedFile[]>;
  /** Resolves to null if the user cancels. Rejects unless `camera.requestPermission()` has succeeded. */
  takePhoto(options: ImageOptions): Promise<PickedFile | null>;
}
