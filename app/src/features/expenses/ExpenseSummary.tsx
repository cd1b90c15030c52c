import type { ExpenseEntryType } from '@retail/core/domain/expenses';
import type { ExpenseTotals } from '@retail/core/services/expenses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, CardList } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSessionState } from '../../hooks/useSession';
import { useFormat } from '../../i18n/useFormat';

const COLLAPSED_CATEGORY_COUNT = 3;

interface ExpenseSummaryProps {
  type: ExpenseEntryType;
  totals: ExpenseTotals;
  /** The category that filters the book. */
  categoryId: string | undefined;
  onCategoryChange: (categoryId: string | undefined) => void;
}

export function ExpenseSummary({ type, totals, categoryId, onCategoryChange }: ExpenseSummaryProps): ReactElement {
  const { t } = useTranslation('expenses');
  const { baseCurrency } = useSessionState();
  const { formatAmount, getCurrencySymbol } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { total, net, vat, categories } = totals;
  const isFiltered = categoryId !== undefined;
  const listedCategories = isFiltered
    ? categories.filter((category) => category.categoryId === categoryId)
    : categories.slice(0, isExpanded ? undefined : COLLAPSED_CATEGORY_COUNT);

  function showAllCategories(): void {
    setIsExpanded(true);
    onCategoryChange(undefined);
  }

  return (
    <Column gap="md">
      <Card>
        <Figure label={t(`totals.${type}`)} value={formatAmount(total)} unit={getCurrencySymbol(baseCurrency.id)} />
        {vat !== 0 && (
          <Text variant="caption" color="secondaryText">
            {t('vatBreakdown', { net: formatAmount(net), vat: formatAmount(vat) })}
          </Text>
        )}
      </Card>
      {(isFiltered || categories.some(({ name }) => name !== null)) && (
        <CardList>
          {listedCategories.map((category) => (
            <ListRow
              key={category.categoryId}
              icon={isFiltered ? 'filter' : undefined}
              title={category.name ?? t('categories.none')}
              value={formatAmount(category.total)}
              showsChevron={!isFiltered}
              onPress={() => onCategoryChange(isFiltered ? undefined : category.categoryId)}
            />
          ))}
          {(isFiltered || listedCategories.length < categories.length) && (
            <Button variant="text" label={t('showAllCategories')} onPress={showAllCategories} />
          )}
        </CardList>
      )}
    </Column>
  );
}
