import { getToday, type Party } from '@retail/core/domain';
import { AGING_BUCKETS } from '@retail/core/domain/debts';
import {
  getPartyDebts,
  getStatementAccessRule,
  offsetPartyDebts,
  postOpeningBalance,
  VOUCHER_PERMISSIONS,
  type PartyAging,
  type PartyDebts,
} from '@retail/core/services/debts';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionMenu';
import { AmountRow } from '../../components/AmountRow';
import { Card, CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { UnclearedChequesCard } from './UnclearedChequesCard';
import { useDebtOffset } from './useDebtOffset';

function AgingSection({ aging: { currency, buckets } }: { aging: PartyAging }): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'aging' });
  const { formatAmount, getCurrencyName } = useFormat();
  return (
    <Section title={t('title', { currency: getCurrencyName(currency) })}>
      <Card>
        {AGING_BUCKETS.filter((bucket) => buckets[bucket] !== 0).map((bucket) => (
          <AmountRow
            key={bucket}
            label={t(`buckets.${bucket}`)}
            value={formatAmount(Math.abs(buckets[bucket]), currency)}
            color={bucket === 'over90Days' ? 'error' : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}

function DebtActions({ party, agings, canOffset, currencyOffset }: PartyDebts & { party: Party }): ReactElement | null {
  const { t } = useTranslation('debts');
  const navigation = useAppNavigation();
  const { sharing, clock } = usePlatform();
  const { businessName } = useSessionState().settings;
  const { formatMoney } = useFormat();
  const { showError } = useDialogs();
  const canViewStatement = usePermission(getStatementAccessRule(party));
  const canCollect = usePermission(VOUCHER_PERMISSIONS.in);
  const canPostOffset = usePermission(offsetPartyDebts.permission);
  const canPostOpeningBalance = usePermission(postOpeningBalance.permission);
  const confirmOffset = useDebtOffset(party.id);
  const { id: partyId, name: partyName, currency } = party;
  const debts = agings.filter(({ balance }) => balance > 0);

  function shareReminder(): void {
    const amounts = debts.map((debt) => formatMoney(debt.balance, debt.currency)).join('\n');
    sharing
      .shareText(t('reminder.message', { partyName, businessName, amounts, date: getToday(clock) }))
      .catch(showError);
  }

  const actions = compact<MenuAction | false>([
    canViewStatement && {
      label: t('statement.title'),
      icon: 'file-table-outline',
      onPress: () => navigation.navigate('PartyStatement', { partyId }),
    },
    canCollect &&
      debts.length > 0 && { label: t('reminder.action'), icon: 'message-text-outline', onPress: shareReminder },
    canPostOffset && canOffset && { label: t('offset.action'), icon: 'swap-horizontal', onPress: confirmOffset },
    canPostOffset &&
      !!currencyOffset && {
        label: t('currencyOffset.title'),
        icon: 'cash-sync',
        onPress: () => navigation.navigate('CurrencyOffset', currencyOffset),
      },
    canPostOpeningBalance && {
      label: t('opening.action'),
      icon: 'notebook-plus-outline',
      onPress: () =>
        navigation.navigate('PartyOpeningBalance', {
          partyId,
          currency,
          direction: party.type === 'supplier' ? 'out' : 'in',
        }),
    },
  ]);
  if (actions.length === 0) return null;
  return (
    <CardList>
      {actions.map(({ label, icon, onPress }) => (
        <ListRow key={label} title={label} icon={icon} showsChevron onPress={onPress} />
      ))}
    </CardList>
  );
}

/** A party's uncleared cheques and aging, and the permitted actions on their debts other than vouchers. */
export function PartyDebtPanel({ party }: { party: Party }): ReactElement {
  return (
    <>
      <UnclearedChequesCard partyId={party.id} />
      <QueryView query={useServiceQuery(getPartyDebts, party.id)}>
        {(debts) => (
          <>
            <DebtActions party={party} {...debts} />
            {debts.agings.map((aging) => (
              <AgingSection key={aging.currency} aging={aging} />
            ))}
          </>
        )}
      </QueryView>
    </>
  );
}
