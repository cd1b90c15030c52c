import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './interactions';

/** Adds one base unit of the item with this name on the sale screen. */
export async function addToCart(itemName: string) {
  await fillField('Item name or barcode', itemName);
  await pressButton(itemName);
}

export async function expectCartTotal(expectedText: string) {
  expect(await screen.findByLabelText(`Total ${expectedText}`)).toBeVisible();
}

/** Posts the sale on the payment screen, and waits until the next sale is ready. */
export async function completeSale() {
  await pressButton('Complete the sale');
  await screen.findByText('Ready to sell');
}
