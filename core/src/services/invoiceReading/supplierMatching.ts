import { normalizeDigits, normalizeSearchText } from '@retail/common/text';
import { createJsonFieldSelector, type Db } from '../../database';
import { idSchema, type Party } from '../../domain';
import type { SupplierInvoice } from '../../domain/invoiceReading';
import { findMasterRecord, getKeptId, type WriteContext } from '../framework';
import { listSimilarNames } from './nameMatching';
import { loadSupplierMappings, saveSupplierMappings } from './supplierMappings';

// The threshold is high because unrelated trade names share long words, such as "company" and "foodstuffs".
const MIN_SUPPLIER_SIMILARITY = 0.9;

const selectPartyField = createJsonFieldSelector<Party>('master_data.data');

function getAliasKey(name: string): string {
  return `supplier|${normalizeSearchText(name)}`;
}

async function findParty(db: Db, id: string | null | undefined): Promise<Party | null> {
  const party = id ? await findMasterRecord(db, 'party', await getKeptId(db, id)) : null;
  return party?.isDeleted ? null : party;
}

async function findByTaxNumber(db: Db, taxNumber: string): Promise<Party | null> {
  const row = await db
    .selectFrom('parties')
    .innerJoin('master_data', 'master_data.id', 'parties.id')
    .select('parties.id')
    .where('isDeleted', '=', 0)
    .where('type', '<>', 'customer')
    .where(selectPartyField('taxNumber'), '=', normalizeDigits(taxNumber))
    .executeTakeFirst();
  return findParty(db, row?.id);
}

async function findByName(db: Db, name: string): Promise<Party | null> {
  const [aliasPartyId] = await loadSupplierMappings(db, [getAliasKey(name)], idSchema);
  const [bestMatch] = await listSimilarNames(db, 'supplier', name, MIN_SUPPLIER_SIMILARITY);
  return (await findParty(db, aliasPartyId)) ?? findParty(db, bestMatch?.id);
}

/** Matches by tax number, then by the party last chosen for this name, then by a nearly equal name. */
export async function findSupplier(db: Db, { name, taxNumber }: SupplierInvoice['supplier']): Promise<Party | null> {
  const party = taxNumber ? await findByTaxNumber(db, taxNumber) : null;
  return party ?? (name ? findByName(db, name) : null);
}

export function saveSupplierAlias(context: WriteContext, name: string, partyId: string): Promise<void> {
  return saveSupplierMappings(context, new Map([[getAliasKey(name), partyId]]));
}
