import { formatDecimal, parseExpiryText } from '@retail/core/domain';
import { hasNewSellingPrice, parseDecimalOrZero, type DraftLine } from '@retail/core/domain/purchases';
import { isolateUserText } from '@retail/core/formats/userText';
import { listPerishableItemIds } from '@retail/core/services/purchases';
import { compact } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { EmptyState, LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { findErrorLineIndex } from './editorState';
import { PurchaseHeaderChips } from './PurchaseHeaderChips';
import type { PurchaseEditor } from './usePurchaseEditor';

interface LineRowProps {
  line: DraftLine;
  lineIndex: number;
  itemName: string | undefined;
  unitName: string | undefined;
  currency: string;
  amount: number | undefined;
  discount: number | undefined;
  error: string | undefined;
  isPerishable?: boolean;
  onPress: (lineIndex: number) => void;
  /** Further badges. */
  children?: ReactNode;
}

export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { line, lineIndex, itemName = '', unitName = '', currency, amount, discount, error, onPress } = props;
  const { t } = useTranslation('purchases');
  const { formatAmount, formatPrice } = useFormat();
  const expiryDate = parseExpiryText(line.expiryDate);
  const bonusQuantity = parseDecimalOrZero(line.bonusQuantity);
  const batchText = compact([
    line.lotNumber && t('line.lot', { lotNumber: line.lotNumber }),
    expiryDate && t('line.expiry', { expiryDate }),
  ]).join(' · ');

  return (
    <ListRow
      title={itemName}
      boldTitle
      subtitle={t('line.summary', {
        quantity: formatDecimal(parseDecimalOrZero(line.quantity)),
        unitName: isolateUserText(unitName),
        price: formatPrice(parseDecimalOrZero(line.unitPrice), currency),
      })}
      value={amount === undefined ? undefined : formatAmount(amount, currency)}
      onPress={() => onPress(lineIndex)}
    >
      {batchText !== '' && (
        <Text variant="caption" color="secondaryText">
          {batchText}
        </Text>
      )}
      <Row wrap gap="xs" style={{ rowGap: 0 }}>
        {props.children}
        <ExpiryBadge expiryDate={expiryDate} />
        {props.isPerishable && !expiryDate && <Badge tone="warning" label={t('line.noExpiry')} />}
        {line.unitPrice === '' && <Badge tone="warning" label={t('line.noPrice')} />}
        {bonusQuantity !== '0' && <Badge label={t('line.bonus', { quantity: formatDecimal(bonusQuantity) })} />}
        {!!discount && <Badge label={t('line.discount', { amount: formatAmount(discount, currency) })} />}
        {hasNewSellingPrice(line) && <Badge label={t('line.newSellingPrice')} />}
      </Row>
      {!!error && (
        <Text variant="caption" color="error">
          {error}
        </Text>
      )}
    </ListRow>
  );
});

/** The header chips, then the lines in reverse order. */
export function PurchaseLines({ editor }: { editor: PurchaseEditor }): ReactElement {
  const { t } = useTranslation('purchases');
  const { draft, itemById, totals, openLine } = editor;
  const errors = compact([...editor.errors, editor.totalsError]);
  const itemIds = draft.lines.map((line) => line.itemId);
  const { data: perishableItemIds } = useServiceQuery(listPerishableItemIds, itemIds, { keepsPreviousData: true });
  if (editor.isLoading) return <LoadingState />;
  return (
    <VirtualList
      rows={[...draft.lines.entries()].reverse()}
      header={<PurchaseHeaderChips editor={editor} />}
      getKey={([lineIndex]) => String(lineIndex)}
      renderRow={([lineIndex, line]) => (
        <LineRow
          line={line}
          lineIndex={lineIndex}
          itemName={itemById.get(line.itemId)?.name}
          unitName={itemById.get(line.itemId)?.units.find(({ id }) => id === line.unitId)?.name}
          currency={draft.currency}
          amount={totals?.lines[lineIndex]?.amount}
          discount={totals?.lines[lineIndex]?.discount}
          error={errors.find((error) => findErrorLineIndex(error) === lineIndex)?.message}
          isPerishable={perishableItemIds?.includes(line.itemId)}
          onPress={openLine}
        />
      )}
      emptyState={<EmptyState icon="truck-outline" title={t('empty.title')} message={t('empty.message')} />}
    />
  );
}
