import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import { defineCommand, writeAuditEvent, type Session } from '../framework';
import { confirmOwnerPin } from './backupPassword';
import { addRecoveryCode, ensureRecoveryCode, listRecoveryCodes, saveRecoveryCode } from './recoveryCodes';

/** Needs the owner's PIN, because the code can reset that PIN. */
export async function revealRecoveryCode(session: Session, { pin }: { pin: string }): Promise<string> {
  await confirmOwnerPin(session, pin);
  return (await ensureRecoveryCode(session)).code;
}

export const markRecoveryCodeWritten = defineCommand({
  permission: 'backup.manage',
  inputSchema: z.string(),
  async run(context, code) {
    const recoveryCode = (await listRecoveryCodes(context.db)).find((candidate) => candidate.code === code);
    if (recoveryCode?.isWrittenDown === false)
      await saveRecoveryCode(context, { ...recoveryCode, isWrittenDown: true });
  },
});

/** For a code that someone else has seen. `currentCode` proves that the PIN was checked. Returns the new code. */
export const replaceRecoveryCode = defineCommand({
  permission: 'backup.manage',
  inputSchema: z.string(),
  async run(context, currentCode) {
    const codes = (await listRecoveryCodes(context.db)).filter(({ isDeleted }) => !isDeleted);
    if (!codes.some(({ code }) => code === currentCode)) throw new BusinessRuleError('wrongBackupPassword');
    for (const recoveryCode of codes) await saveRecoveryCode(context, { ...recoveryCode, isDeleted: true });
    await writeAuditEvent(context, { event: 'recoveryCodeChange', subject: '', details: {} });
    return (await addRecoveryCode(context)).code;
  },
});
