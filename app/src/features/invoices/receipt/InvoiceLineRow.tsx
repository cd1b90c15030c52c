import { isolateLeftToRight } from '@retail/common/text';
import { formatDecimal, getLineAmount, type InvoiceLine } from '@retail/core/domain';
import { isolateUserText } from '@retail/core/formats/userText';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { SPACING } from '../../../theme/tokens';
import { useStockFormat } from '../../stock/useStockFormat';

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
    <Column accessible style={{ paddingVertical: SPACING.sm }}>
      <Row gap="md" align="flex-start">
        <Text bold grow>
          {line.itemName}
        </Text>
        <Text bold>{formatAmount(getLineAmount(line, getCurrency(currency)), currency)}</Text>
      </Row>
      <Text variant="caption" color="secondaryText">
        {details.join('\n')}
      </Text>
    </Column>
  );
}
