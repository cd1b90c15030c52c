import { createSearchMatcher } from '@retail/common/text';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from './QueryView';
import { SearchInput } from './SearchInput';
import { EmptyState } from './States';
import { VirtualList } from './VirtualList';

interface SearchableListProps<Entry> {
  query: UseQueryResult<Entry[]>;
  getKey: (entry: Entry) => string;
  getSearchText: (entry: Entry) => string;
  renderRow: (entry: Entry) => ReactNode;
  emptyState: ReactNode;
}

/** A search field and the rows of a query that is short enough to filter in memory. */
export function SearchableList<Entry>({
  query,
  getSearchText,
  emptyState,
  ...props
}: SearchableListProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isMatchingText = createSearchMatcher(searchText);
  const isMatch = (entry: Entry): boolean => isMatchingText(getSearchText(entry));
  return (
    <>
      <SearchInput placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query}>
        {(entries) => (
          <VirtualList
            {...props}
            rows={entries.filter(isMatch)}
            emptyState={searchText === '' ? emptyState : <EmptyState icon="magnify" title={t('noResults')} />}
          />
        )}
      </QueryView>
    </>
  );
}
