import { expect, it } from 'vitest';
import { getShopSettings, runWrite, saveMasterRecord } from '.';
import { createTestSession } from '../../../test/testShop';

async function renameShop(context, businessName) {
  await saveMasterRecord(context, 'shopSettings', { ...(await getShopSettings(context.db)), businessName });
  return getShopSettings(context.db);
}

it('reads a record that the same transaction saved', async () => {
  const session = await createTestSession();

  const settings = await runWrite(session, (context) => renameShop(context, 'Al Amal'));

  expect(settings.businessName).toBe('Al Amal');
});

it('does not read a record that a failed transaction saved', async () => {
  const session = await createTestSession();
  const failure = runWrite(session, async (context) => {
    await renameShop(context, 'Al Amal');
    throw new Error('Refused');
  });
  await expect(failure).rejects.toThrow('Refused');

  const settings = await runWrite(session, ({ db }) => getShopSettings(db));

  expect(settings.businessName).toBe('Al Noor');
});
