import { isolateLeftToRight } from '@retail/common/text';
import { listPurchaseDrafts, type ListedPurchaseDraft } from '@retail/core/services/purchases';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SearchInput } from '../../components/SearchInput';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';

interface DraftListProps {
  onSelect: (draftId: string) => void;
  onDelete: (draft: ListedPurchaseDraft['draft'], supplierName: string | null) => void;
}

export function DraftList({ onSelect, onDelete }: DraftListProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { formatInstant } = useFormat();
  const [searchText, setSearchText] = useState('');
  const query = useServiceQuery(listPurchaseDrafts, { searchText }, { keepsPreviousData: true });

  function renderDraft({ draft, supplierName, savedAt, userName }: ListedPurchaseDraft): ReactElement {
    const number = draft.externalNumber && isolateLeftToRight(draft.externalNumber);
    return (
      <ListRow
        title={supplierName ?? t('noSupplier')}
        boldTitle
        subtitle={compact([t('lineCount', { count: draft.lines.length }), number]).join(' · ')}
        onPress={() => onSelect(draft.id)}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="secondaryText"
            label={t('drafts.delete')}
            onPress={() => onDelete(draft, supplierName)}
          />
        }
      >
        <Text variant="caption" color="secondaryText">
          {`${formatInstant(savedAt)} · ${userName}`}
        </Text>
      </ListRow>
    );
  }

  const emptyState = searchText ? (
    <EmptyState icon="magnify" title={t('common:noResults')} />
  ) : (
    <EmptyState icon="file-document-edit-outline" title={t('drafts.emptyTitle')} message={t('drafts.emptyMessage')} />
  );
  return (
    <>
      <SearchInput placeholder={t('drafts.searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query}>
        {(drafts) => (
          <VirtualList rows={drafts} getKey={({ draft }) => draft.id} renderRow={renderDraft} emptyState={emptyState} />
        )}
      </QueryView>
    </>
  );
}
