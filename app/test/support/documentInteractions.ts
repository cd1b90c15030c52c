import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './interactions';

/** Opens a listed document and voids it, which opens its prefilled copy. */
export async function voidAndReissue(documentName: string) {
  await pressButton(documentName);
  await screen.findByText('By Omar');
  await pressButton('More actions');
  await pressButton('Void and reissue');
  await fillField('Reason', 'Wrong amount');
  await pressButton('Void document');
}
