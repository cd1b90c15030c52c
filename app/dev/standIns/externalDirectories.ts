import { getFileName, type ExternalDirectories, type ExternalDirectory, type Files } from '@retail/core/platform';
import { queryParameters } from '../queryParameters';

/** The directory `external` in the device's data directory stands in for the one that the user picks. */
export function getPreviewDirectory({ persistentDirectory }: Files): ExternalDirectory {
  return { bookmark: `${persistentDirectory}/../external`, name: 'Backups', isRemote: false };
}

/** `?directory=denied` simulates withdrawn access. */
export function createPreviewExternalDirectories(files: Files): ExternalDirectories {
  return {
    async copyFile(bookmark, sourcePath) {
      if (queryParameters.get('directory') === 'denied') throw new Error(`Access denied: bookmark=${bookmark}`);
      const fileName = getFileName(sourcePath);
      await files.copyFile(sourcePath, `${bookmark}/${fileName}`);
      return fileName;
    },
    removeFile: (bookmark, fileName) => files.remove(`${bookmark}/${fileName}`),
  };
}
