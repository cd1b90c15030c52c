import { z } from 'zod';
import { BusinessRuleError, idSchema, type User } from '../../domain';
import {
  defineCommand,
  getMasterRecord,
  parseInput,
  runWrite,
  writeAuditEvent,
  type ServiceContext,
  type Session,
  type WriteContext,
} from '../framework';
import { pinField, savePin, verifyPin } from '../startup';

export const newPinSchema = z
  .object({ newPin: pinField, pinConfirmation: pinField })
  .refine((input) => input.newPin === input.pinConfirmation, { path: ['pinConfirmation'], error: 'pinMismatch' });

const pinChangeInputSchema = z.object({ pin: pinField }).and(newPinSchema);

async function replacePin(context: ServiceContext & WriteContext, { id, name }: User, newPin: string): Promise<void> {
  await savePin(context, id, newPin);
  await writeAuditEvent(context, { event: 'pinReset', subject: name, details: {} });
}

export const resetUserPin = defineCommand({
  permission: 'users.manage',
  inputSchema: z.object({ userId: idSchema }).and(newPinSchema),
  async run(context, { userId, newPin }) {
    // Otherwise anyone who finds the owner's phone unlocked could replace the PIN without knowing it.
    if (userId === context.user.id) throw new BusinessRuleError('currentPinRequired');
    await replacePin(context, await getMasterRecord(context.db, 'user', userId), newPin);
  },
});

/**
 * `pin` is the current PIN. It is checked outside the write transaction, because a wrong attempt must commit to count
 * towards the lockout. `verifyPin` also refuses a disabled user.
 */
export async function changeOwnPin(session: Session, input: z.input<typeof pinChangeInputSchema>): Promise<void> {
  const { pin, newPin } = parseInput(pinChangeInputSchema, input);
  const user = await verifyPin(session, { userId: session.userId, pin });
  await runWrite(session, (context) => replacePin({ ...context, user }, user, newPin));
}
