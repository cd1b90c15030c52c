import { webcrypto } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { systemClock, type CorePlatform } from '../platform';
import { createFileSecureStorage } from './fileSecureStorage';
import { createNodeFiles } from './nodeFiles';
import { createNodeSqlDriver } from './nodeSqlDriver';

/** One device whose databases and keys are in `dataDirectory`. */
export function createNodePlatform(dataDirectory: string): CorePlatform {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  return {
    sql: createNodeSqlDriver(dataDirectory),
    files: createNodeFiles(dataDirectory),
    secureStorage: createFileSecureStorage(path.join(dataDirectory, 'secure-storage')),
    crypto: webcrypto,
    clock: systemClock,
  };
}
