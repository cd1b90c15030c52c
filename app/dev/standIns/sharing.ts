import { getFileName, type Files } from '@retail/core/platform';
import type { SharedFile, Sharing } from '../../src/platform/sharing';

function downloadBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Everything that is shared or saved becomes a browser download. */
export function createPreviewSharing(files: Files): Sharing {
  async function downloadFile({ path, mimeType }: SharedFile): Promise<boolean> {
    downloadBlob(new Blob([new Uint8Array(await files.readFile(path))], { type: mimeType }), getFileName(path));
    return true;
  }

  return {
    async shareText(text) {
      downloadBlob(new Blob([text]), 'shared-text.txt');
      return true;
    },
    shareFile: downloadFile,
    saveFile: downloadFile,
  };
}
