import type { Currency } from '@retail/core/domain';
import { toAmountText } from '@retail/core/domain/sales';
import { listCurrenciesOnDate } from '@retail/core/services/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorSheet } from '../../../components/calculator/CalculatorSheet';
import { ChipGroup } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import { UnclearedChequesCard } from '../../debts';
import { HiddenScannerInput } from '../../scanning';
import { useCartStore } from '../cart/useCart';
import { AmountDueFigure } from './AmountDueFigure';
import { AmountKeypad } from './AmountKeypad';
import { BankPanel } from './BankPanel';
import { CashPanel } from './CashPanel';
import { ChangeCurrencyChoice } from './ChangeRow';
import { CreditFields } from './CreditFields';
import { CustomerBalance } from './CustomerBalance';
import { PAYMENT_MODES } from './paymentChoices';
import { SaveButtons } from './SaveButtons';
import { SplitPanel } from './SplitPanel';
import { useCheckout } from './useCheckout';
import { useIsCompactPayment } from './useIsCompactPayment';
import { usePaymentDraft } from './usePaymentDraft';

function PaymentForm({ currencies }: { currencies: readonly Currency[] }): ReactElement {
  const { t } = useTranslation(['sales', 'calculator', 'scanning']);
  const { showToast } = useDialogs();
  const store = useCartStore();
  const checkout = useCheckout(currencies);
  const draft = usePaymentDraft(checkout, checkout.cart.party !== null);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const isCompact = useIsCompactPayment();
  const { mode } = draft;
  const hasKeypad = mode === 'cash' || mode === 'split';
  const hasCredit = draft.tenders.some((tender) => tender.method === 'credit');

  function deferScan(text: string): void {
    store.deferScan(text);
    showToast(t('scanning:scanDeferred'));
  }

  return (
    <Screen
      title={t('payment.title')}
      actions={
        hasKeypad && (
          <IconButton
            icon="calculator-variant-outline"
            label={t('calculator:open')}
            onPress={() => setIsCalculatorOpen(true)}
          />
        )
      }
      footer={
        <>
          {/* The split's rows grow during typing, so they scroll above a keypad that stays in place. */}
          {mode === 'split' && <AmountKeypad draft={draft} />}
          <SaveButtons checkout={checkout} draft={draft} />
        </>
      }
    >
      <Column gap={isCompact && hasKeypad ? 'xs' : 'sm'}>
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
        {/* Below the keypad: it appears during typing, and must not move the keys. */}
        <ChangeCurrencyChoice draft={draft} />
        {mode === 'split' && hasCredit && <CreditFields checkout={checkout} isCompact />}
        {hasCredit && checkout.cart.party && (
          <>
            <CustomerBalance partyId={checkout.cart.party.id} />
            <UnclearedChequesCard partyId={checkout.cart.party.id} />
          </>
        )}
      </Column>
      <HiddenScannerInput onScan={deferScan} />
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

/** Loads the exchange rates of `businessDate` for a back-dated sale. Any other sale uses the session's rates. */
export function PaymentScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const { currencies } = useSessionState();
  const [businessDate] = useState(useCartStore().getCart().businessDate);
  const query = useServiceQuery(listCurrenciesOnDate, businessDate, { enabled: businessDate !== null });
  if (businessDate === null) return <PaymentForm currencies={currencies} />;
  return (
    <QueryScreen title={t('payment.title')} query={query}>
      {(datedCurrencies) => <PaymentForm currencies={datedCurrencies} />}
    </QueryScreen>
  );
}
