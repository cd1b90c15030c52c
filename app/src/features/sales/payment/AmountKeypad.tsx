import { appendAmountKey } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { Keypad } from '../../../components/Keypad';
import type { PaymentDraft } from './usePaymentDraft';

export function AmountKeypad({ draft }: { draft: PaymentDraft }): ReactElement {
  const { currency } = draft.activeTender;
  return (
    <Keypad
      extraKey={currency.decimals === 0 ? '000' : '.'}
      onKeyPress={(key) => draft.editAmountText((text) => appendAmountKey(text, key, currency))}
      onBackspace={() => draft.editAmountText((text) => text.slice(0, -1))}
    />
  );
}
