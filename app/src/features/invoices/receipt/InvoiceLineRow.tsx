import { isolateLeftToRight } from '@retail/common/text';
import { formatDecimal, getLineAmount, type InvoiceLine } from '@retail/core/domain';
import { isolateUserText } from '@retail/core/formats/userText';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';

export function InvoiceLineRow({ line, currency }: { line: InvoiceLine; currency: string }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'receipt' });
  const { formatAmount, formatPrice, formatQuantity, getCurrency } = useFormat();
  const { formatBatch } = useStockFormat();
  const { allocations, bonusQuantity = '0', discount } = line;

  const batchTexts = allocations
    .filter((batch) => batch.lotNumber !== '' || batch.expiryDate !== null)
    .map(
      (batch) => formatBatch(batch) + (allocations.length > 1 ? ` (${formatQuantity(batch.quantityThousandths)})` : ''),
    );
  const details = compact([
    `${formatDecimal(line.quantity)} ${isolateUserText(line.unitName)} × ${isolateLeftToRight(formatPrice(line.unitPrice, currency))}`,
    bonusQuantity !== '0' && t('bonus', { quantity: formatDecimal(bonusQuantity) }),
    discount !== 0 && t('lineDiscount', { amount: formatAmount(discount, currency) }),
    ...batchTexts,
  ]);

  return (
    <ListRow
      title={line.itemName}
      boldTitle
      subtitle={details.join('\n')}
      value={formatAmount(getLineAmount(line, getCurrency(currency)), currency)}
    />
  );
}
