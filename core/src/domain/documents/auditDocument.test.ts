import { expect, it } from 'vitest';
import { postedDocumentSchema } from './postedDocument';

const HEADER = {
  id: 'audit-1',
  type: 'audit',
  schemaVersion: 2,
  number: null,
  businessDate: '2027-04-15',
  postedAt: 1_807_779_600_000,
  hlc: 1_807_779_600_000,
  deviceId: 'device-1',
  userId: 'user-1',
  userName: 'Omar',
  shiftId: null,
  baseCurrency: 'IQD',
  subject: '',
};

/** Every form of `details` that schema versions 1 and 2 wrote. */
const RELEASED_EVENTS = [
  { event: 'void', details: { reason: 'Typo' } },
  { event: 'approval', details: { code: 'newCustomer', approverName: 'Huda' } },
  { event: 'approval', details: { itemName: 'Water', count: 2, code: 'insufficientStock', approverName: 'Huda' } },
  { event: 'backdating', details: { businessDate: '2027-04-01' } },
  { event: 'lockout', details: {} },
  { event: 'priceChange', details: { unitName: 'carton', priceTier: 'wholesale', oldPrice: '', newPrice: '2.125' } },
  { event: 'bulkPriceChange', details: { percent: '-2.5', priceTier: 'both', roundingIncrement: '', itemCount: 4 } },
  { event: 'bulkPriceChange', details: { percent: '+5', priceTier: 'retail', roundingIncrement: '50', itemCount: 1 } },
  { event: 'userChange', details: { change: 'created', role: 'cashier' } },
  { event: 'userChange', details: { change: 'renamed', oldName: 'Huda' } },
  { event: 'userChange', details: { change: 'roleChanged', oldRole: 'accountant', role: 'owner' } },
  { event: 'userChange', details: { change: 'disabled' } },
  { event: 'userChange', details: { change: 'enabled' } },
  {
    event: 'permissionChange',
    details: { granted: 'debts.collect,debts.pay', revoked: '', oldMaxDiscount: '10', newMaxDiscount: '2.5' },
  },
  { event: 'pinReset', details: {} },
  { event: 'pinReset', details: { method: 'backupPassword' } },
  { event: 'settingsChange', details: { field: 'businessName', oldValue: 'Noor', newValue: 'Al Noor' } },
  { event: 'settingsChange', details: { field: 'taxNumber', oldValue: '', newValue: '300' } },
  { event: 'settingsChange', details: { field: 'vatRate', oldValue: '0', newValue: '15' } },
  { event: 'settingsChange', details: { field: 'pricesIncludeVat', oldValue: 'false', newValue: 'true' } },
  { event: 'settingsChange', details: { field: 'lockTimeoutMinutes', oldValue: '5', newValue: '10' } },
  { event: 'settingsChange', details: { field: 'fiscalYearStartMonth', oldValue: 1, newValue: 7 } },
  { event: 'rateChange', details: { newForeign: '1', newBase: '3.75' } },
  { event: 'rateChange', details: { oldForeign: '1', oldBase: '1500', newForeign: '100', newBase: '145000' } },
  { event: 'yearClose', details: {} },
  { event: 'yearReopen', details: {} },
  { event: 'lockDateChange', details: {} },
  { event: 'restore', details: {} },
  { event: 'devicePairing', details: {} },
  { event: 'reviewDismissal', details: {} },
  { event: 'deviceRevocation', details: {} },
];

it.each(RELEASED_EVENTS)('parses a released $event event with $details unchanged', (fields) => {
  expect(postedDocumentSchema.parse({ ...HEADER, ...fields })).toEqual({ ...HEADER, ...fields });
});

it('rejects an event with the details of another event', () => {
  const result = postedDocumentSchema.safeParse({ ...HEADER, event: 'backdating', details: { reason: 'Typo' } });

  expect(result.error.issues).toMatchObject([{ path: ['details', 'businessDate'] }]);
});
