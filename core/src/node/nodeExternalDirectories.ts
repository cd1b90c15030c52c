import { copyFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { ExternalDirectories } from '../platform';

/** A bookmark is the directory's path. A missing directory is not created, since it can be an unmounted disk. */
export const nodeExternalDirectories: ExternalDirectories = {
  async copyFile(directory, sourcePath) {
    const fileName = path.basename(sourcePath);
    const partialPath = path.join(directory, 'backup.partial');
    await copyFile(sourcePath, partialPath);
    await rename(partialPath, path.join(directory, fileName));
    return fileName;
  },
  removeFile: (directory, fileName) => rm(path.join(directory, fileName), { force: true }),
};
