import { z } from 'zod';
import { parseInput, runWrite, writeAuditEvent, type Session } from '../shared';
import { pinField, savePin, verifyPin } from '../startup';

const pinChangeInputSchema = z
  .object({ pin: pinField, newPin: pinField, pinConfirmation: pinField })
  .refine((input) => input.newPin === input.pinConfirmation, { path: ['pinConfirmation'], error: 'pinMismatch' });
export type PinChangeInput = z.input<typeof pinChangeInputSchema>;

/**
 * `pin` is the current PIN. It is checked outside the write transaction, because a wrong attempt must commit to count
 * towards the lockout. `verifyPin` also refuses a disabled user.
 */
export async function changeOwnPin(session: Session, input: PinChangeInput): Promise<void> {
  const { pin, newPin } = parseInput(pinChangeInputSchema, input);
  const user = await verifyPin(session, { userId: session.userId, pin });
  await runWrite(session, async (context) => {
    await savePin(context, user.id, newPin);
    await writeAuditEvent({ ...context, user }, { event: 'pinReset', subject: user.name, details: {} });
  });
}
