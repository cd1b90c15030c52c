import { createId, getShopSettings, type Session } from '../src/services/framework';
import { closeShift, openShift, type CloseShiftInput, type OpenShiftInput } from '../src/services/shifts';
import { runApproved } from './fixtures';

/** A string is the counted cash in the base currency. */
async function toCounts<Counts>(session: Session, counts: string | Counts) {
  const { baseCurrency } = await getShopSettings(session.database.reader);
  return typeof counts === 'string' ? [{ currency: baseCurrency, counted: counts }] : counts;
}

/** Opens a shift, approving any difference, and returns its opening document. */
export async function openTestShift(session: Session, float: string | OpenShiftInput['counts'] = '0') {
  return runApproved(openShift, session, { id: createId(session.platform), counts: await toCounts(session, float) });
}

export async function closeTestShift(session: Session, shiftId: string, counted: string | CloseShiftInput['counts']) {
  await runApproved(closeShift, session, {
    id: createId(session.platform),
    shiftId,
    counts: await toCounts(session, counted),
  });
}
