import { isEqual, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { getPrefixEnd, type Db } from '../../database';
import type { MasterRecordOf } from '../../domain';
import { createId, runWrite, saveMasterRecord, type Shop, type WriteContext } from '../framework';
import { generateRecoveryCode } from './recoveryCodeText';

// A code is master data, so one code opens the backups of every device. Each has a record of its own, because devices
// that have not synced can each create one.

const RECOVERY_CODE_ID_PREFIX = 'setting:recoveryCode:';

const valueSchema = z.object({ code: z.string(), isWrittenDown: z.boolean() });

export interface RecoveryCode extends z.infer<typeof valueSchema> {
  id: string;
  /** True after the owner has replaced it. It then opens only earlier backups. */
  isDeleted: boolean;
}

/** All codes, starting with the one that new backups use: the oldest that the owner wrote down, or else the oldest. */
export async function listRecoveryCodes(db: Db): Promise<RecoveryCode[]> {
  const rows = await db
    .selectFrom('master_data')
    .select('data')
    .where('id', '>', RECOVERY_CODE_ID_PREFIX)
    .where('id', '<', getPrefixEnd(RECOVERY_CODE_ID_PREFIX))
    .execute();
  const codes = rows.map(({ data }) => {
    const { id, isDeleted, value } = JSON.parse(data) as MasterRecordOf<'featureSetting'>;
    return { id, isDeleted, ...valueSchema.parse(value) };
  });
  return sortBy(codes, [({ isDeleted }) => Number(isDeleted), ({ isWrittenDown }) => Number(!isWrittenDown), 'id']);
}

export async function findRecoveryCode(db: Db): Promise<RecoveryCode | null> {
  return (await listRecoveryCodes(db)).find(({ isDeleted }) => !isDeleted) ?? null;
}

export async function saveRecoveryCode(
  context: WriteContext,
  { id, isDeleted, ...value }: RecoveryCode,
): Promise<void> {
  await saveMasterRecord(context, 'featureSetting', { id, isDeleted, value });
}

export async function addRecoveryCode(context: WriteContext): Promise<RecoveryCode> {
  const recoveryCode = {
    id: RECOVERY_CODE_ID_PREFIX + createId(context.platform),
    code: generateRecoveryCode(context.platform.crypto),
    isWrittenDown: false,
    isDeleted: false,
  };
  await saveRecoveryCode(context, recoveryCode);
  return recoveryCode;
}

/** The shop's code, which the first call creates. Checks no permission. */
export async function ensureRecoveryCode(shop: Shop): Promise<RecoveryCode> {
  return (
    (await findRecoveryCode(shop.database.reader)) ??
    runWrite(shop, async (context) => (await findRecoveryCode(context.db)) ?? addRecoveryCode(context))
  );
}

/** Adds `codes` of another database of the business. A code that either has replaced or written down stays so. */
export async function mergeRecoveryCodes(context: WriteContext, codes: readonly RecoveryCode[]): Promise<void> {
  const storedCodes = await listRecoveryCodes(context.db);
  for (const recoveryCode of codes) {
    const stored = storedCodes.find(({ id }) => id === recoveryCode.id);
    const merged = {
      ...recoveryCode,
      isDeleted: recoveryCode.isDeleted || (stored?.isDeleted ?? false),
      isWrittenDown: recoveryCode.isWrittenDown || (stored?.isWrittenDown ?? false),
    };
    if (!isEqual(merged, stored)) await saveRecoveryCode(context, merged);
  }
}
