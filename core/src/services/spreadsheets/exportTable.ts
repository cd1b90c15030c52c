import type { Language } from '@retail/common/api';
import type { AccessRule } from '../../domain';
import { writeTable, type TableFormat, type TableKind } from '../../formats/spreadsheets';
import { requireActivation } from '../licensing';
import { VIEW_PARTIES } from '../parties';
import { defineQuery, requirePermission } from '../shared';
import { loadItemTable } from './exportItems';
import { loadPartyTable } from './exportParties';

export const EXPORT_PERMISSIONS: Record<TableKind, AccessRule> = { items: 'anyUser', parties: VIEW_PARTIES };

/** Returns a file of all items or all parties, which imports back unchanged. */
export const exportTable = defineQuery({
  permission: 'files.exchange',
  usesSnapshot: true,
  async run(
    context,
    { kind, format, language }: { kind: TableKind; format: TableFormat; language: Language },
  ): Promise<Uint8Array> {
    requirePermission(context.user, EXPORT_PERMISSIONS[kind]);
    await requireActivation(context);
    const loadTable = kind === 'items' ? loadItemTable : loadPartyTable;
    return writeTable(await loadTable(context, language), format, language);
  },
});
