import { z } from 'zod';
import { nameField } from '../../domain';
import {
  defineCommand,
  defineDryRun,
  defineQuery,
  listMasterRecords,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { countUnreviewedConflicts } from '../sync';
import { describeRepair } from './describeRepair';
import { loadDismissedKeys, writeDismissal } from './dismissals';
import { getReviewKind, REVIEW_KIND_NAMES, type ReviewEntry, type ReviewKindName } from './reviewKinds';

/** For each kind. Further entries appear as the listed ones are repaired or dismissed. */
const ENTRY_LIMIT = 100;

const entryIdSchema = z.object({ kind: z.enum(REVIEW_KIND_NAMES), key: z.string().min(1) });

async function listEntriesOfKind(context: ServiceContext, kind: ReviewKindName): Promise<ReviewEntry[]> {
  const dismissedKeys = await loadDismissedKeys(context.db, kind);
  const entries = await getReviewKind(kind).listEntries(context, ENTRY_LIMIT + dismissedKeys.size);
  return entries
    .filter(({ key }) => !dismissedKeys.has(key))
    .slice(0, ENTRY_LIMIT)
    .map((entry) => ({ ...entry, kind }) as ReviewEntry);
}

async function listEntries(context: ServiceContext): Promise<ReviewEntry[]> {
  const hasSeveralDevices = (await listMasterRecords(context.db, 'device', { includeDeleted: true })).length > 1;
  const kinds = REVIEW_KIND_NAMES.filter((kind) => hasSeveralDevices || !getReviewKind(kind).needsSeveralDevices);
  return (await Promise.all(kinds.map((kind) => listEntriesOfKind(context, kind)))).flat();
}

async function findEntry(
  context: ServiceContext,
  { kind, key }: z.output<typeof entryIdSchema>,
): Promise<ReviewEntry | undefined> {
  return (await listEntriesOfKind(context, kind)).find((entry) => entry.key === key);
}

/** The problems that only the merchant can settle. Each is listed until it is repaired or dismissed. */
export const listReviewEntries = defineQuery({ permission: 'sync.manage', run: listEntries });

export const countReviews = defineQuery({
  permission: 'sync.manage',
  run: async (context) => ({
    entryCount: (await listEntries(context)).length,
    conflictCount: await countUnreviewedConflicts(context.db),
  }),
});

const repairInputSchema = entryIdSchema.extend({ reason: nameField.optional() });

async function repairEntry(context: CommandContext, input: z.output<typeof repairInputSchema>): Promise<boolean> {
  const kind = getReviewKind(input.kind);
  const entry = await findEntry(context, input);
  if (!entry || !kind.repairEntry) return false;
  await kind.repairEntry({ ...context, reason: input.reason ?? input.kind }, entry);
  return true;
}

/** Returns false, and writes nothing, if the entry is no longer listed or its kind has no `repairEntry`. */
export const repairReviewEntry = defineCommand({
  permission: 'sync.manage',
  inputSchema: repairInputSchema,
  run: repairEntry,
});

/** What `repairReviewEntry` would change. It needs the same confirmations. */
export const previewReviewRepair = defineDryRun({
  permission: 'sync.manage',
  inputSchema: repairInputSchema,
  run: (context, input, committedDb) => describeRepair(context, committedDb, () => repairEntry(context, input)),
});

/** Takes an entry off the list of every device. The books stay as they are. */
export const dismissReviewEntry = defineCommand({
  permission: 'sync.manage',
  inputSchema: entryIdSchema.extend({ subject: z.string() }),
  async run(context, input): Promise<void> {
    if (await findEntry(context, input)) await writeDismissal(context, input);
  },
});
