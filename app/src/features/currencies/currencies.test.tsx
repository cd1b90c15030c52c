import { addCurrency } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function openCurrencies(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Settings');
  await pressButton('Currencies and rates');
}

async function openDollar() {
  const session = await createAppSession();
  await addCurrency(session);
  await openCurrencies(session);
  await pressButton('US dollar');
}

it('adds a custom currency with the rate in the other direction', async () => {
  await openCurrencies(await createAppSession());
  await pressButton('Add currency');

  await pressButton('Currency');
  await pressButton('Another currency');
  await fillField('Currency code', 'irr');
  await fillField('Iraqi dinar', '650');
  await pressButton('Swap');
  await pressButton('Save');

  await expectValue('IRR', '1 IQD = 650 IRR');
});

it('lists a changed rate in the history', async () => {
  await openDollar();
  await fillField('Iraqi dinar', '1450');
  await pressButton('Save');
  await expectValue('US dollar', '1 USD = 1,450 IQD');

  await pressButton('US dollar');
  await pressButton('Rate history');

  await expectValue(/Today .* Omar/, '1 USD = 1,450 IQD');
});

it('sets cash rounding for the base currency', async () => {
  await openCurrencies(await createAppSession());
  await pressButton('Iraqi dinar');

  await fillField('Round cash to', '250');
  await pressButton('Save');

  await expectValue('Iraqi dinar', 'Cash rounds to 250 IQD');
});

it('removes an unused currency without asking about its unsaved rate', async () => {
  await openDollar();
  await fillField('Iraqi dinar', '1450');

  await pressButton('Remove currency');
  await pressButton('Delete');

  expect(await screen.findByText(/Add a currency to buy/)).toBeVisible();
});
