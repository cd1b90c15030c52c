import { addCalendarDays, addCalendarMonths, getToday } from '@retail/core/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DatePicker } from '../../../components/DatePicker';
import { FieldRow } from '../../../components/form/FieldRow';
import { PickerInput } from '../../../components/form/PickerInput';
import { Column } from '../../../components/Layout';
import { OptionSheet } from '../../../components/OptionSheet';
import { useFormat } from '../../../hooks/format/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { PartyPickerSheet, useDefaultDueDate } from '../../partyPicker';
import type { Checkout } from './useCheckout';

/** The customer who owes the credit, and its due date. `isCompact` puts them side by side. */
export function CreditFields({ checkout, isCompact }: { checkout: Checkout; isCompact?: boolean }): ReactElement {
  const { t } = useTranslation(['sales', 'common', 'errors']);
  const { clock } = usePlatform();
  const { formatDate } = useFormat();
  const [picker, setPicker] = useState<'customer' | 'term' | 'calendar' | null>(null);
  const { cart, setDueDate } = checkout;
  const saleDate = cart.businessDate ?? getToday(clock);
  const defaultDueDate = useDefaultDueDate(cart.party?.id ?? '', saleDate);
  const dueDate = checkout.dueDate ?? defaultDueDate;
  const closePicker = (): void => setPicker(null);
  const Layout = isCompact ? FieldRow : Column;
  const paymentTerms = [
    { value: null, label: t(defaultDueDate ? 'payment.dueByTerms' : 'payment.noDueDate') },
    { value: addCalendarDays(saleDate, 7), label: t('payment.dueInWeek') },
    { value: addCalendarDays(saleDate, 14), label: t('payment.dueInTwoWeeks') },
    { value: addCalendarMonths(saleDate, 1), label: t('payment.dueInMonth') },
  ];

  return (
    <>
      <Layout gap="md">
        <PickerInput
          label={t('customer')}
          valueText={cart.party?.name}
          error={checkout.isCustomerMissing ? t('errors:creditNeedsParty') : undefined}
          onPress={() => setPicker('customer')}
        />
        <PickerInput
          label={t('common:dueDate')}
          valueText={dueDate ? formatDate(dueDate) : undefined}
          placeholder={t('payment.noDueDate')}
          onPress={() => setPicker('term')}
        />
      </Layout>
      {picker === 'customer' && (
        <PartyPickerSheet role="customer" onSelect={checkout.setCustomer} onDismiss={closePicker} />
      )}
      {picker === 'term' && (
        <OptionSheet
          title={t('common:dueDate')}
          options={paymentTerms.map((term) => ({
            ...term,
            description: term.value ? formatDate(term.value) : defaultDueDate && formatDate(defaultDueDate),
          }))}
          value={checkout.dueDate}
          onSelect={setDueDate}
          onDismiss={closePicker}
          footer={<Button variant="tonal" label={t('payment.otherDueDate')} onPress={() => setPicker('calendar')} />}
        />
      )}
      {picker === 'calendar' && (
        <DatePicker
          title={t('common:dueDate')}
          initialDate={dueDate ?? saleDate}
          onDismiss={closePicker}
          onSelect={(date) => {
            closePicker();
            setDueDate(date);
          }}
        />
      )}
    </>
  );
}
