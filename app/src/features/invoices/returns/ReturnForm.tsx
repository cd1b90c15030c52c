import type { InvoiceReturnType } from '@retail/core/domain';
import {
  previewReturn,
  type PostedReturn,
  type ReturnInput,
  type UnlinkedReturnInput,
} from '@retail/core/services/invoices';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import type { CommandFunction } from '../../../hooks/useCommand';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useFormat } from '../../../i18n/useFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { usePostingPrint } from '../../printing/useReceiptJob';
import { AmountRow } from '../AmountRow';
import { SettlementRows } from '../SettlementRows';

type AnyReturnInput = ReturnInput | UnlinkedReturnInput;

interface ReturnFormProps<Input extends AnyReturnInput> {
  type: InvoiceReturnType;
  command: CommandFunction<Input, PostedReturn>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Fields that read the form with `useFormContext`. */
  children: ReactNode;
}

/** Renders nothing while the form is invalid. Saving then shows the error at its field. */
function RefundPreview({ type }: { type: InvoiceReturnType }): ReactElement | null {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormat();
  const { control } = useFormContext<AnyReturnInput>();
  const input = useWatch({ control }) as AnyReturnInput;
  const { data: preview } = useServiceQuery(previewReturn, { type, input }, { keepsPreviousData: true });
  if (!preview) return null;
  return (
    <Column>
      <AmountRow isTotal label={t('returns.total')} value={formatMoney(preview.total, preview.currency)} />
      <SettlementRows invoice={preview} />
    </Column>
  );
}

/** The screen of a return, with or without an invoice. It previews the refund, posts, and opens the receipt. */
export function ReturnForm<Input extends AnyReturnInput>({
  type,
  command,
  defaultValues,
  children,
}: ReturnFormProps<Input>): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const printPosting = usePostingPrint();
  const { form, submitForm, isPending } = useCommandForm(command, {
    defaultValues,
    onSuccess(document) {
      navigation.replace('DocumentDetail', { documentId: document.id });
      printPosting(document);
    },
  });
  return (
    <FormProvider {...form}>
      <Screen
        title={t(`documentTypes.${type}`)}
        footer={
          <>
            <RefundPreview type={type} />
            <Button label={t('returns.save')} onPress={submitForm} isPending={isPending} />
          </>
        }
      >
        {children}
      </Screen>
    </FormProvider>
  );
}
