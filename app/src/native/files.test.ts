import { existsSync, mkdirSync } from 'node:fs';
import { createTemporaryDirectory } from '@retail/core/test/cleanup';
import BlobUtil from 'react-native-blob-util';
import { nativeFiles } from './files';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}));

// Each method fails wherever the library fails on either platform.
jest.mock('react-native-blob-util', () => {
  const fs = require('node:fs');
  const cp = async (source, destination) => fs.copyFileSync(source, destination, fs.constants.COPYFILE_EXCL);
  return {
    fs: {
      ...fs.promises,
      dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
      exists: async (path) => fs.existsSync(path),
      isDir: async (path) => fs.existsSync(path) && fs.statSync(path).isDirectory(),
      ls: fs.promises.readdir,
      unlink: (path) => fs.promises.rm(path, { recursive: true }),
      df: jest.fn(),
      cp,
      mv: (source, destination) => cp(source, destination).then(() => fs.rmSync(source)),
      async mkdir(path) {
        if (fs.existsSync(path)) throw new Error('EEXIST');
        fs.mkdirSync(path, { recursive: true });
      },
    },
  };
});

let directory;
beforeEach(() => {
  directory = createTemporaryDirectory();
});

it('reads the bytes that were written and appended', async () => {
  await nativeFiles.writeFile(`${directory}/a`, Uint8Array.of(0, 255));
  await nativeFiles.appendFile(`${directory}/a`, Uint8Array.of(128));

  expect(await nativeFiles.readFile(`${directory}/a`)).toEqual(Uint8Array.of(0, 255, 128));
});

it.each([
  { space: { free: 4096 }, expectedCode: 'storageFull' },
  { space: { internal_free: '134217728' }, expectedCode: 'storageFull' },
  { space: { internal_free: '5000000000' }, expectedCode: 'EISDIR' },
])('reports a failed write as $expectedCode when the space is $space', async ({ space, expectedCode }) => {
  BlobUtil.fs.df.mockResolvedValue(space);

  await expect(nativeFiles.writeFile(directory, Uint8Array.of(1))).rejects.toMatchObject({ code: expectedCode });
});

describe.each(['copyFile', 'moveFile'])('%s', (method) => {
  beforeEach(() => nativeFiles.writeFile(`${directory}/a`, Uint8Array.of(1)));

  it('creates the parent directory', async () => {
    await nativeFiles[method](`${directory}/a`, `${directory}/backups/b`);

    expect(await nativeFiles.listDirectory(`${directory}/backups`)).toEqual(['b']);
  });

  it('replaces an existing file', async () => {
    await nativeFiles.writeFile(`${directory}/b`, Uint8Array.of(2));

    await nativeFiles[method](`${directory}/a`, `${directory}/b`);

    expect(await nativeFiles.readFile(`${directory}/b`)).toEqual(Uint8Array.of(1));
  });

  it('keeps the destination when the source is missing', async () => {
    await expect(nativeFiles[method](`${directory}/missing`, `${directory}/a`)).rejects.toThrow('File not found');
    expect(existsSync(`${directory}/a`)).toBe(true);
  });

  it('keeps a file that is its own destination', async () => {
    await expect(nativeFiles[method](`${directory}/a`, `${directory}/a`)).rejects.toThrow('Source is the destination');
    expect(existsSync(`${directory}/a`)).toBe(true);
  });
});

it('accepts an existing directory', async () => {
  mkdirSync(`${directory}/backups`);

  await expect(nativeFiles.createDirectory(`${directory}/backups`)).resolves.toBeUndefined();
});

it('lists no entries for a missing directory', async () => {
  expect(await nativeFiles.listDirectory(`${directory}/missing`)).toEqual([]);
});

it('accepts the removal of a missing file', async () => {
  await expect(nativeFiles.remove(`${directory}/missing`)).resolves.toBeUndefined();
});
