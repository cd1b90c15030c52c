import { closeTestFiscalYear } from '@retail/core/test/backupFixtures';
import { readAccountTotals } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { fillField, openDrawerEntry, pressButton, TEXT_OPTIONS } from '../support/interactions';
import { createAppSession, launchUnlockedApp } from '../support/launchApp';

it('check 10: an expense dated in a closed fiscal year is refused', async () => {
  const owner = await createAppSession();
  await closeTestFiscalYear(owner);
  await launchUnlockedApp(owner);

  await openDrawerEntry('Expenses');
  await pressButton('New expense');
  await fillField('Amount', '25000');
  await pressButton('More details');
  await fillField('Date', '2026-12-20');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The books are closed through 2026-12-31/, TEXT_OPTIONS);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25000');
  expect(await readAccountTotals(owner)).toMatchObject({ expenses: 0 });
});
