import type { StockedBatch } from '@retail/core/domain';
import { createId } from '@retail/core/services/framework';
import {
  getBatchReturnDraft,
  postBatchReturn,
  type BatchReturnDraft,
  type BatchReturnInput,
  type PostedReturn,
  type ReturnableInvoice,
} from '@retail/core/services/invoices';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Column } from '../../../components/Layout';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { useDocumentName } from '../../documents';
import { usePostingPrint } from '../../printing';
import { ReturnQuantityFields } from './InvoiceReturnLine';
import { RefundMethodFields, ReturnDetailFields } from './RefundFields';
import { RefundPreview } from './ReturnForm';

/** The return against one of the batch's purchases. */
function PurchaseCard({ invoice, index }: { invoice: ReturnableInvoice; index: number }): ReactElement {
  const { formatDate } = useFormat();
  const invoiceName = useDocumentName()(invoice);
  const { control } = useFormContext<BatchReturnInput>();
  const [input, businessDate] = useWatch({ control, name: [`returns.${index}`, 'businessDate'] });
  return (
    <Card>
      <Column>
        <Text role="heading" bold>
          {invoiceName}
        </Text>
        <Text variant="caption" color="secondaryText">
          {compact([invoice.party?.name, formatDate(invoice.businessDate)]).join(' · ')}
        </Text>
      </Column>
      {invoice.lines.map((line, lineIndex) => (
        <ReturnQuantityFields
          key={line.sourceLineIndex}
          name={`returns.${index}.lines.${lineIndex}`}
          line={line}
          rowName={invoiceName}
          currency={invoice.currency}
        />
      ))}
      {input.lines.some((line) => line.quantity) && (
        <>
          <RefundMethodFields name={`returns.${index}.refund`} hasParty={invoice.party !== null} invoice={invoice} />
          <RefundPreview type="purchaseReturn" input={{ ...input, businessDate }} />
        </>
      )}
    </Card>
  );
}

function BatchReturnForm({
  batch,
  initialDraft,
}: {
  batch: StockedBatch;
  initialDraft: BatchReturnDraft;
}): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const platform = usePlatform();
  const { showToast } = useDialogs();
  const { formatBatch, formatStock } = useStockFormat();
  const printPostedDocument = usePostingPrint();
  // Keeps the first `initialDraft`: fields are bound by index, and a refetch omits purchases that were returned.
  const [{ itemName, baseUnitName, purchases, unlinkedThousandths }] = useState(initialDraft);
  const [returns] = useState(() => purchases.map(({ input }) => ({ ...input, id: createId(platform) })));
  const { form, submitForm, isPending } = useCommandForm(postBatchReturn, {
    defaultValues: { warehouseId: batch.warehouseId, returns },
    onSuccess: completeReturn,
  });

  function completeReturn(documents: PostedReturn[]): void {
    const [document, ...otherDocuments] = documents;
    if (document && otherDocuments.length === 0) {
      navigation.replace('DocumentDetail', { documentId: document.id });
    } else {
      navigation.goBack();
      showToast(t('returns.batchSaved', { numbers: documents.map(({ number }) => number).join(', ') }));
    }
    for (const postedDocument of documents) printPostedDocument(postedDocument);
  }

  function openUnlinkedReturn(): void {
    const unlinkedBatch = { ...batch, quantityThousandths: unlinkedThousandths };
    navigation.replace('UnlinkedReturn', { type: 'purchaseReturn', batch: unlinkedBatch });
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t('documentTypes.purchaseReturn')}
        footer={<Button label={t('returns.save')} onPress={submitForm} isPending={isPending} />}
      >
        <Column accessible>
          <Text variant="title" bold>
            {itemName}
          </Text>
          <Text color="secondaryText">{formatBatch(batch)}</Text>
          <Text color="secondaryText">
            {t('returns.batchStock', { quantity: formatStock(batch.quantityThousandths, baseUnitName) })}
          </Text>
        </Column>
        {unlinkedThousandths > 0 && (
          <Banner message={t('returns.batchUnlinked', { quantity: formatStock(unlinkedThousandths, baseUnitName) })}>
            <Button variant="text" label={t('returns.withoutInvoice.purchaseReturn')} onPress={openUnlinkedReturn} />
          </Banner>
        )}
        {purchases.map(({ invoice, input }, index) => (
          <PurchaseCard key={input.sourceId} invoice={invoice} index={index} />
        ))}
        <ReturnDetailFields />
      </Screen>
    </FormProvider>
  );
}

/** Returns one batch to its suppliers, against every purchase that brought it. */
export function BatchReturnScreen({ route }: ScreenProps<'BatchReturn'>): ReactElement {
  const { t } = useTranslation('invoices');
  const { batch } = route.params;
  return (
    <QueryScreen title={t('documentTypes.purchaseReturn')} query={useServiceQuery(getBatchReturnDraft, batch)}>
      {(draft) => <BatchReturnForm batch={batch} initialDraft={draft} />}
    </QueryScreen>
  );
}
