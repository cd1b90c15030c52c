import { toStoredCart } from '@retail/core/domain/sales';
import { runWrite, saveMasterRecords } from '@retail/core/services/framework';
import { saveAutosave } from '@retail/core/services/startup';
import { buildCart } from '@retail/core/test/cartFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { range, uniq } from 'es-toolkit';
import { openDrawerEntry } from '../../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../../test/support/launchApp';
import { addToCart, expectCartTotal, setWindowWidth } from '../../../../test/support/saleInteractions';
import { CART_AUTOSAVE_NAME } from './CartStore';
import { QuantityStepper } from './QuantityStepper';

// Every render of a row renders its stepper.
jest.mock('./QuantityStepper', () => ({ QuantityStepper: jest.fn(() => null) }));

function listRenderedRowNames() {
  return uniq(jest.mocked(QuantityStepper).mock.calls.map(([{ line }]) => line.item.name));
}

async function openCart(lineCount: number) {
  const session = await createAppSession();
  const water = await addItem(session);
  const fieldsList = range(lineCount).map((index) => ({ ...water, id: `item${index}`, name: `Item ${index}` }));
  const items = await runWrite(session, (context) => saveMasterRecords(context, 'item', fieldsList));
  const value = toStoredCart(buildCart(...items.map((item) => ({ item }))));
  await saveAutosave(session, { name: CART_AUTOSAVE_NAME, value });
  await launchUnlockedApp(session);
  await openDrawerEntry('Sale');
}

beforeEach(() => setWindowWidth(390));

it('renders only the new row when a line is added to a 100-line cart', async () => {
  await openCart(100);
  await expectCartTotal('100,000');
  jest.mocked(QuantityStepper).mockClear();

  await addToCart('Water');

  await expectCartTotal('101,000');
  expect(listRenderedRowNames()).toEqual(['Water']);
});

it('renders only the rows near the screen in a 2,000-line cart', async () => {
  jest.mocked(QuantityStepper).mockClear();
  await openCart(1999);

  await addToCart('Water');

  await expectCartTotal('2,000,000');
  expect(listRenderedRowNames().length).toBeLessThan(50);
});
