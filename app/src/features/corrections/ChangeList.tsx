import { buildDocumentSummary, fromStoredCost } from '@retail/core/domain';
import {
  listPaymentAccounts,
  type FieldChange,
  type LineChange,
  type LineFacts,
} from '@retail/core/domain/corrections';
import type { CorrectionPreview } from '@retail/core/services/corrections';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { DocumentLines } from '../../components/DocumentLines';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ValueChange } from '../../components/ValueChange';
import { useFormat } from '../../hooks/format/useFormat';
import { useStockFormat } from '../../hooks/format/useStockFormat';
import { useFactText } from './useFactText';

const LINE_DETAILS = ['unitName', 'unitPrice', 'unitCost', 'bonusQuantity', 'discount', 'batches'] as const;
type LineTexts = Record<(typeof LINE_DETAILS)[number] | 'quantity', string>;

function LineChangeRow({ change, preview }: { change: LineChange; preview: CorrectionPreview }): ReactElement | null {
  const { t } = useTranslation('corrections', { keyPrefix: 'changes' });
  const { formatPrice, getCurrency } = useFormat();
  const { formatBatch } = useStockFormat();
  const formatFact = useFactText();

  function formatLine(line: LineFacts, document: CorrectionPreview['original']): LineTexts {
    return {
      quantity: line.quantity,
      unitName: line.unitName ?? '—',
      unitPrice: line.unitPrice === null ? '—' : formatPrice(line.unitPrice, buildDocumentSummary(document).currency),
      unitCost: line.unitCost === null ? '—' : formatPrice(fromStoredCost(line.unitCost, getCurrency())),
      bonusQuantity: line.bonusQuantity ?? '—',
      discount: formatFact('discount', line.discount),
      batches: line.batches.map(formatBatch).join('\n') || '—',
    };
  }

  const line = change.after ?? change.before;
  if (!line) return null;
  if (!change.before || !change.after) {
    return (
      <ListRow boldTitle title={line.itemName} value={line.quantity} valueCaption={line.unitName ?? undefined}>
        <Badge tone={change.after ? 'primary' : 'warning'} label={t(change.after ? 'added' : 'removed')} />
      </ListRow>
    );
  }

  const before = formatLine(change.before, preview.original);
  const after = formatLine(change.after, preview.replacement);
  const isDiscountKept = line.discount !== null && before.discount === after.discount;
  return (
    <ListRow
      boldTitle
      title={line.itemName}
      subtitle={isDiscountKept ? t('discountKept', { discount: after.discount }) : undefined}
      value={
        before.quantity === after.quantity ? undefined : <ValueChange before={before.quantity} after={after.quantity} />
      }
    >
      {LINE_DETAILS.filter((name) => before[name] !== after[name]).map((name) => (
        <Row key={name} wrap style={{ rowGap: 0 }}>
          <Text variant="caption" color="secondaryText">
            {t(`lineFields.${name}`)}
          </Text>
          <ValueChange before={before[name]} after={after[name]} />
        </Row>
      ))}
    </ListRow>
  );
}

function FieldChangeRow({ change, preview }: { change: FieldChange; preview: CorrectionPreview }): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'changes' });
  const { formatRelativeDate } = useFormat();
  const formatFact = useFactText();
  const { field, before, after } = change;
  const { replacement } = preview;
  const paymentAccounts = listPaymentAccounts(replacement);
  const totalDetails = [
    paymentAccounts.length > 0 && formatFact('paymentAccounts', paymentAccounts),
    t('dated', { date: formatRelativeDate(replacement.businessDate) }),
  ];
  return (
    <ListRow
      boldTitle
      title={t(`fields.${field}`)}
      subtitle={field === 'total' ? compact(totalDetails).join(' · ') : undefined}
      value={<ValueChange before={formatFact(field, before)} after={formatFact(field, after)} />}
    />
  );
}

/** The lines and fields that differ between the original and its replacement. */
export function ChangeList({ preview }: { preview: CorrectionPreview }): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'changes' });
  return (
    <Section title={t('title')}>
      {preview.changes.length === 0 ? (
        <Text color="secondaryText">{t('none')}</Text>
      ) : (
        <DocumentLines
          lines={preview.changes}
          renderLine={(change) =>
            change.field === 'line' ? (
              <LineChangeRow change={change} preview={preview} />
            ) : (
              <FieldChangeRow change={change} preview={preview} />
            )
          }
        />
      )}
    </Section>
  );
}
