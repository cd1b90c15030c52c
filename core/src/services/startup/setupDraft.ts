import { z } from 'zod';
import { KNOWN_CURRENCY_CODES } from '../../domain';
import { findLocalValue, removeLocalValue, runWrite, saveLocalValue, type Shop, type WriteContext } from '../framework';

const SETUP_DRAFT_ID = 'setupDraft';

/** The first-run form as typed. It has no PIN fields, since a PIN is stored only as a hash. */
const setupDraftSchema = z.object({
  businessName: z.string(),
  baseCurrency: z.enum(KNOWN_CURRENCY_CODES),
  vatRate: z.string(),
  deviceCode: z.string(),
  ownerName: z.string(),
});
export type SetupDraft = z.infer<typeof setupDraftSchema>;

export function findSetupDraft(shop: Shop): Promise<SetupDraft | null> {
  return findLocalValue(shop.database.reader, SETUP_DRAFT_ID, setupDraftSchema);
}

/** Keeps the form across the restart that a change of language causes. */
export function saveSetupDraft(shop: Shop, draft: SetupDraft): Promise<void> {
  return runWrite(shop, (context) => saveLocalValue(context, SETUP_DRAFT_ID, setupDraftSchema.parse(draft)));
}

export function removeSetupDraft(context: WriteContext): Promise<void> {
  return removeLocalValue(context, SETUP_DRAFT_ID);
}
