import { negate, type Item } from '@retail/core/domain';
import {
  findDifferingAmount,
  getGoodsKey,
  hasSourceCurrency,
  isCreditedLine,
  isUnitUnmatched,
} from '@retail/core/domain/invoiceReading';
import type { DraftLine } from '@retail/core/domain/purchases';
import { suggestItems } from '@retail/core/services/invoiceReading';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { useFormat } from '../../../hooks/format/useFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { SPACING } from '../../../theme/tokens';
import { findErrorLineIndex, LineRow } from '../../purchases';
import type { ReviewEditor } from './useReviewEditor';
import { useSourceLineText } from './useSourceLineText';

interface LineProps {
  editor: ReviewEditor;
  lineIndex: number;
}

function LinkActions({ editor, lineIndex, name }: LineProps & { name: string }): ReactElement {
  const { t } = useTranslation('invoiceReading');
  const canCreateItems = usePermission('items.manage');
  const suggestion = useServiceQuery(suggestItems, name).data?.[0];
  return (
    <>
      {suggestion && (
        <Chip
          icon="lightbulb-on-outline"
          label={t('line.suggestion', { name: suggestion.name })}
          onPress={() => editor.linkLine(lineIndex, suggestion)}
        />
      )}
      <Chip icon="magnify" label={t('line.link')} onPress={() => editor.setItemSheet({ type: 'search', lineIndex })} />
      {canCreateItems && (
        <Chip
          icon="plus"
          label={t('line.create')}
          onPress={() => editor.setItemSheet({ type: 'newItem', lineIndex })}
        />
      )}
    </>
  );
}

function LinkedItem({ editor, lineIndex, item }: LineProps & { item: Item }): ReactElement {
  const { t } = useTranslation('invoiceReading');
  const isNew = editor.review.newItems.includes(item);
  return (
    <Chip
      icon={isNew ? 'plus-circle-outline' : 'link-variant'}
      label={isNew ? t('line.newItemName', { name: item.name }) : item.name}
      isSelected
      hasMenu
      onPress={() => editor.setItemSheet({ type: 'choices', lineIndex })}
    />
  );
}

/**
 * Marks a rebate line, and a line whose `isReversed` makes it a return on an invoice or a purchase on a credit note.
 */
function DirectionBadge({ editor: { review }, lineIndex }: LineProps): ReactElement | null {
  const { t } = useTranslation('invoiceReading');
  const { isService, isReversed } = review.sourceLines[lineIndex] ?? {};
  const isCredited = isCreditedLine(review, lineIndex);
  if (isCredited && isService) return <Badge tone="warning" label={t('line.rebate')} />;
  return isReversed ? <Badge tone="warning" label={t(isCredited ? 'line.returned' : 'line.purchased')} /> : null;
}

/** A line with the supplier's item name, its amount and unit warnings, and its linked item. */
export function ReviewLineRow({ editor, lineIndex, line }: LineProps & { line: DraftLine }): ReactElement {
  const { t } = useTranslation('invoiceReading');
  const { formatAmount } = useFormat();
  const { describeUnit } = useSourceLineText();
  const { review, pricing, totals } = editor;
  const sourceLine = review.sourceLines[lineIndex];
  const item = editor.itemById.get(line.itemId);
  const lineTotals = totals?.lines[lineIndex];
  const statedAmount = hasSourceCurrency(review)
    ? findDifferingAmount(sourceLine?.amount, lineTotals?.amount, pricing.currency)
    : null;
  const isUnitUnchecked = sourceLine && !review.checkedGoodsKeys.includes(getGoodsKey(sourceLine));

  return (
    <>
      <LineRow
        line={line}
        lineIndex={lineIndex}
        itemName={sourceLine?.name ?? item?.name}
        unitName={
          item?.units.find(({ id }) => id === line.unitId)?.name ?? (sourceLine ? describeUnit(sourceLine) : undefined)
        }
        currency={pricing.currency.id}
        amount={lineTotals && sourceLine?.isReversed ? negate(lineTotals.amount) : lineTotals?.amount}
        discount={lineTotals?.discount}
        error={
          compact([...editor.errors, editor.totalsError]).find((error) => findErrorLineIndex(error) === lineIndex)
            ?.message
        }
        onPress={item ? editor.openLine : () => editor.setItemSheet({ type: 'choices', lineIndex })}
      >
        <DirectionBadge editor={editor} lineIndex={lineIndex} />
        {statedAmount !== null && (
          <Badge
            tone="error"
            label={t('line.amountDiffers', { amount: formatAmount(statedAmount, pricing.currency.id) })}
          />
        )}
        {item && isUnitUnchecked && isUnitUnmatched(item, line.unitId, sourceLine) && (
          <Badge tone="warning" label={t('line.checkUnit', { unitName: describeUnit(sourceLine) })} />
        )}
      </LineRow>
      <Row wrap style={styles.actions}>
        {item && <LinkedItem editor={editor} lineIndex={lineIndex} item={item} />}
        {line.itemId === '' && <LinkActions editor={editor} lineIndex={lineIndex} name={sourceLine?.name ?? ''} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
});
