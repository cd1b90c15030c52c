import { screen } from '@testing-library/react-native';
import { pressButton, TEXT_OPTIONS } from './interactions';

/** Opens a listed document, and then the form that corrects it. */
export async function openCorrection(documentName: string) {
  await pressButton(documentName);
  await screen.findByText('By Omar');
  await pressButton('More actions');
  await pressButton('Correct');
  await screen.findByText(/^Correct M-/, TEXT_OPTIONS);
}

/** Submits the form of a correction, and approves its preview. */
export async function approveCorrection() {
  await pressButton('Preview the correction');
  await pressButton('Approve the correction');
  await screen.findByText(/^Replaces /);
}
