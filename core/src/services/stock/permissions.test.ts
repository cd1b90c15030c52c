import { expect, it } from 'vitest';
import { addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import * as stockExports from '.';

const UNRESTRICTED_NAMES = [
  'getStockAlertCounts',
  'getStockDocumentChanges',
  'listExpiringBatches',
  'listShortages',
  'listSlowMovingItems',
];

const restrictedServices = Object.entries(stockExports).filter(
  ([name, service]) => service.permission && !UNRESTRICTED_NAMES.includes(name),
);

it.each(restrictedServices)('refuses %s for a cashier', async (_name, service) => {
  const cashier = await addUser(await createTestSession(), 'cashier');

  await expect(service(cashier, {})).rejects.toMatchObject({ code: 'permissionDenied' });
});
