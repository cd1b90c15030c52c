import { MAX_SAVED_REPORT_COUNT, type ReportSchedule } from '@retail/core/domain/reports';
import { formatReportDates } from '@retail/core/formats/reports';
import {
  deleteReportSchedule,
  deleteSavedReport,
  listInbox,
  listReportSchedules,
  markReportsRead,
  type InboxEntry,
} from '@retail/core/services/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useCommand } from '../../../hooks/useCommand';
import { usePreferences } from '../../../hooks/usePreferences';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { useReportTitles } from '../useReportTitles';
import { DeleteButton } from './DeleteButton';
import { ScheduleSheet } from './ScheduleSheet';

function ScheduleRow({ schedule }: { schedule: ReportSchedule }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'schedules' });
  const title = useReportTitles()[schedule.name];
  return (
    <ListRow
      title={title}
      boldTitle
      subtitle={`${t(`frequencies.${schedule.frequency}`)} · ${t('nextRun', { date: schedule.nextRunDate })}`}
      trailing={<DeleteButton id={schedule.id} name={t('scheduleName', { title })} command={deleteReportSchedule} />}
    />
  );
}

function InboxRow({ entry }: { entry: InboxEntry }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'schedules' });
  const navigation = useAppNavigation();
  const { language } = usePreferences();
  const title = useReportTitles()[entry.name];
  const dates = formatReportDates({ ...entry, language });
  const { runCommand: markRead } = useCommand(markReportsRead);
  return (
    <ListRow
      title={title}
      boldTitle={!entry.isRead}
      subtitle={entry.hasOnlyTotals ? `${dates} · ${t('onlyTotals')}` : dates}
      value={entry.isRead ? undefined : <Badge label={t('unread')} />}
      onPress={() => {
        markRead([entry.id]);
        navigation.navigate('SavedReport', { entryId: entry.id });
      }}
      trailing={<DeleteButton id={entry.id} name={`${title} ${dates}`} command={deleteSavedReport} />}
    />
  );
}

function Inbox({ schedules }: { schedules: ReportSchedule[] }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'schedules' });
  const query = useServiceQuery(listInbox, undefined);
  const entries = query.data ?? [];
  const unreadIds = entries.filter((entry) => !entry.isRead).map((entry) => entry.id);
  const { runCommand: markRead } = useCommand(markReportsRead);
  const markAllButton = <Button variant="text" label={t('markAllRead')} onPress={() => markRead(unreadIds)} />;
  const emptyMessage = t(schedules.length > 0 ? 'waitingMessage' : 'emptyMessage');
  return (
    <VirtualList
      rows={entries}
      getKey={(entry) => entry.id}
      renderRow={(entry) => <InboxRow entry={entry} />}
      header={
        schedules.length + entries.length > 0 && (
          <>
            {schedules.length > 0 && (
              <CardList>
                {schedules.map((schedule) => (
                  <ScheduleRow key={schedule.id} schedule={schedule} />
                ))}
              </CardList>
            )}
            {entries.length > 0 && (
              <Section title={t('inbox')} action={unreadIds.length > 1 && markAllButton}>
                <Text variant="caption" color="secondaryText">
                  {t('retention', { limit: MAX_SAVED_REPORT_COUNT })}
                </Text>
              </Section>
            )}
          </>
        )
      }
      emptyState={
        <QueryView query={query}>
          {() => <EmptyState icon="inbox-outline" title={t('emptyTitle')} message={emptyMessage} />}
        </QueryView>
      }
    />
  );
}

export function ScheduledReportsScreen(): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'schedules' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('create')} onPress={() => setIsSheetOpen(true)} />}
    >
      <QueryView query={useServiceQuery(listReportSchedules, undefined)}>
        {(schedules) => <Inbox schedules={schedules} />}
      </QueryView>
      {isSheetOpen && <ScheduleSheet onDismiss={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
