import { listMergedRecords } from '@retail/core/services/merges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** The duplicates that were merged into a party or an item. Each opens its merge, where it can be undone. */
export function MergedRecordsSection({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation('merges');
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const enabled = usePermission(listMergedRecords.permission);
  const { data: records = [] } = useServiceQuery(listMergedRecords, recordId, { enabled });
  if (records.length === 0) return null;
  return (
    <Section title={t('mergedRecords')}>
      <CardList>
        {records.map(({ id, name, documentId, businessDate }) => (
          <ListRow
            key={id}
            icon="call-merge"
            boldTitle
            showsChevron
            title={name}
            subtitle={formatDate(businessDate)}
            onPress={() => navigation.push('DocumentDetail', { documentId })}
          />
        ))}
      </CardList>
    </Section>
  );
}
