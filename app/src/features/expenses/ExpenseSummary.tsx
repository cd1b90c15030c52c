import type { ExpenseEntryType } from '@retail/core/domain/expenses';
import type { ExpenseTotals } from '@retail/core/services/expenses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Figure } from '../../components/Figure';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useSessionState } from '../../hooks/useSession';

interface ExpenseSummaryProps {
  type: ExpenseEntryType;
  totals: ExpenseTotals;
  /** The category that filters the book. */
  categoryId: string | undefined;
  onCategoryChange: (categoryId: string | undefined) => void;
}

export function ExpenseSummary({ type, totals, categoryId, onCategoryChange }: ExpenseSummaryProps): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const { baseCurrency } = useSessionState();
  const { formatAmount, getCurrencySymbol } = useFormat();
  const { total, net, vat, categories } = totals;
  const categoryOptions = categories.map((category) => ({
    value: category.categoryId,
    label: t('categoryTotal', { name: category.name ?? t('categories.none'), total: formatAmount(category.total) }),
  }));

  return (
    <Column gap="sm">
      <Card>
        <Figure label={t(`totals.${type}`)} value={formatAmount(total)} unit={getCurrencySymbol(baseCurrency.id)} />
        {vat !== 0 && (
          <Text variant="caption" color="secondaryText">
            {t('vatBreakdown', { net: formatAmount(net), vat: formatAmount(vat) })}
          </Text>
        )}
      </Card>
      {(categoryId !== undefined || categories.some(({ name }) => name !== null)) && (
        <ChipGroup
          scrolls
          options={[{ value: undefined, label: t('common:all') }, ...categoryOptions]}
          value={categoryId}
          onChange={onCategoryChange}
        />
      )}
    </Column>
  );
}
