import type { DateRange, MoneyAccount } from '@retail/core/domain';
import { deleteBankAccount, renameBankAccount, restoreBankAccount } from '@retail/core/services/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { NameSheet } from '../../../components/NameSheet';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';

interface AccountActionsProps {
  account: MoneyAccount;
  currency: string;
}

export function AccountMenu({ account, currency, range }: AccountActionsProps & { range: DateRange }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const { device } = useSessionState();
  const canViewReports = usePermission('reports.view');
  const [isRenaming, setIsRenaming] = useState(false);
  const confirmDeletion = useConfirmedDeletion(deleteBankAccount, t('bank.deleteMessage'), () => navigation.goBack());
  const book = { accountId: account.id, currency };
  const isBank = account.type === 'bank';

  const ownerBoxActions = (['income', 'count', 'opening'] as const).map((kind): MenuAction => ({
    label: t(`ownerBox.kinds.${kind}`),
    icon: kind === 'count' ? 'cash-check' : 'cash-plus',
    onPress: () => navigation.navigate('OwnerBoxEntry', { kind, currency }),
  }));
  const shopActions: (MenuAction | false)[] = [
    canViewReports && {
      label: t('book.report'),
      icon: 'chart-box-outline',
      onPress: () => navigation.navigate('Report', { name: 'cash-book', book, range }),
    },
    (isBank || account.id === device.cashRegisterId) && {
      label: t('opening.title'),
      icon: 'cash-plus',
      onPress: () => navigation.navigate('AccountOpening', book),
    },
    {
      label: t(isBank ? 'reconciliation.history' : 'count.history'),
      icon: 'history',
      onPress: () =>
        navigation.navigate('DocumentList', {
          title: t('history'),
          types: [isBank ? 'bankReconciliation' : 'cashReconciliation'],
        }),
    },
    isBank && { label: t('bank.rename'), icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    isBank && {
      label: t('common:delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => confirmDeletion(account),
    },
  ];

  return (
    <>
      <ActionMenu actions={account.type === 'ownerBox' ? ownerBoxActions : shopActions} />
      {isRenaming && (
        <NameSheet
          title={t('bank.rename')}
          label={t('common:name')}
          command={renameBankAccount}
          record={account}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function AccountFooter({ account, currency }: AccountActionsProps): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { device } = useSessionState();
  const restoreCommand = useCommand(restoreBankAccount);
  const book = { accountId: account.id, currency };
  if (account.isDeleted)
    return <Button label={t('bank.restore')} onPress={() => restoreCommand.runCommand(account.id)} />;
  return (
    <Row align="stretch">
      <Button
        grow
        label={t('transfer.title')}
        onPress={() => navigation.navigate('MoneyTransfer', { sourceAccountId: account.id, currency })}
      />
      {account.id === device.cashRegisterId && (
        <Button
          grow
          variant="tonal"
          label={t('count.title')}
          onPress={() => navigation.navigate('CashReconciliation', book)}
        />
      )}
      {account.type === 'bank' && (
        <Button
          grow
          variant="tonal"
          label={t('reconciliation.title')}
          onPress={() => navigation.navigate('BankReconciliation', book)}
        />
      )}
      {account.type === 'ownerBox' && (
        <Button
          grow
          variant="tonal"
          label={t('ownerBox.kinds.spending')}
          onPress={() => navigation.navigate('OwnerBoxEntry', { kind: 'spending', currency })}
        />
      )}
    </Row>
  );
}
