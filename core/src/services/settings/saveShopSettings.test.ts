import { expect, it } from 'vitest';
import { addItem, addSale } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { listAuditEvents } from '../users';
import { saveShopSettings } from './saveShopSettings';

const UNCHANGED_INPUT = {
  businessName: 'Al Noor',
  taxNumber: '',
  vatRate: '0',
  pricesIncludeVat: false,
  lockTimeoutMinutes: '5',
};

it('applies inclusive VAT to the next sale', async () => {
  const session = await createTestSession();
  const item = await addItem(session, { retailPrice: '1150' });

  await saveShopSettings(session, { ...UNCHANGED_INPUT, vatRate: '١٥', pricesIncludeVat: true });

  expect(await addSale(session, [{ itemId: item.id, quantity: '1' }])).toMatchObject({ total: 1150, vat: 150 });
});

it('audits only the settings that changed', async () => {
  const session = await createTestSession();

  await saveShopSettings(session, { ...UNCHANGED_INPUT, vatRate: '15' });

  expect((await listAuditEvents(session, {})).rows).toMatchObject([
    { event: 'settingsChange', details: { field: 'vatRate', oldValue: '0', newValue: '15' } },
  ]);
});

it.each(['0', '1.5', '721'])('refuses a lock timeout of %s minutes', async (lockTimeoutMinutes) => {
  await expect(
    saveShopSettings(await createTestSession(), { ...UNCHANGED_INPUT, lockTimeoutMinutes }),
  ).rejects.toMatchObject({
    issues: [{ field: 'lockTimeoutMinutes', code: 'invalidLockTimeout' }],
  });
});
