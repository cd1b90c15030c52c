import { getFiscalYearDetail, reopenFiscalYear, type FiscalYearDetail } from '@retail/core/services/fiscalYears';
import { compact, pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { TaskFooter } from '../../components/TaskFooter';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { ArchiveActions } from './ArchiveActions';
import { ClosingChecklistSection } from './ClosingChecklistSection';
import { FiscalYearRow } from './FiscalYearRow';
import { useYearClosing } from './useYearClosing';

function FiscalYearContent({
  year,
  checklist,
  archivePath,
  onArchiveWrite,
}: FiscalYearDetail & { onArchiveWrite: () => void }): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const { task, closeCommand, archiveCommand } = useYearClosing(onArchiveWrite);
  const reopenCommand = useCommand(reopenFiscalYear);
  const { name, status } = year;

  async function confirmClosing(): Promise<void> {
    const isIncomplete = Object.values(checklist).some((count) => count > 0);
    const message = compact([isIncomplete && t('checklist.incomplete'), t('closeMessage')]).join('\n');
    if (await requestConfirmation({ title: t('closeTitle', { name }), message, confirmLabel: t('close') }))
      closeCommand.runCommand(year);
  }

  async function confirmReopening(): Promise<void> {
    const options = { title: t('reopenTitle', { name }), message: t('reopenMessage'), confirmLabel: t('reopen') };
    if (await requestConfirmation(options)) reopenCommand.runCommand(year.to);
  }

  // Checked before `status`, which is already `closed` while the archive is being written.
  if (task.percent !== null) {
    const hint = closeCommand.isPending ? t('closingHint') : undefined;
    return (
      <Screen
        title={t('year', { name })}
        footer={
          <TaskFooter task={task} label={t('archiving')} hint={hint}>
            {null}
          </TaskFooter>
        }
      >
        <EmptyState icon="archive-arrow-down-outline" title={t('year', { name })} message={t('closingEffect')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('year', { name })}
      footer={
        year.isClosable && <Button icon="lock-outline" label={t('close')} onPress={() => void confirmClosing()} />
      }
    >
      <CardList>
        <FiscalYearRow year={year} />
        <ListRow
          icon="chart-box-outline"
          title={t('profit')}
          showsChevron
          onPress={() => navigation.navigate('Report', { name: 'profit-and-loss', range: pick(year, ['from', 'to']) })}
        />
      </CardList>
      <Text color="secondaryText">{t(status === 'closed' ? 'closedMessage' : 'closingEffect')}</Text>
      {status === 'current' && <Banner message={t('notEnded')} />}
      {status === 'ended' && !year.isClosable && <Banner message={t('earlierYearOpen')} />}
      {year.isClosable && <ClosingChecklistSection checklist={checklist} />}
      {status === 'closed' && <ArchiveActions path={archivePath} onWrite={() => archiveCommand.runCommand(year)} />}
      {year.isReopenable && (
        <Button
          variant="text"
          icon="lock-open-variant-outline"
          label={t('reopen')}
          onPress={() => void confirmReopening()}
          isPending={reopenCommand.isPending}
        />
      )}
    </Screen>
  );
}

export function FiscalYearScreen({ route }: ScreenProps<'FiscalYear'>): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const query = useServiceQuery(getFiscalYearDetail, route.params.endDate);
  return (
    <QueryScreen title={t('title')} query={query}>
      {(detail) => <FiscalYearContent {...detail} onArchiveWrite={() => void query.refetch()} />}
    </QueryScreen>
  );
}
