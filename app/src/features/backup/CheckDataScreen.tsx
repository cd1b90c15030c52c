import type { LedgerInvariant } from '@retail/core/database';
import { checkData, repairData } from '@retail/core/services/backup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { TaskFooter } from '../../components/TaskFooter';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useDialogs } from '../../hooks/useDialogs';
import { useSession } from '../../hooks/useSession';

function CheckResult({ violations }: { violations: LedgerInvariant[] | null }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'check' });
  if (!violations) return <EmptyState icon="database-check-outline" title={t('introTitle')} message={t('intro')} />;
  if (violations.length === 0)
    return <EmptyState icon="check-circle-outline" title={t('passedTitle')} message={t('passed')} />;
  return (
    <>
      <Banner tone="error" message={t('failed')} />
      <CardList>
        {violations.map((invariant) => (
          <ListRow key={invariant} icon="close-circle-outline" iconColor="error" title={t(`invariants.${invariant}`)} />
        ))}
      </CardList>
    </>
  );
}

export function CheckDataScreen(): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'check' });
  const session = useSession();
  const { showError } = useDialogs();
  const task = useCancellableTask();
  const [violations, setViolations] = useState<LedgerInvariant[] | null>(null);
  const needsRepair = !!violations?.length;

  function startTask(): void {
    const runService = needsRepair ? repairData : checkData;
    task.runTask(async (onProgress) => setViolations(await runService(session, onProgress))).catch(showError);
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <TaskFooter task={task} label={t('progress')}>
          <Button label={t(needsRepair ? 'repair' : 'start')} onPress={startTask} />
        </TaskFooter>
      }
    >
      <CheckResult violations={violations} />
    </Screen>
  );
}
