import { BusinessRuleError } from '@retail/core/domain';
import type { Files } from '@retail/core/platform';
import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

const { fs } = BlobUtil;

/** Android's free space includes the blocks that it reserves for the system. */
const FULL_DISK_FREE_BYTES = 200_000_000;

/** The library has no error code for a full disk. */
async function throwWriteError(error: unknown): Promise<never> {
  const space = await fs.df();
  if (Number(space.free ?? space.internal_free) < FULL_DISK_FREE_BYTES) throw new BusinessRuleError('storageFull');
  throw error;
}

async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // `mkdir` rejects an existing directory, which a concurrent call may just have created.
    if (!(await fs.isDir(path))) throw error;
  }
}

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** `cp` and `mv` create no parent directory, and on iOS they refuse to replace a file. */
async function prepareTransfer(sourcePath: string, destinationPath: string): Promise<void> {
  if (!(await fs.exists(sourcePath))) throw new Error(`File not found: sourcePath=${sourcePath}`);
  if (sourcePath === destinationPath) throw new Error(`Source is the destination: sourcePath=${sourcePath}`);
  await createDirectory(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  await remove(destinationPath);
}

export const nativeFiles: Files = {
  // AppDelegate.swift and data_extraction_rules.xml exclude this directory from backups.
  persistentDirectory: fs.dirs.DocumentDir,
  temporaryDirectory: `${fs.dirs.CacheDir}/temporary`,
  readFile: async (path) => toByteArray((await fs.readFile(path, 'base64')) as string),
  async writeFile(path, bytes) {
    await fs.writeFile(path, fromByteArray(bytes), 'base64').catch(throwWriteError);
  },
  async appendFile(path, bytes) {
    await fs.appendFile(path, fromByteArray(bytes), 'base64').catch(throwWriteError);
  },
  getSizeBytes: async (path) => (await fs.stat(path)).size,
  exists: (path) => fs.exists(path),
  listDirectory: async (path) => ((await fs.exists(path)) ? (await fs.ls(path)).sort() : []),
  createDirectory,
  async copyFile(sourcePath, destinationPath) {
    await prepareTransfer(sourcePath, destinationPath);
    await fs.cp(sourcePath, destinationPath).catch(throwWriteError);
  },
  async moveFile(sourcePath, destinationPath) {
    await prepareTransfer(sourcePath, destinationPath);
    await fs.mv(sourcePath, destinationPath).catch(throwWriteError);
  },
  remove,
};
