import { z } from 'zod';
import { BusinessRuleError, SCHEMA_VERSION, type ErrorCode } from '../../domain';
import type { CorePlatform, SqlConnection } from '../../platform';
import {
  countBlockRows,
  parseRecoveryCodes,
  readBlockTexts,
  readVersionedManifest,
  runWithBlockFile,
  throwReadRefusal,
} from '../../services/backup';
import type { SyncedCollection } from '../../services/sync';
import { documentSchema, type ReplicatedDocument } from '../protocol';
import {
  CHANGE_FILE_FORMAT_VERSION,
  changeManifestSchema,
  requireSupportedSize,
  type ChangeManifest,
} from './changeFileFormat';

/** A file that has been decrypted and checked for damage. */
export interface ChangeFile {
  manifest: ChangeManifest;
  readPages: (collection: SyncedCollection) => AsyncGenerator<ReplicatedDocument[]>;
}

/** A change file has the container of a backup, whose refusals speak of backups. */
const CODE_BY_BACKUP_CODE: Partial<Record<ErrorCode, ErrorCode>> = {
  backupIncomplete: 'changeFileIncomplete',
  backupDamaged: 'changeFileDamaged',
};

export function parseBranchCode(text: string): string[] {
  const codes = parseRecoveryCodes(text);
  if (codes.length === 0) throw new BusinessRuleError('branchCodeMistyped', {}, 'code');
  return codes;
}

async function inspectContent(connection: SqlConnection): Promise<ChangeFile> {
  const content = await readVersionedManifest(connection);
  if (content.formatVersion > CHANGE_FILE_FORMAT_VERSION || content.schemaVersion > SCHEMA_VERSION)
    throw new BusinessRuleError('changeFileTooNew');
  const manifest = await changeManifestSchema.parseAsync(content).catch(throwReadRefusal);
  if ((await countBlockRows(connection).catch(throwReadRefusal)) !== manifest.rowCount)
    throw new BusinessRuleError('changeFileDamaged');

  async function* readPages(collection: SyncedCollection): AsyncGenerator<ReplicatedDocument[]> {
    try {
      for await (const json of readBlockTexts(connection, collection))
        yield z.array(documentSchema).parse(JSON.parse(json));
    } catch (error) {
      throwReadRefusal(error);
    }
  }
  return { manifest, readPages };
}

/** Runs `callback` on the file if one of `codes` decrypts it, and returns null otherwise. */
export async function runWithChangeFile<Result extends object>(
  platform: CorePlatform,
  { path, codes }: { path: string; codes: string[] },
  callback: (file: ChangeFile) => Promise<Result>,
): Promise<Result | null> {
  await requireSupportedSize(platform, path);
  for (const password of codes) {
    try {
      return await runWithBlockFile(platform, { path, password }, async (connection) =>
        callback(await inspectContent(connection)),
      );
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      if (error.code === 'backupNotDecrypted') continue;
      const code = CODE_BY_BACKUP_CODE[error.code];
      throw code ? new BusinessRuleError(code) : error;
    }
  }
  return null;
}
