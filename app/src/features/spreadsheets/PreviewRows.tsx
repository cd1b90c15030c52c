import { BusinessRuleError } from '@retail/core/domain';
import type { RowError, TableLayout } from '@retail/core/formats/spreadsheets';
import type { ChangeSummary } from '@retail/core/services/spreadsheets';
import { compact, groupBy, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useItemFormat } from '../../hooks/format/useItemFormat';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export function ErrorRow({ error, layout }: { error: RowError; layout: TableLayout }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const getErrorMessage = useErrorMessage();
  const { row, field, code, parameters } = error;
  const column = field && layout.columns[layout.mapping[field] ?? -1];
  const location = compact([t('row', { row }), field && (column?.header || t(`fields.${field}`))]);
  return (
    <ListRow
      title={location.join(' · ')}
      boldTitle
      value={column ? `${column.letter}${row}` : undefined}
      valueColor="secondaryText"
    >
      <Text variant="label" color="error">
        {getErrorMessage(new BusinessRuleError(code, parameters))}
      </Text>
    </ListRow>
  );
}

export function ChangeRow({ change }: { change: ChangeSummary }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { formatMoney, formatQuantity } = useFormat();
  const { formatItemPrice } = useItemFormat();
  const { row, name, previousName, changedFields, notice, price, openingStock, openingBalances = [] } = change;
  const details = compact([
    t('row', { row }),
    ...changedFields.map((field) => t(`fields.${field}`)),
    previousName && t('preview.previousName', { previousName }),
  ]);
  const balanceTexts = Object.entries(groupBy(openingBalances, ({ currency }) => currency)).map(
    ([currency, balances]) => {
      const amount = sumBy(balances, (balance) => balance.amount);
      return `${t(amount < 0 ? 'fields.credit' : 'fields.debit')} ${formatMoney(Math.abs(amount), currency)}`;
    },
  );
  return (
    <ListRow
      title={name}
      boldTitle
      subtitle={details.join(' · ')}
      value={price && formatItemPrice({ priceCurrency: price.currency }, price.value)}
      valueCaption={openingStock && `${formatQuantity(openingStock.quantityThousandths)} ${openingStock.unitName}`}
    >
      {balanceTexts.map((text) => (
        <Text key={text} variant="label">
          {text}
        </Text>
      ))}
      {notice && <Badge tone="warning" label={t(`noticeBadges.${notice}`)} />}
    </ListRow>
  );
}
