import type { Db } from '../../database';
import type { MasterKind } from '../../domain';
import { buildPage, defineQuery, PAGE_SIZE, type Page, type PageRequest } from '../framework';
import { getRecordName } from './conflictLog';
import { loadReappliedChanges, type ReappliedVersions } from './reappliedChangeStorage';
import { listFieldDifferences, type FieldDifference } from './recordDifferences';

export interface ReappliedChange {
  /** The record's ID. */
  id: string;
  kind: MasterKind;
  recordName: string;
  isDeletion: boolean;
  /** `current` is the restored value, and `loser` the newer one. */
  differences: FieldDifference[];
  canKeepRestored: boolean;
}

/** False if documents posted after the backup, which return in any case, can depend on the newer version. */
export function canKeepRestored({ restored, newer }: ReappliedVersions): boolean {
  if (restored.isDeleted && !newer.isDeleted) return false;
  if (restored.kind === 'currency' && newer.kind === 'currency') return restored.decimals === newer.decimals;
  if (restored.kind !== 'item' || newer.kind !== 'item') return true;
  return restored.isService === newer.isService && restored.units[0].id === newer.units[0].id;
}

async function describeChange(db: Db, versions: ReappliedVersions): Promise<ReappliedChange> {
  const { restored, newer } = versions;
  return {
    id: restored.id,
    kind: restored.kind,
    recordName: await getRecordName(db, restored),
    isDeletion: newer.isDeleted && !restored.isDeleted,
    differences: await listFieldDifferences(db, restored, newer),
    canKeepRestored: canKeepRestored(versions),
  };
}

/** The edits from after the backup that the first sync will apply to restored records. */
export const listReappliedChanges = defineQuery({
  permission: 'sync.manage',
  async run({ db }, { cursor }: PageRequest): Promise<Page<ReappliedChange>> {
    const changes = await loadReappliedChanges(db, String(cursor?.[0] ?? ''), PAGE_SIZE);
    return buildPage(await Promise.all(changes.map((versions) => describeChange(db, versions))), ({ id }) => [id]);
  },
});
