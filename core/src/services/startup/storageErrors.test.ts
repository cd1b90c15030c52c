import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { limitDatabaseSize } from '../../../test/backupFixtures';
import { addItem, addSale } from '../../../test/fixtures';
import { createTestSession, openTestShop } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { findStorageErrorCode } from './storageErrors';

it.each([
  { error: { code: 13, extendedCode: 13 }, expected: 'storageFull' },
  { error: { code: 10, extendedCode: 4874 }, expected: 'storageFull' },
  { error: { code: 'SQLITE_IOERR_SHMSIZE' }, expected: 'storageFull' },
  { error: { code: 11, extendedCode: 779 }, expected: 'databaseDamaged' },
  { error: { code: 5, extendedCode: 5 }, expected: null },
])('classifies $error as $expected', ({ error, expected }) => {
  expect(findStorageErrorCode(error)).toBe(expected);
});

describe('a sale on a full disk', () => {
  let platform, session, line, failure;
  beforeEach(async () => {
    const owner = await createTestSession();
    await owner.database.close();
    platform = owner.platform;
    session = { ...owner, ...(await openTestShop(limitDatabaseSize(platform))) };
    line = { itemId: (await addItem(session)).id, quantity: '1' };
    failure = await addSale(session, Array(200).fill(line)).catch((error) => error);
    await session.database.runTransaction(({ db }) => sql`PRAGMA max_page_count = 10000`.execute(db));
  });

  it('fails with storageFull', () => {
    expect(findStorageErrorCode(failure)).toBe('storageFull');
  });

  it('does not consume a document number', async () => {
    expect(await addSale(session, [line])).toMatchObject({ number: 'M-S-1' });
  });

  it('keeps every ledger invariant', async () => {
    const { database } = await openTestShop(platform);

    expect(await verifyLedger(database)).toEqual([]);
  });
});
