import { createTemporaryFilePath, type TemporaryFilePlatform } from '@retail/core/platform';
import { createTemporaryDirectory } from '@retail/core/test/cleanup';

interface SelectedFile {
  name: string;
  bytes: Uint8Array;
}

/** Each picker takes its files from those passed to `queueFiles`. With none left, the user cancels. */
export function createFakeFilePicker(platform: TemporaryFilePlatform) {
  const queue: SelectedFile[] = [];

  function dequeueFiles(maxCount: number) {
    return Promise.all(
      queue.splice(0, maxCount).map(async ({ name, bytes }) => {
        const path = await createTemporaryFilePath(platform, name);
        await platform.files.writeFile(path, bytes);
        return { path, name, sizeBytes: bytes.length };
      }),
    );
  }
  const dequeueFile = async () => (await dequeueFiles(1))[0] ?? null;

  return {
    queueFiles: (...files: SelectedFile[]) => queue.push(...files),
    pickDocument: jest.fn(dequeueFile),
    /** Each call picks a new, empty directory. */
    pickDirectory: jest.fn(async () => ({ bookmark: createTemporaryDirectory(), name: 'Backups', isRemote: false })),
    pickImages: jest.fn(({ maxCount }) => dequeueFiles(maxCount)),
    takePhoto: jest.fn(dequeueFile),
  };
}
