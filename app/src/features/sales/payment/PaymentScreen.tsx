import { getAmountDue, toAmountText } from '@retail/core/domain/sales';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorSheet } from '../../../components/calculator/CalculatorSheet';
import { ChipGroup } from '../../../components/Chip';
import { Figure } from '../../../components/Figure';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { BankPanel } from './BankPanel';
import { CashPanel } from './CashPanel';
import { CreditFields } from './CreditFields';
import { SaveButtons } from './SaveButtons';
import { SplitPanel } from './SplitPanel';
import { useCheckout } from './useCheckout';
import { PAYMENT_MODES, usePaymentDraft, type PaymentDraft } from './usePaymentDraft';

function AmountDueFigure({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount, formatMoney, getCurrencySymbol } = useFormat();
  const { payable, activeTender } = draft;
  const isSplit = draft.mode === 'split';
  const currency = isSplit ? payable.currency.id : activeTender.currency.id;
  const { due, rounding } = isSplit ? { due: payable.total, rounding: 0 } : getAmountDue(payable, activeTender);
  const notes = compact([
    currency !== payable.currency.id &&
      t('payment.invoiceTotal', { amount: formatMoney(payable.total, payable.currency.id) }),
    rounding !== 0 && t('payment.rounded', { amount: formatAmount(Math.abs(rounding), currency) }),
  ]);
  return (
    <Column>
      <Figure
        centered
        label={t('payment.due')}
        value={formatAmount(due, currency)}
        unit={getCurrencySymbol(currency)}
      />
      {/* The line keeps its height when empty, so the buttons below do not move under the cashier's thumb. */}
      <Text variant="caption" color="secondaryText" align="center" style={{ minHeight: 20 }}>
        {notes.join(' · ')}
      </Text>
    </Column>
  );
}

export function PaymentScreen(): ReactElement {
  const { t } = useTranslation(['sales', 'calculator']);
  const checkout = useCheckout();
  const hasCustomer = checkout.cart.party !== null;
  const draft = usePaymentDraft(checkout.payable, hasCustomer);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const { mode } = draft;
  const hasCredit = draft.tenders.some((tender) => tender.method === 'credit');
  // In the footer while a customer must still be chosen, and below the keypad afterwards.
  const splitCreditFields = mode === 'split' && hasCredit && <CreditFields checkout={checkout} isCompact />;

  return (
    <Screen
      title={t('payment.title')}
      actions={
        (mode === 'cash' || mode === 'split') && (
          <IconButton
            icon="calculator-variant-outline"
            label={t('calculator:open')}
            onPress={() => setIsCalculatorOpen(true)}
          />
        )
      }
      footer={
        <>
          {!hasCustomer && splitCreditFields}
          <SaveButtons checkout={checkout} draft={draft} />
        </>
      }
    >
      <Column gap="sm">
        <AmountDueFigure draft={draft} />
        <ChipGroup
          options={PAYMENT_MODES.map((value) => ({ value, label: t(`payment.modes.${value}`) }))}
          value={mode}
          onChange={(value) => draft.updateChoices({ mode: value, currency: draft.payable.currency.id })}
        />
        {mode === 'cash' && <CashPanel draft={draft} />}
        {mode === 'bank' && <BankPanel draft={draft} />}
        {mode === 'credit' && <CreditFields checkout={checkout} />}
        {mode === 'split' && <SplitPanel draft={draft} />}
        {hasCustomer && splitCreditFields}
      </Column>
      {isCalculatorOpen && (
        <CalculatorSheet
          currency={draft.activeTender.currency.id}
          onResult={(result) => draft.presetAmountText(toAmountText(result, draft.activeTender.currency))}
          onDismiss={() => setIsCalculatorOpen(false)}
        />
      )}
    </Screen>
  );
}
