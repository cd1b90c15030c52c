import { createSearchMatcher } from '@retail/common/text';
import { orderBy } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError, idSchema } from '../../domain';
import { purchaseDraftSchema, type PurchaseDraft } from '../../domain/purchases';
import { defineCommand, defineQuery, findMasterRecord } from '../framework';
import { isPosted, listSavedDrafts, removeDraft, writeSavedDraft, type SavedDraft } from './draftStorage';

export interface ListedPurchaseDraft extends SavedDraft {
  supplierName: string | null;
}

/** Adds or replaces a draft on this device. Posting a purchase with the same ID removes it. */
export const savePurchaseDraft = defineCommand({
  permission: 'purchases.manage',
  inputSchema: purchaseDraftSchema,
  async run(context, draft): Promise<PurchaseDraft> {
    if (await isPosted(context.db, draft.id)) throw new BusinessRuleError('draftAlreadyPosted');
    await writeSavedDraft(context, draft);
    return draft;
  },
});

/** Returns the ID of the deleted draft. */
export const deletePurchaseDraft = defineCommand({
  permission: 'purchases.manage',
  inputSchema: z.object({ id: idSchema }),
  async run(context, { id }): Promise<string> {
    await removeDraft(context, id);
    return id;
  },
});

/** The drafts on this device, last saved first. `searchText` matches the supplier's name and invoice number. */
export const listPurchaseDrafts = defineQuery({
  permission: 'purchases.manage',
  async run({ db }, { searchText = '' }: { searchText?: string } = {}): Promise<ListedPurchaseDraft[]> {
    const isMatch = createSearchMatcher(searchText);
    const drafts: ListedPurchaseDraft[] = [];
    for (const savedDraft of await listSavedDrafts(db)) {
      const supplier = await findMasterRecord(db, 'party', savedDraft.draft.partyId);
      if (isMatch(`${supplier?.name ?? ''} ${savedDraft.draft.externalNumber}`))
        drafts.push({ ...savedDraft, supplierName: supplier?.name ?? null });
    }
    return orderBy(drafts, ['savedAt'], ['desc']);
  },
});
