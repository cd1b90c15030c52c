import { existsSync, mkdirSync } from 'node:fs';
import { appendFile, copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import type { Files } from '../platform';

/** Refuses paths outside `dataDirectory`, as a phone's sandbox does. */
export function createNodeFiles(dataDirectory: string): Files {
  const persistentDirectory = resolve(dataDirectory, 'files');
  const temporaryDirectory = resolve(dataDirectory, 'temporary');
  mkdirSync(persistentDirectory, { recursive: true });

  function requireInside(path: string): string {
    if (!resolve(path).startsWith(resolve(dataDirectory) + sep))
      throw new Error(`Path is outside the data directory: path=${path}, dataDirectory=${dataDirectory}`);
    return path;
  }

  async function prepareDestination(path: string): Promise<string> {
    await mkdir(dirname(requireInside(path)), { recursive: true });
    return path;
  }

  return {
    persistentDirectory,
    temporaryDirectory,
    readFile: async (path) => new Uint8Array(await readFile(requireInside(path))),
    writeFile: async (path, bytes) => writeFile(await prepareDestination(path), bytes),
    appendFile: async (path, bytes) => appendFile(await prepareDestination(path), bytes),
    getSizeBytes: async (path) => (await stat(requireInside(path))).size,
    exists: async (path) => existsSync(requireInside(path)),
    listDirectory: async (path) => (existsSync(requireInside(path)) ? (await readdir(path)).sort() : []),
    async createDirectory(path) {
      await mkdir(requireInside(path), { recursive: true });
    },
    copyFile: async (sourcePath, destinationPath) =>
      copyFile(requireInside(sourcePath), await prepareDestination(destinationPath)),
    moveFile: async (sourcePath, destinationPath) =>
      rename(requireInside(sourcePath), await prepareDestination(destinationPath)),
    remove: async (path) => rm(requireInside(path), { recursive: true, force: true }),
  };
}
