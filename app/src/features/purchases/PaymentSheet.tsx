import { parseDateText, type PaymentMethod } from '@retail/core/domain';
import type { DraftPayment } from '@retail/core/domain/purchases';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Figure } from '../../components/Figure';
import { DateField } from '../../components/form/DateField';
import { useFormat } from '../../hooks/format/useFormat';
import { useBankAccounts } from '../../hooks/useBankAccounts';
import { PartyField, useDefaultDueDate } from '../partyPicker';
import { FormSheet } from './FormSheet';
import { PaymentPartFields } from './PaymentPartFields';
import type { PurchaseEditor } from './usePurchaseEditor';
import { useDraftFieldsForm } from './useSheetForm';

const PAYMENT_MODES = ['cash', 'bank', 'credit', 'split'] as const;

export interface PaymentSheetProps {
  editor: PurchaseEditor;
  /** Replaces the label of the button. */
  submitLabel?: string;
  onSubmit: () => void;
  isPending: boolean;
}

export function PaymentSheet({ editor, submitLabel, onSubmit, isPending }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { formatAmount, getCurrencySymbol } = useFormat();
  const [firstBank] = useBankAccounts();
  const form = useDraftFieldsForm(editor);
  const { control } = form;
  const parts = useFieldArray({ control, name: 'payments' });
  const { payments, currency, partyId, businessDate } = editor.draft;
  const defaultDueDate = useDefaultDueDate(partyId, parseDateText(businessDate));
  const mode = payments.length > 1 ? 'split' : payments[0]?.method;

  function createPart(method: PaymentMethod): DraftPayment {
    return { method, accountId: firstBank?.id ?? '', currency: '', amount: '' };
  }

  function changeMode(newMode: (typeof PAYMENT_MODES)[number]): void {
    if (newMode === mode) return;
    form.clearErrors();
    parts.replace(newMode === 'split' ? [createPart('cash'), createPart('credit')] : [createPart(newMode)]);
  }

  return (
    <FormSheet
      title={t('payment.title')}
      editor={editor}
      form={form}
      footer={<Button label={submitLabel ?? t('payment.save')} onPress={onSubmit} isPending={isPending} />}
    >
      <Figure
        label={t('payment.total')}
        value={formatAmount(editor.totals?.total ?? 0, currency)}
        unit={getCurrencySymbol(currency)}
        centered
      />
      <ChipGroup
        options={PAYMENT_MODES.map((value) => ({ value, label: t(`payment.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {parts.fields.map((part, index) => (
        <PaymentPartFields
          key={part.id}
          form={form}
          editor={editor}
          payment={payments[index] ?? part}
          index={index}
          onRemove={() => parts.remove(index)}
        />
      ))}
      {mode === 'split' && (
        <Button
          variant="text"
          icon="plus"
          label={t('payment.addPart')}
          onPress={() => parts.insert(payments.length - 1, createPart('cash'))}
        />
      )}
      {payments.some(({ method }) => method === 'credit') && (
        <>
          <PartyField control={control} name="partyId" label={t('supplier')} role="supplier" />
          <DateField
            control={control}
            name="dueDate"
            label={t('common:dueDate')}
            hint={defaultDueDate ? t('payment.dueByTermsHint', { date: defaultDueDate }) : t('payment.dueDateHint')}
          />
        </>
      )}
    </FormSheet>
  );
}
