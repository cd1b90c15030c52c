import { listReviewEntries } from '@retail/core/services/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { VirtualList } from '../../components/VirtualList';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { EntryCard } from './EntryCard';

export function NeedsReviewScreen(): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Screen title={t('title')} scrolls={false}>
      <QueryView query={useServiceQuery(listReviewEntries, undefined)}>
        {(entries) => (
          <VirtualList
            hasSeparateCards
            rows={entries}
            getKey={({ kind, key }) => `${kind}:${key}`}
            // The list recycles its rows, and an open sheet must not pass to another entry.
            renderRow={(entry) => <EntryCard key={entry.key} entry={entry} />}
            emptyState={<EmptyState icon="check" title={t('emptyTitle')} message={t('emptyMessage')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
