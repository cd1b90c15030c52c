import { saveDocuments } from '@react-native-documents/picker';
import { createTemporaryFilePath, getFileName, type TemporaryFilePlatform } from '@retail/core/platform';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharing } from '../platform/sharing';
import { ignoreCancellation } from './documentPickerErrors';
import { toFileUri } from './fileUri';

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  return (await Share.open({ ...options, failOnCancel: false })).success;
}

export function createNativeSharing(platform: TemporaryFilePlatform): Sharing {
  /** Android's file provider serves only the cache directory. */
  async function ensureTemporaryFile(path: string): Promise<string> {
    if (path.startsWith(`${platform.files.temporaryDirectory}/`)) return path;
    const temporaryPath = await createTemporaryFilePath(platform, getFileName(path));
    await platform.files.copyFile(path, temporaryPath);
    return temporaryPath;
  }

  return {
    shareText: (text) => openShareSheet({ message: text }),
    shareFile: async ({ path, mimeType }) =>
      openShareSheet({ url: toFileUri(await ensureTemporaryFile(path)), type: mimeType }),
    async saveFile({ path, mimeType }) {
      // Without `copy`, iOS moves the file out of the app.
      const options = { sourceUris: [toFileUri(path)], fileName: getFileName(path), mimeType, copy: true };
      const documents = await saveDocuments(options).catch(ignoreCancellation);
      if (!documents) return false;
      const [{ error }] = documents;
      if (error) throw new Error(`Saving failed: path=${path}, error=${error}`);
      return true;
    },
  };
}
