import { formatDecimal, getToday } from '@retail/core/domain';
import { createTablePdf, type PrintContext } from '@retail/core/services/printing';
import { getReorderLines, type SupplierOrder } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';
import { SharePdfButton } from '../../printing';

/** The PDF is for the supplier, so it omits the shop's stock and sales. */
export function OrderPdfButton({
  order,
  supplierName,
}: {
  order: SupplierOrder;
  supplierName: string | null;
}): ReactElement {
  const { t } = useTranslation(['stock', 'purchases', 'common']);
  const { formatDate } = useFormat();

  async function createOrderPdf(context: PrintContext): Promise<string> {
    const lines = await getReorderLines(context.session, order);
    return createTablePdf(context, {
      title: t('reorder.pdfTitle'),
      fields: compact([
        { label: t('common:date'), value: formatDate(getToday(context.session.platform.clock)) },
        supplierName !== null && { label: t('purchases:supplier'), value: supplierName },
      ]),
      columns: [
        { label: t('document.item'), kind: 'text' },
        { label: t('common:unit'), kind: 'text' },
        { label: t('common:quantity'), kind: 'number' },
      ],
      rows: lines.map((line) => [line.itemName, line.order.unitName, formatDecimal(line.order.quantity)]),
    });
  }

  return <SharePdfButton variant="text" createPdf={createOrderPdf} />;
}
