import { AUDIT_EVENTS } from '@retail/core/domain';
import { addAuditEvent } from '@retail/core/test/auditFixtures';
import { addItem, addSale, addVoid } from '@retail/core/test/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { chunk, difference } from 'es-toolkit';
import {
  expectValue,
  listVisibleTexts,
  openDrawerEntry,
  pressButton,
  TEXT_OPTIONS,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

const SENTENCE_CASES = [
  { event: 'void', subject: 'M-S-1', details: { reason: 'Typo' }, expected: 'Document M-S-1 was voided. Reason: Typo' },
  {
    event: 'correction',
    subject: 'M-S-1',
    details: { replacementNumber: 'M-S-2', reason: 'Typo' },
    expected: 'Document M-S-1 was corrected, and M-S-2 replaces it. Typo',
  },
  {
    event: 'approval',
    details: { code: 'floatShort', amount: '5,000', currency: 'IQD', approverName: 'Omar' },
    expected: 'Omar approved this warning: The shift opens with the cash short by 5,000 IQD.',
  },
  {
    event: 'backdating',
    subject: 'M-P-1',
    details: { businessDate: '2027-04-01' },
    expected: 'Document M-P-1 was entered with the earlier date 2027-04-01.',
  },
  {
    event: 'dateConfirmation',
    subject: '2027-04-29',
    details: { previousDate: '2027-04-15' },
    expected: 'The phone’s date was confirmed as 2027-04-29. Before that it was 2027-04-15.',
  },
  { event: 'lockout', subject: 'Huda', expected: 'The app locked for a minute after five wrong PINs for Huda.' },
  {
    event: 'priceChange',
    subject: 'Water',
    details: { unitName: 'carton', priceTier: 'retail', oldPrice: '3000', newPrice: '3250' },
    expected: 'The retail price of Water (carton) changed from 3,000 to 3,250.',
  },
  {
    event: 'bulkPriceChange',
    details: { percent: '+10', priceTier: 'wholesale', roundingIncrement: '', itemCount: 40 },
    expected: 'The wholesale price of all items changed by +10%. Items changed: 40.',
  },
  {
    event: 'userChange',
    subject: 'Huda',
    details: { change: 'roleChanged', oldRole: 'cashier', role: 'manager' },
    expected: 'The role of Huda changed from Cashier to Manager.',
  },
  {
    event: 'permissionChange',
    subject: 'Huda',
    details: { granted: 'debts.collect,debts.pay', revoked: '', oldMaxDiscount: '10', newMaxDiscount: '5' },
    expected:
      'The permissions of Huda changed. Granted: Collect debts, Pay debts. Maximum discount changed from 10% to 5%.',
  },
  { event: 'pinReset', subject: 'Huda', expected: 'The PIN of Huda was changed.' },
  {
    event: 'pinReset',
    subject: 'Omar',
    details: { method: 'backupPassword' },
    expected: 'The PIN of the owner Omar was reset with the recovery code or the backup password.',
  },
  {
    event: 'settingsChange',
    details: { field: 'pricesIncludeVat', oldValue: 'false', newValue: 'true' },
    expected: 'Prices changed from excluding VAT to including VAT.',
  },
  {
    event: 'rateChange',
    subject: 'USD',
    details: { oldForeign: '1', oldBase: '1500', newForeign: '1', newBase: '1450' },
    expected: 'The rate of US dollar became 1 USD = 1,450 IQD. It was 1 USD = 1,500 IQD.',
  },
  { event: 'yearClose', subject: '2026', expected: 'Fiscal year 2026 was closed.' },
  { event: 'yearReopen', subject: '2026', expected: 'Fiscal year 2026 was reopened.' },
  { event: 'lockDateChange', subject: '2027-03-31', expected: 'The books were locked through 2027-03-31.' },
  { event: 'restore', subject: '2027-04-14', expected: 'All data was replaced with the backup of 2027-04-14.' },
  { event: 'recoveryCodeChange', subject: '', expected: 'The recovery code was replaced with a new one.' },
  { event: 'devicePairing', subject: 'B', expected: 'Device B was paired with the shop.' },
  { event: 'reviewDismissal', subject: 'Overpaid.', expected: 'Reviewed and left as it is: Overpaid.' },
  { event: 'branchLinking', subject: 'Van', expected: 'The exchange of files with Van was started.' },
  { event: 'branchUnlinking', subject: 'Van', expected: 'The exchange of files with Van was stopped.' },
  { event: 'deviceRevocation', subject: 'B', expected: 'Device B was removed from the shop.' },
];

it('has a sentence case for every event', () => {
  expect(
    difference(
      AUDIT_EVENTS,
      SENTENCE_CASES.map(({ event }) => event),
    ),
  ).toEqual([]);
});

// The list renders only the rows that fit on the screen.
it.each(chunk(SENTENCE_CASES, 6).map((cases) => ({ cases })))(
  'describes events in sentences, from $cases.0.event',
  async ({ cases }) => {
    const session = await createAppSession();
    for (const sentenceCase of cases) await addAuditEvent(session, sentenceCase);
    await launchUnlockedApp(session);

    await openDrawerEntry('Audit log');

    await waitFor(() =>
      expect(listVisibleTexts()).toEqual(expect.arrayContaining(cases.map(({ expected }) => expected))),
    );
  },
);

async function openLogOfOversoldAndVoidedSale() {
  const session = await createAppSession();
  const sale = await addSale(session, [{ itemId: (await addItem(session)).id, quantity: '1' }]);
  await addVoid(session, sale.id);
  await launchUnlockedApp(session);
  await openDrawerEntry('Audit log');
  await expectValue('Manager approval', 'Omar · Today 9:00 AM');
}

it('filters by event', async () => {
  await openLogOfOversoldAndVoidedSale();

  await pressButton('Event');
  await pressButton('Void');

  await waitFor(() => expect(screen.queryByText('Manager approval')).toBeNull());
  expect(screen.getByText(/Entered twice/)).toBeVisible();
});

it("opens an event's document", async () => {
  await openLogOfOversoldAndVoidedSale();

  await pressButton('Void');

  expect(await screen.findByText('Sale M-S-1', TEXT_OPTIONS)).toBeVisible();
});
