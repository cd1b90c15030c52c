import { addAccountOpening } from '@retail/core/test/accountFixtures';
import { addBankAccount } from '@retail/core/test/fixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

beforeEach(async () => {
  const owner = await createAppSession();
  await addAccountOpening(owner, { amount: '50000', accountId: (await addBankAccount(owner)).id });
  await launchUnlockedApp(owner);
  await openDrawerEntry('Cash and banks');
  await pressButton('Rafidain');
  await pressButton('Reconcile');
  await fillField('Statement balance', '49750');
  await fireEvent.press(await screen.findByRole('checkbox'));
  await expectValue('Difference', '−250');
});

it('restores the statement balance and the cleared entries when it is reopened', async () => {
  await pressButton('Back');

  await pressButton('Reconcile');

  await expectValue('Difference', '−250');
});

it('posts the remaining difference as an adjustment', async () => {
  await pressButton('Finish reconciliation');
  await pressButton('Continue anyway');

  await expectValue('Bank statement difference', 'Balance 49,750');
});
