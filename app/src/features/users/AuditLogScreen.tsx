import { ALL_DATES, AUDIT_EVENTS, type AuditEvent, type DocumentOf } from '@retail/core/domain';
import { listAuditedUsers, listAuditEvents } from '@retail/core/services/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionFilter } from '../../components/FilterChip';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PeriodPicker } from '../../components/PeriodPicker';
import { RefusalFigureList } from '../../components/RefusalFigureList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { useAuditSentence } from './useAuditSentence';

function AuditRow({ entry }: { entry: DocumentOf<'audit'> }): ReactElement {
  const { t } = useTranslation('users');
  const { formatInstant } = useFormat();
  const getSentence = useAuditSentence();
  const navigation = useAppNavigation();
  const documentId = usePermission('documents.viewAll') && entry.documentId;
  return (
    <ListRow
      title={t(`audit.events.${entry.event}`)}
      boldTitle
      showsChevron={!!documentId}
      onPress={documentId ? () => navigation.navigate('DocumentDetail', { documentId }) : undefined}
    >
      <Text variant="label">{getSentence(entry)}</Text>
      {entry.event === 'approval' && <RefusalFigureList figures={entry.figures} />}
      <Text variant="caption" color="secondaryText">{`${entry.userName} · ${formatInstant(entry.postedAt)}`}</Text>
    </ListRow>
  );
}

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation('users', { keyPrefix: 'audit' });
  const [range, setRange] = useState(ALL_DATES);
  const [event, setEvent] = useState<AuditEvent>();
  const [userId, setUserId] = useState(route.params?.userId);
  const { data: users = [] } = useServiceQuery(listAuditedUsers, undefined);

  return (
    <Screen title={t('title')} scrolls={false}>
      <Column>
        <PeriodPicker value={range} onChange={setRange} allowsAllDates />
        <Row>
          <OptionFilter
            label={t('event')}
            options={AUDIT_EVENTS.map((value) => ({ value, label: t(`events.${value}`) }))}
            value={event}
            onChange={setEvent}
          />
          <OptionFilter
            label={t('user')}
            options={users.map(({ id, name }) => ({ value: id, label: name }))}
            value={userId}
            onChange={setUserId}
          />
        </Row>
      </Column>
      <PagedList
        query={usePagedQuery(listAuditEvents, { range, event, userId })}
        getKey={({ id }) => id}
        renderRow={(entry) => <AuditRow entry={entry} />}
        emptyState={<EmptyState icon="shield-check-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
