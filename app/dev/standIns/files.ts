import type { Files } from '@retail/core/platform';
import { base64 } from '@scure/base';
import { callDevServer } from '../rpc/callDevServer';
import type { DeviceDirectories } from '../rpc/createDevice';

export function createRemoteFiles({ persistentDirectory, temporaryDirectory }: DeviceDirectories): Files {
  return {
    persistentDirectory,
    temporaryDirectory,
    readFile: async (path) => base64.decode(await callDevServer('readBase64', path)),
    writeFile: (path, bytes) => callDevServer('writeBase64', path, base64.encode(bytes)),
    appendFile: (path, bytes) => callDevServer('appendBase64', path, base64.encode(bytes)),
    getSizeBytes: (path) => callDevServer('getSizeBytes', path),
    exists: (path) => callDevServer('exists', path),
    listDirectory: (path) => callDevServer('listDirectory', path),
    createDirectory: (path) => callDevServer('createDirectory', path),
    copyFile: (sourcePath, destinationPath) => callDevServer('copyFile', sourcePath, destinationPath),
    moveFile: (sourcePath, destinationPath) => callDevServer('moveFile', sourcePath, destinationPath),
    remove: (path) => callDevServer('remove', path),
  };
}
