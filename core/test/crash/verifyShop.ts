import assert from 'node:assert/strict';
import { difference, groupBy } from 'es-toolkit';
import { verifyLedger } from '../../src/database';
import { postedDocumentSchema } from '../../src/domain';
import type { Shop } from '../../src/services/framework';
import { readCollection } from '../secondDevice';
import { listDocumentNumbers } from '../syncFixtures';

/** Throws if a stored document is invalid. */
export async function listDocumentIds(shop: Shop) {
  return (await readCollection(shop, 'posted_documents')).map((document) => postedDocumentSchema.parse(document).id);
}

/** Throws unless every acknowledged document is stored, numbers have no gaps, and the ledger is consistent. */
export async function verifyShop(shop: Shop, acknowledgedIds: string[] = []) {
  const lostIds = difference(acknowledgedIds, await listDocumentIds(shop));
  assert.deepEqual({ lostIds }, { lostIds: [] });

  const numbersByPrefix = groupBy(await listDocumentNumbers(shop), (number) => number.replace(/\d+$/, ''));
  for (const [prefix, numbers] of Object.entries(numbersByPrefix))
    assert.deepEqual(numbers, numbers.map((_number, index) => `${prefix}${index + 1}`).sort());

  assert.deepEqual(await verifyLedger(shop.database), []);
}
