import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fillField, pressButton } from './interactions';

/** Jest's window is 750 dp wide, where the sale screen has its tablet layout. */
export function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
}

/** Adds one base unit of the item with this name on the sale screen, in its phone layout. */
export async function addToCart(itemName: string) {
  await fillField('Item name or barcode', itemName);
  await pressButton(itemName);
}

export async function expectCartTotal(expectedText: string) {
  expect(await screen.findByLabelText(`Total ${expectedText}`)).toBeVisible();
}

/** Posts the sale on the payment screen, and waits until the next sale is ready. */
export async function completeSale() {
  await pressButton('Save');
  await screen.findByText('Ready to sell');
}

/** Types a barcode and Enter on a screen on which no visible field has the focus. */
export async function scanWithKeyboard(text: string) {
  const input = (await screen.findAllByTestId('hiddenScannerInput', { includeHiddenElements: true })).at(-1);
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'submitEditing');
}
