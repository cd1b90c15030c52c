import { screen } from '@testing-library/react-native';
import { fillField, openDrawerEntry, pressButton, pressKeys } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

it('multiplies on the calculator screen', async () => {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Calculator');

  await pressKeys('750');
  await pressButton('Multiply');
  await pressKeys('12');

  expect(await screen.findByText(/9,000/)).toBeVisible();
});

it("inserts its result into an amount field, rounded to the field's currency", async () => {
  await launchUnlockedApp(await createAppSession({ baseCurrency: 'SAR' }));
  await openDrawerEntry('Shift');
  await fillField('Opening float', '200');

  await pressButton('Open the calculator');
  await pressButton('Divide');
  await pressKeys('3');
  await pressButton('Insert 66.67');

  expect(await screen.findByLabelText('Opening float')).toHaveDisplayValue('66.67');
});
