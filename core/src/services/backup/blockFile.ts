import { hex } from '@scure/base';
import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform, SqlConnection } from '../../platform';
import { createId, parseInput } from '../framework';
import { createDatabaseKey, findStorageErrorCode, isDecryptionError } from '../startup';
import { manifestVersionsSchema, type BackupFile, type BackupTableName } from './backupFormat';
import { backupPasswordField, listPasswordCandidates } from './passwordFields';
import { isMistypedRecoveryCode } from './recoveryCodeText';

// The container of backups and change files: a SQLCipher database, attached as `backup`, with a manifest and blocks.
// A block is the zlib stream of a JSON array of consecutive rows. It crosses the SQL driver as hexadecimal text.

const PAGE_SIZE_BYTES = 4096;

const looseManifestSchema = manifestVersionsSchema.loose();

type Connection = Pick<SqlConnection, 'execute'>;

interface Block {
  tableName: BackupTableName;
  lastSequence: number;
  lastId: string;
  rowCount: number;
  json: string;
}

/** The driver opens files only in its own directory, so any other is attached to an empty database. */
export async function runWithEmptyDatabase<Result>(
  platform: CorePlatform,
  callback: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const fileName = `inspection-${createId(platform)}.db`;
  try {
    const connection = await platform.sql.openConnection({ fileName, key: createDatabaseKey(platform) });
    return await callback(connection).finally(() => connection.close());
  } finally {
    await platform.sql.deleteDatabase(fileName);
  }
}

export async function createBlockFile(connection: Connection, { path, password }: BackupFile): Promise<void> {
  await connection.execute('ATTACH ? AS backup KEY ?', [path, password]);
  await connection.execute('PRAGMA backup.synchronous = FULL');
  await connection.execute(`CREATE TABLE backup.blocks (tableName TEXT NOT NULL,
  lastSequence INTEGER NOT NULL, lastId TEXT NOT NULL, rowCount INTEGER NOT NULL, data BLOB NOT NULL) STRICT`);
}

export async function insertManifest(connection: Connection, manifest: object): Promise<void> {
  await connection.execute('CREATE TABLE backup.manifest (data TEXT NOT NULL) STRICT');
  await connection.execute('INSERT INTO backup.manifest VALUES (?)', [JSON.stringify(manifest)]);
}

export async function insertBlock(connection: Connection, block: Block): Promise<void> {
  await connection.execute('INSERT INTO backup.blocks VALUES (?, ?, ?, ?, unhex(?))', [
    block.tableName,
    block.lastSequence,
    block.lastId,
    block.rowCount,
    hex.encode(zlibSync(strToU8(block.json))),
  ]);
}

/** SQLCipher reports a page that fails authentication as a generic error, so any other failure means damage. */
export function throwReadRefusal(error: unknown): never {
  throw new BusinessRuleError(findStorageErrorCode(error) === 'storageFull' ? 'storageFull' : 'backupDamaged');
}

export async function attachBlockFile(
  { files }: CorePlatform,
  connection: Connection,
  file: BackupFile,
): Promise<void> {
  const { password } = parseInput(z.object({ password: backupPasswordField }), file);
  const sizeBytes = await files.getSizeBytes(file.path);
  if (sizeBytes === 0 || sizeBytes % PAGE_SIZE_BYTES !== 0) throw new BusinessRuleError('backupIncomplete');

  for (const candidate of listPasswordCandidates(password)) {
    try {
      await connection.execute('ATTACH ? AS backup KEY ?', [file.path, candidate]);
      return;
    } catch (error) {
      if (!isDecryptionError(error)) throwReadRefusal(error);
    }
  }
  const code = isMistypedRecoveryCode(password) ? 'recoveryCodeMistyped' : 'backupNotDecrypted';
  throw new BusinessRuleError(code, {}, 'password');
}

export function runWithBlockFile<Result>(
  platform: CorePlatform,
  file: BackupFile,
  callback: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  return runWithEmptyDatabase(platform, async (connection) => {
    await attachBlockFile(platform, connection, file);
    return callback(connection);
  });
}

/** Validates only the versions, since a newer program can have changed the other fields. */
export function readVersionedManifest(connection: Connection): Promise<z.infer<typeof looseManifestSchema>> {
  return connection
    .execute('SELECT data FROM backup.manifest')
    .then(([row]) => looseManifestSchema.parse(JSON.parse(String(row?.data))))
    .catch(throwReadRefusal);
}

/** Reads every byte of every block, so it rejects if one of their pages fails authentication. */
export async function countBlockRows(connection: Connection): Promise<number> {
  const [row] = await connection.execute("SELECT total(rowCount) AS rowCount FROM backup.blocks WHERE hex(data) <> ''");
  return Number(row?.rowCount);
}

/** The JSON of one block at a time. */
export async function* readBlockTexts(connection: Connection, tableName: BackupTableName): AsyncGenerator<string> {
  let afterRowId = 0;
  for (;;) {
    const [block] = await connection.execute(
      `SELECT rowid AS rowId, hex(data) AS data FROM backup.blocks
        WHERE rowid > ? AND tableName = ? ORDER BY rowid LIMIT 1`,
      [afterRowId, tableName],
    );
    if (!block) return;
    afterRowId = Number(block.rowId);
    yield strFromU8(unzlibSync(hex.decode(String(block.data))));
  }
}
