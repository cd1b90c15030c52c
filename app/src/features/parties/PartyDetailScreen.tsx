import { isolateLeftToRight } from '@retail/common/text';
import { VOUCHER_PERMISSIONS } from '@retail/core/services/debts';
import { listDocuments } from '@retail/core/services/documents';
import { canViewPartyBalances, deleteParty, getParty, type PartyWithBalances } from '@retail/core/services/parties';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { Banner } from '../../components/Badge';
import { Card, CardList } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { PartyDebtPanel, PartyVoucherButtons } from '../debts';
import { DocumentRow } from '../documents';
import { MergedRecordsSection } from '../merges';
import { PartyPickerSheet } from '../partyPicker';

/** A longer name can be cut off in the header of a narrow phone. */
const MAX_HEADER_NAME_LENGTH = 28;

function PartyActions({ party }: Pick<PartyWithBalances, 'party'>): ReactElement {
  const { t } = useTranslation(['parties', 'merges', 'common']);
  const navigation = useAppNavigation();
  const [isChoosingDuplicate, setIsChoosingDuplicate] = useState(false);
  const confirmDeletion = useConfirmedDeletion(deleteParty, t('deleteMessage'), () => navigation.goBack());
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common:edit')}
        onPress={() => navigation.navigate('PartyForm', { partyId: party.id })}
      />
      <ActionMenu
        actions={[
          { label: t('merges:menuAction'), icon: 'call-merge', onPress: () => setIsChoosingDuplicate(true) },
          {
            label: t('common:delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => confirmDeletion(party),
          },
        ]}
      />
      {isChoosingDuplicate && (
        <PartyPickerSheet
          onSelect={(other) => other && navigation.navigate('PartyMerge', { sourceId: other.id, targetId: party.id })}
          onDismiss={() => setIsChoosingDuplicate(false)}
        />
      )}
    </>
  );
}

function PartyBalances({ party, balances }: PartyWithBalances): ReactElement {
  const { t } = useTranslation(['parties', 'common']);
  const { formatAmount, getCurrencySymbol } = useFormat();
  return (
    <>
      <Card>
        {party.name.length > MAX_HEADER_NAME_LENGTH && <Text bold>{party.name}</Text>}
        {balances.length === 0 && (
          <Figure
            label={t('common:balance')}
            value={formatAmount(0, party.currency)}
            unit={getCurrencySymbol(party.currency)}
          />
        )}
        {balances.map(({ currency, amount }) => (
          <Figure
            key={currency}
            label={t(amount > 0 ? 'owesUs' : 'weOwe')}
            value={formatAmount(Math.abs(amount), currency)}
            unit={getCurrencySymbol(currency)}
          />
        ))}
      </Card>
      <PartyDebtPanel party={party} />
    </>
  );
}

function PartyProperties({ party }: Pick<PartyWithBalances, 'party'>): ReactElement {
  const { t } = useTranslation(['parties', 'common']);
  const { formatMoney } = useFormat();
  const callPhone = usePhoneCall();
  return (
    <CardList>
      <ListRow title={t('type')} value={t(`types.${party.type}`)} />
      {!!party.phone && (
        <ListRow
          title={t('phone')}
          value={isolateLeftToRight(party.phone)}
          trailing={<IconButton icon="phone-outline" label={t('call')} onPress={() => callPhone(party.phone)} />}
        />
      )}
      {party.type !== 'supplier' && (
        <ListRow title={t('common:priceTier')} value={t(`common:priceTiers.${party.priceTier}`)} />
      )}
      {party.creditLimit !== null && (
        <ListRow title={t('creditLimit')} value={formatMoney(party.creditLimit, party.currency)} />
      )}
      {party.paymentTermDays !== undefined && (
        <ListRow title={t('paymentTermDays')} value={String(party.paymentTermDays)} />
      )}
      {!!party.taxNumber && <ListRow title={t('common:taxNumber')} value={party.taxNumber} />}
      {!!party.address && <ListRow title={t('address')} subtitle={party.address} />}
      {!!party.note && <ListRow title={t('common:note')} subtitle={party.note} />}
    </CardList>
  );
}

function PartyDetail({ party, balances }: PartyWithBalances): ReactElement {
  const { t } = useTranslation('parties');
  const { user } = useSessionState();
  const canManage = usePermission('parties.manage');
  const canPostVoucher = usePermission(Object.values(VOUCHER_PERMISSIONS));
  const canViewBalances = canViewPartyBalances(user, party);
  return (
    <Screen
      title={party.name}
      actions={canManage && <PartyActions party={party} />}
      footer={canViewBalances && canPostVoucher && <PartyVoucherButtons party={party} />}
      scrolls={false}
    >
      <PagedList
        query={usePagedQuery(listDocuments, { partyId: party.id })}
        header={
          <>
            {party.isDeleted && <Banner tone="warning" message={t('deletedNotice')} />}
            {canViewBalances && <PartyBalances party={party} balances={balances} />}
            <Section title={t('details')}>
              <PartyProperties party={party} />
            </Section>
            <MergedRecordsSection recordId={party.id} />
            <Section title={t('documents')} />
          </>
        }
        getKey={(row) => row.id}
        renderRow={(row) => <DocumentRow row={row} hidesTitle />}
        emptyState={<EmptyState icon="file-document-outline" title={t('noDocuments')} />}
      />
    </Screen>
  );
}

export function PartyDetailScreen({ route }: ScreenProps<'PartyDetail'>): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getParty, route.params.partyId)}>
      {(details) => <PartyDetail {...details} />}
    </QueryScreen>
  );
}
