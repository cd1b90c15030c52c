import { getFileName, type Files } from '@retail/core/platform';
import type { SharedFile } from '../../src/platform/sharing';

/** `sentFiles` records what was shared or saved. `mockResolvedValueOnce(false)` on a method cancels it. */
export function createFakeSharing(files: Files) {
  const sentFiles: { name: string; mimeType: string; bytes: Uint8Array }[] = [];

  async function recordFile({ path, mimeType }: SharedFile) {
    sentFiles.push({ name: getFileName(path), mimeType, bytes: await files.readFile(path) });
    return true;
  }

  return {
    sentFiles,
    shareText: jest.fn((_text: string) => Promise.resolve(true)),
    shareFile: jest.fn(recordFile),
    saveFile: jest.fn(recordFile),
  };
}
