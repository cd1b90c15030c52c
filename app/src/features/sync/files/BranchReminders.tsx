import type { BranchStatus } from '@retail/core/services/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useBranchName } from '../../../hooks/format/useBranchName';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { useBranchStatuses } from './useBranches';

function BranchReminder({ status }: { status: BranchStatus }): ReactElement | null {
  const { t } = useTranslation('changeFiles');
  const navigation = useAppNavigation();
  const name = useBranchName()(status);
  const { linkId, overdueStep, lastSentAt, lastReceivedAt } = status;
  const openBranch = (): void => navigation.navigate('BranchLink', { linkId });
  if (overdueStep) {
    return (
      <Banner tone="warning" message={t(`reminder.${overdueStep}`, { name })}>
        <Button variant="text" label={t(`${overdueStep}.action`)} onPress={openBranch} />
      </Banner>
    );
  }
  if (lastSentAt === null && lastReceivedAt === null) return null;
  return (
    <CardList>
      <ListRow icon="swap-horizontal" title={t('shortcut', { name })} showsChevron onPress={openBranch} />
    </CardList>
  );
}

/** For each link whose files this phone exchanges: a shortcut, or a warning after a week without a file. */
export function BranchReminders(): ReactElement {
  return (
    <>
      {useBranchStatuses().data?.map((status) => (
        <BranchReminder key={status.linkId} status={status} />
      ))}
    </>
  );
}
