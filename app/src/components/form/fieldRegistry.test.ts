import { renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { findNextInput, useFormField } from './fieldRegistry';

const [PRECEDING, FOLLOWING] = [2, 4];

function createInputRef(position: number) {
  return {
    current: { position, compareDocumentPosition: (other) => (other.position > position ? FOLLOWING : PRECEDING) },
  };
}

const [amountRef, chequeNumberRef, noteRef] = [0, 1, 2].map(createInputRef);

/** `chequeNumber` is second on the screen but registers last, as a conditionally rendered field does. */
async function renderForm() {
  const { result } = await renderHook(() => {
    const { control } = useForm();
    useFormField({ control, name: 'amount' }, amountRef);
    useFormField({ control, name: 'note' }, noteRef);
    useFormField({ control, name: 'chequeNumber' }, chequeNumberRef);
    return control;
  });
  return result.current;
}

it('finds the next input by its position on the screen', async () => {
  expect(findNextInput(await renderForm(), amountRef.current)).toBe(chequeNumberRef.current);
});

it('finds no input after the last', async () => {
  expect(findNextInput(await renderForm(), noteRef.current)).toBeUndefined();
});
