import type { ExpenseCategory } from '@retail/core/domain';
import { deleteExpenseCategory, listExpenseCategories, saveExpenseCategory } from '@retail/core/services/expenses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { NameSheet } from '../../../components/NameSheet';
import { Screen } from '../../../components/Screen';
import { SearchableList } from '../../../components/SearchableList';
import { EmptyState } from '../../../components/States';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useServiceQuery } from '../../../hooks/useServiceQuery';

export function ExpenseCategoriesScreen(): ReactElement {
  const { t } = useTranslation('expenses', { keyPrefix: 'categories' });
  const confirmDeletion = useConfirmedDeletion(deleteExpenseCategory, t('deleteMessage'));
  const [sheet, setSheet] = useState<{ category?: ExpenseCategory } | null>(null);
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('new')} onPress={() => setSheet({})} />}
    >
      <SearchableList
        query={useServiceQuery(listExpenseCategories, undefined)}
        getKey={({ id }) => id}
        getSearchText={({ name }) => name}
        renderRow={(category) => (
          <ListRow
            title={category.name}
            boldTitle
            onPress={() => setSheet({ category })}
            trailing={
              <IconButton
                icon="trash-can-outline"
                color="secondaryText"
                label={t('delete', { name: category.name })}
                onPress={() => confirmDeletion(category)}
              />
            }
          />
        )}
        emptyState={<EmptyState icon="shape-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {sheet && (
        <NameSheet
          title={t(sheet.category ? 'rename' : 'new')}
          label={t('name')}
          command={saveExpenseCategory}
          record={sheet.category}
          onDismiss={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
