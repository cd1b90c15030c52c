import type { AccessRule } from '../../domain';
import type { TableDestination, TableKind } from '../../formats/spreadsheets';
import { requireActivation } from '../licensing';
import { VIEW_PARTIES } from '../parties';
import { defineQuery, requirePermission } from '../framework';
import { writeItemTable } from './exportItems';
import { writePartyTable } from './exportParties';

export const EXPORT_PERMISSIONS: Record<TableKind, AccessRule> = { items: 'anyUser', parties: VIEW_PARTIES };

/** Writes a file of all items or all parties, which imports back unchanged. */
export const exportTable = defineQuery({
  permission: 'files.exchange',
  usesSnapshot: true,
  async run(context, { kind, ...destination }: { kind: TableKind } & TableDestination): Promise<void> {
    requirePermission(context.user, EXPORT_PERMISSIONS[kind]);
    await requireActivation(context);
    if (kind === 'items') await writeItemTable(context, destination);
    else await writePartyTable(context, destination);
  },
});
