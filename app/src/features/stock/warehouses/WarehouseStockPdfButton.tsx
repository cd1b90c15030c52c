import { getToday } from '@retail/core/domain';
import { createTablePdf, type PrintContext } from '@retail/core/services/printing';
import { getWarehouseReport } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';
import { SharePdfButton } from '../../printing';

export function WarehouseStockPdfButton({ warehouseId }: { warehouseId: string }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatDate, formatMoney, formatQuantity, getWarehouseName } = useFormat();

  async function createStockPdf(context: PrintContext): Promise<string> {
    const { warehouse, items, value: totalValue } = await getWarehouseReport(context.session, warehouseId);
    return createTablePdf(context, {
      title: t('operations.stock'),
      fields: compact([
        { label: t('common:warehouse'), value: getWarehouseName(warehouse) },
        { label: t('common:date'), value: formatDate(getToday(context.session.platform.clock)) },
        totalValue !== null && { label: t('warehouseStock.value'), value: formatMoney(totalValue) },
      ]),
      columns: compact([
        { label: t('document.item'), kind: 'text' },
        { label: t('common:unit'), kind: 'text' },
        { label: t('common:quantity'), kind: 'number' },
        totalValue !== null && { label: t('warehouseStock.value'), kind: 'number' },
      ]),
      rows: items.map(({ itemName, unitName, quantityThousandths, value }) => [
        itemName,
        unitName,
        formatQuantity(quantityThousandths),
        ...(value === null ? [] : [formatMoney(value)]),
      ]),
    });
  }

  return <SharePdfButton isCompact createPdf={createStockPdf} />;
}
