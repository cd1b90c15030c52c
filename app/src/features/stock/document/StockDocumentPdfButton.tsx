import { getBatchKey, getBatchQuantity, UNTRACKED_BATCH, type BatchIdentity } from '@retail/core/domain';
import type { PrintableTable } from '@retail/core/formats/html';
import { createTablePdf } from '@retail/core/services/printing';
import type { LineChange } from '@retail/core/services/stock';
import { compact, unionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { SharePdfButton } from '../../printing';
import { useDocumentFields, type StockDocumentProps } from './useDocumentFields';

/** Shares the document as a table with one row for each batch. */
export function StockDocumentPdfButton({ document, status, changes }: StockDocumentProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatDate, formatQuantity } = useFormat();
  const { formatChange } = useStockFormat();
  const fields = useDocumentFields({ document, status, changes });
  const hasDifferences = ['stockCount', 'transferReceipt'].includes(document.type) && status === 'effective';

  function buildRows({ itemName, unitName, batches, batchChanges }: LineChange): string[][] {
    const listedBatches = unionBy<BatchIdentity, string>(batches, batchChanges, getBatchKey);
    return (listedBatches.length > 0 ? listedBatches : [UNTRACKED_BATCH]).map((batch) => [
      itemName,
      batch.lotNumber,
      batch.expiryDate ?? '',
      unitName,
      formatQuantity(getBatchQuantity(batches, batch)),
      ...(hasDifferences ? [formatChange(getBatchQuantity(batchChanges, batch))] : []),
    ]);
  }

  function buildTable(): PrintableTable {
    return {
      title: t(`documentTypes.${document.type}`),
      number: document.number ?? undefined,
      marks: status === 'voided' ? ['voided'] : [],
      fields: compact([
        { label: t('common:date'), value: formatDate(document.businessDate) },
        { label: t('document.user'), value: document.userName },
        ...fields,
        document.note !== '' && { label: t('common:note'), value: document.note },
      ]),
      columns: compact([
        { label: t('document.item'), kind: 'text' },
        { label: t('common:lotNumber'), kind: 'code' },
        { label: t('common:expiryDate'), kind: 'code' },
        { label: t('common:unit'), kind: 'text' },
        { label: t('common:quantity'), kind: 'number' },
        hasDifferences && { label: t('document.difference'), kind: 'number' },
      ]),
      rows: changes.lines.flatMap(buildRows),
    };
  }

  return <SharePdfButton isCompact createPdf={(context) => createTablePdf(context, buildTable())} />;
}
