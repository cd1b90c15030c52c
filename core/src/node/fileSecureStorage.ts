import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { SecureStorage } from '../platform';

/** One file per key, readable by the OS user only. */
export function createFileSecureStorage(directory: string): SecureStorage {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const getFilePath = (key: string): string => path.join(directory, `${encodeURIComponent(key)}.txt`);
  return {
    async getItem(key) {
      return existsSync(getFilePath(key)) ? readFileSync(getFilePath(key), 'utf8') : null;
    },
    async setItem(key, value) {
      const temporaryPath = `${getFilePath(key)}.tmp`;
      writeFileSync(temporaryPath, value, { mode: 0o600, flush: true });
      renameSync(temporaryPath, getFilePath(key));
    },
    async removeItem(key) {
      rmSync(getFilePath(key), { force: true });
    },
  };
}
