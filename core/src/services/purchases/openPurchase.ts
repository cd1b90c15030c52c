import { hasPermission, type DocumentOf } from '../../domain';
import {
  buildDraftPricing,
  copyPurchase,
  draftPaymentSchema,
  isDraftEmpty,
  purchaseDraftSchema,
  suggestPurchasePrice,
  type DraftLine,
  type DraftPricing,
  type PurchaseDraft,
} from '../../domain/purchases';
import { getReadableDocument } from '../documents';
import {
  createId,
  defineCommand,
  defineQuery,
  findDocument,
  findMasterRecord,
  getBaseCurrency,
  getCurrentDevice,
  getShopSettings,
  getVisibleDocument,
  listMasterRecords,
  loadMasterRecords,
  type ServiceContext,
} from '../framework';
import { omitDefaultDueDate } from '../invoices';
import { restateDocument } from '../items';
import { findAutosavedDraft, findSavedDraft, isPosted, writeAutosavedDraft, writeSavedDraft } from './draftStorage';
import { followPurchaseMerges } from './followMerges';
import { loadLastPurchases } from './lastPurchases';

/** Selects the purchase to open. With no field set, it is the user's autosave, or else a new one. */
export interface PurchaseSource {
  draftId?: string;
  /** A purchase to copy under a new ID. */
  sourceDocumentId?: string;
  partyId?: string;
}

export async function loadDraftPricing({ db }: ServiceContext, draft: PurchaseDraft): Promise<DraftPricing> {
  return buildDraftPricing(draft, {
    currencies: await listMasterRecords(db, 'currency', { includeDeleted: true }),
    baseCurrency: await getBaseCurrency(db),
    settings: await getShopSettings(db),
  });
}

async function findStoredDraft(
  context: ServiceContext,
  { draftId, partyId }: PurchaseSource,
): Promise<PurchaseDraft | null> {
  const autosave = await findAutosavedDraft(context);
  if (draftId) {
    if (autosave?.id === draftId) return autosave;
    return (await findSavedDraft(context.db, draftId))?.draft ?? null;
  }
  if (!autosave || isDraftEmpty(autosave)) return null;
  return !partyId || autosave.partyId === partyId ? autosave : null;
}

async function loadDraft(context: ServiceContext, source: PurchaseSource): Promise<PurchaseDraft> {
  const newDraft = purchaseDraftSchema.parse({ id: createId(context.platform), partyId: source.partyId });
  if (source.sourceDocumentId) {
    const { document } = await getVisibleDocument(context, source.sourceDocumentId, ['purchase']);
    return copyPurchase(
      await omitDefaultDueDate(context.db, await restateDocument(context.db, document)),
      newDraft.id,
      await loadDraftPricing(context, newDraft),
    );
  }
  const storedDraft = await findStoredDraft(context, source);
  // Posting a used `id` returns the earlier document, so edits to a draft that is already posted would be lost.
  return storedDraft && !(await isPosted(context.db, storedDraft.id)) ? storedDraft : newDraft;
}

async function prefillPrices(context: ServiceContext, draft: PurchaseDraft): Promise<DraftLine[]> {
  const itemIds = draft.lines.filter((line) => line.unitPrice === '').map((line) => line.itemId);
  if (itemIds.length === 0 || !hasPermission(context.user, 'costs.view')) return draft.lines;
  const pricing = await loadDraftPricing(context, draft);
  const getItem = await loadMasterRecords(context.db, 'item', itemIds);
  const lastPurchases = await loadLastPurchases(context.db, itemIds);
  return draft.lines.map((line) => {
    if (line.unitPrice !== '') return line;
    const item = getItem(line.itemId);
    const unit = item.units.find(({ id }) => id === line.unitId);
    return unit
      ? { ...line, unitPrice: suggestPurchasePrice(item, unit, lastPurchases.get(item.id) ?? null, pricing) }
      : line;
  });
}

/** The purchase to edit, with defaults in place of a blank currency, warehouse, payment or price. */
export const openPurchase = defineQuery({
  permission: 'purchases.manage',
  async run(context, source: PurchaseSource): Promise<PurchaseDraft> {
    const draft = await followPurchaseMerges(context.db, await loadDraft(context, source));
    const supplier = await findMasterRecord(context.db, 'party', draft.partyId);
    const currency = draft.currency || (supplier?.currency ?? (await getShopSettings(context.db)).baseCurrency);
    return {
      ...draft,
      currency,
      warehouseId: draft.warehouseId || (await getCurrentDevice(context)).warehouseId,
      payments: draft.payments.length > 0 ? draft.payments : [draftPaymentSchema.parse({ method: 'cash' })],
      lines: await prefillPrices(context, { ...draft, currency }),
    };
  },
});

/** The draft that would post a purchase again as it is, and that purchase, whose units the editor shows. */
export const getPurchaseCorrection = defineQuery({
  permission: 'purchases.manage',
  async run(context, documentId: string): Promise<{ draft: PurchaseDraft; original: DocumentOf<'purchase'> }> {
    const { document } = await getReadableDocument(context, documentId, ['purchase']);
    const original = await restateDocument(context.db, document);
    return { draft: await openPurchase.runInContext(context, { sourceDocumentId: documentId }), original };
  },
});

/** Keeps the open purchase across process death. A previous autosave with another `id` becomes a saved draft. */
export const autosavePurchase = defineCommand({
  permission: 'purchases.manage',
  inputSchema: purchaseDraftSchema,
  async run(context, draft): Promise<void> {
    if (await isPosted(context.db, draft.id)) return;
    const previous = await findAutosavedDraft(context);
    const isOtherPurchase = previous !== null && previous.id !== draft.id && !isDraftEmpty(previous);
    if (isOtherPurchase && !(await isPosted(context.db, previous.id))) await writeSavedDraft(context, previous);
    await writeAutosavedDraft(context, draft);
  },
});

/** The number that the draft with this ID was posted under, or null while it is unposted. */
export const findPurchaseNumber = defineQuery({
  permission: 'purchases.manage',
  run: async ({ db }, id: string) => (await findDocument(db, id, ['purchase']))?.document.number ?? null,
});
