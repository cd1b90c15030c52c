import { dismissRestoreTask, findRestoreTasks } from '@retail/core/services/backup';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useBranchName } from '../../../hooks/format/useBranchName';
import { useCommand } from '../../../hooks/useCommand';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';

/** What remains to be done after a restore: pairing, a file for each branch, and any check that the data failed. */
export function RestoreTasks(): ReactElement | null {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const getBranchName = useBranchName();
  const { data: tasks } = useServiceQuery(findRestoreTasks, undefined, { enabled: usePermission('backup.manage') });
  const { runCommand: dismissTask } = useCommand(dismissRestoreTask);
  if (!tasks) return null;

  const { violatedInvariants, needsPairing, unpairedDeviceCodes, uncontactedBranches } = tasks;
  const violationLines = violatedInvariants.map((invariant) => `• ${t(`check.invariants.${invariant}`)}`);
  const codes = unpairedDeviceCodes.join(' · ');
  return (
    <>
      {violationLines.length > 0 && (
        <Banner tone="error" message={[t('tasks.violations'), ...violationLines].join('\n')}>
          <Row wrap justify="center">
            <Button variant="text" label={t('check.title')} onPress={() => navigation.navigate('CheckData')} />
            <Button variant="text" label={t('tasks.dismiss')} onPress={() => dismissTask('violations')} />
          </Row>
        </Banner>
      )}
      {needsPairing && (
        <Banner
          tone="warning"
          message={compact([t('tasks.pairing'), codes && t('tasks.unpaired', { codes })]).join(' ')}
        >
          <Row wrap justify="center">
            <Button variant="text" label={t('tasks.pair')} onPress={() => navigation.navigate('Sync')} />
            <Button variant="text" label={t('tasks.dismiss')} onPress={() => dismissTask('pairing')} />
          </Row>
        </Banner>
      )}
      {uncontactedBranches.map((branch) => (
        <Banner key={branch.linkId} tone="warning" message={t('tasks.changeFile', { name: getBranchName(branch) })}>
          <Row wrap justify="center">
            <Button
              variant="text"
              label={t('tasks.send')}
              onPress={() => navigation.navigate('BranchLink', { linkId: branch.linkId })}
            />
            <Button variant="text" label={t('tasks.dismiss')} onPress={() => dismissTask('changeFiles')} />
          </Row>
        </Banner>
      ))}
    </>
  );
}
