import { hex } from '@scure/base';
import type { CorePlatform } from './corePlatform';

export type TemporaryFilePlatform = Pick<CorePlatform, 'files' | 'crypto' | 'clock'>;

// The app that receives a shared file may read it long after the share sheet has closed.
const RETENTION_MS = 24 * 60 * 60 * 1000;
// File systems allow 255 bytes, and a code point takes up to four.
export const MAX_FILE_NAME_LENGTH = 63;

/** Keeps the end of a long name, which has the extension. */
export function sanitizeFileName(fileName: string): string {
  const shortName = [...fileName.replace(/\p{Cf}/gu, '')].slice(-MAX_FILE_NAME_LENGTH).join('');
  return shortName.replace(/[\p{Cc}/\\:*?"<>|]|^\.+|^$/gu, '_');
}

/** Returns a path in a new, empty directory. `fileName` may contain users' text. */
export async function createTemporaryFilePath(
  { files, crypto, clock }: TemporaryFilePlatform,
  fileName: string,
): Promise<string> {
  const suffix = hex.encode(crypto.getRandomValues(new Uint8Array(8)));
  const directory = `${files.temporaryDirectory}/${clock.now()}-${suffix}`;
  await files.createDirectory(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

export async function removeExpiredTemporaryFiles({ files, clock }: TemporaryFilePlatform): Promise<void> {
  for (const name of await files.listDirectory(files.temporaryDirectory)) {
    const ageMs = Math.abs(clock.now() - Number.parseInt(name, 10));
    if (ageMs > RETENTION_MS) await files.remove(`${files.temporaryDirectory}/${name}`);
  }
}
