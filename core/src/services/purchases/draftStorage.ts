import { z } from 'zod';
import type { Db } from '../../database';
import { purchaseDraftSchema, type PurchaseDraft } from '../../domain/purchases';
import {
  findLocalValue,
  getAutosaveId,
  listLocalValues,
  PURCHASE_DRAFT_ID_PREFIX,
  removeLocalValue,
  saveLocalValue,
  type CommandContext,
  type ServiceContext,
} from '../framework';

// All users of a device share its saved drafts. Each user also has one autosave, of the purchase that they have open.

const AUTOSAVE_NAME = 'purchase';

const savedDraftSchema = z.object({ draft: purchaseDraftSchema, savedAt: z.int(), userName: z.string() });
export type SavedDraft = z.output<typeof savedDraftSchema>;

export function findAutosavedDraft(context: ServiceContext): Promise<PurchaseDraft | null> {
  return findLocalValue(context.db, getAutosaveId(context, AUTOSAVE_NAME), purchaseDraftSchema);
}

export function writeAutosavedDraft(context: CommandContext, draft: PurchaseDraft): Promise<void> {
  return saveLocalValue(context, getAutosaveId(context, AUTOSAVE_NAME), draft);
}

export function findSavedDraft(db: Db, id: string): Promise<SavedDraft | null> {
  return findLocalValue(db, PURCHASE_DRAFT_ID_PREFIX + id, savedDraftSchema);
}

export function listSavedDrafts(db: Db): Promise<SavedDraft[]> {
  return listLocalValues(db, PURCHASE_DRAFT_ID_PREFIX, savedDraftSchema);
}

async function removeAutosavedDraft(context: CommandContext, id: string): Promise<void> {
  if ((await findAutosavedDraft(context))?.id === id)
    await removeLocalValue(context, getAutosaveId(context, AUTOSAVE_NAME));
}

/** Stores `draft` in the list of drafts, in place of its autosave. */
export async function writeSavedDraft(context: CommandContext, draft: PurchaseDraft): Promise<void> {
  const savedDraft: SavedDraft = { draft, savedAt: context.platform.clock.now(), userName: context.user.name };
  await saveLocalValue(context, PURCHASE_DRAFT_ID_PREFIX + draft.id, savedDraft);
  await removeAutosavedDraft(context, draft.id);
}

/** Removes the saved draft and the autosave that have this ID. */
export async function removeDraft(context: CommandContext, id: string): Promise<void> {
  await removeLocalValue(context, PURCHASE_DRAFT_ID_PREFIX + id);
  await removeAutosavedDraft(context, id);
}

export async function isPosted(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom('documents').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}
