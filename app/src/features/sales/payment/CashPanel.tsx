import { formatDecimal, toMajorUnits } from '@retail/core/domain';
import { getAmountDue, listQuickAmounts } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CardList } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { useFormat } from '../../../hooks/format/useFormat';
import { AmountKeypad } from './AmountKeypad';
import { ChangeRow } from './ChangeRow';
import { CurrencyChoice } from './CurrencyChoice';
import { LargeAmountRow } from './LargeAmountRow';
import type { PaymentDraft } from './usePaymentDraft';

const MIN_CHIP_WIDTH = 88;
const CHIP_WIDTH_PER_CHARACTER = 12;

export function CashPanel({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount } = useFormat();
  const { amountText, currency } = draft.activeTender;
  const { due } = getAmountDue(draft.payable, { ...draft.activeTender, amountText: '' });
  const { width, fontScale } = useWindowDimensions();
  const dueText = formatAmount(due, currency.id);
  const chipWidth = Math.max(MIN_CHIP_WIDTH, dueText.length * CHIP_WIDTH_PER_CHARACTER);
  // Minus one for the Exact chip. A second row of chips would push the keypad off a small screen.
  const quickAmountCount = Math.max(0, Math.floor(width / fontScale / chipWidth) - 1);
  const quickTexts = listQuickAmounts(due, currency.id)
    .slice(0, quickAmountCount)
    .map((amount) => toMajorUnits(amount, currency));
  return (
    <>
      <CurrencyChoice draft={draft} name="currency" />
      <CardList>
        <LargeAmountRow
          label={t('payment.tendered')}
          amountText={amountText === '' ? dueText : formatDecimal(amountText)}
          currency={currency.id}
        />
        <ChangeRow draft={draft} />
      </CardList>
      <ChipGroup
        options={[
          { value: '', label: t('payment.exact') },
          ...quickTexts.map((text) => ({ value: text, label: formatDecimal(text) })),
        ]}
        value={amountText}
        onChange={draft.presetAmountText}
      />
      <AmountKeypad draft={draft} />
    </>
  );
}
