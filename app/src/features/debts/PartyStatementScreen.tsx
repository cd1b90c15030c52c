import { isolateLeftToRight } from '@retail/common/text';
import { ALL_DATES } from '@retail/core/domain';
import {
  getStatementSummary,
  listStatementRows,
  type StatementRequest,
  type StatementRow,
} from '@retail/core/services/debts';
import { getParty, type PartyWithBalances } from '@retail/core/services/parties';
import { createStatementPdf } from '@retail/core/services/printing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card, Divider } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Figure } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { PeriodPicker } from '../../components/PeriodPicker';
import { QueryScreen, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useCurrencyOptions } from '../../components/useOptions';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { useDocumentName } from '../documents';
import { SharePdfButton } from '../printing';
import { useBalanceFormat } from './useBalanceFormat';

function StatementTotals({ partyName, request }: { partyName: string; request: StatementRequest }): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'statement' });
  const { formatAmount } = useFormat();
  const formatBalance = useBalanceFormat();
  const { currency } = request;
  return (
    <QueryView query={useServiceQuery(getStatementSummary, request, { keepsPreviousData: true })}>
      {({ openingBalance, debit, credit, closingBalance }) => (
        <Card>
          <Text variant="subtitle" bold>
            {partyName}
          </Text>
          <AmountRow
            label={t('openingBalance')}
            value={openingBalance === 0 ? formatAmount(0, currency) : formatBalance(openingBalance, currency)}
          />
          <AmountRow label={t('debit')} value={formatAmount(debit, currency)} />
          <AmountRow label={t('credit')} value={formatAmount(credit, currency)} />
          <Divider />
          <Figure variant="title" label={t('closingBalance')} value={formatBalance(closingBalance, currency)} />
        </Card>
      )}
    </QueryView>
  );
}

function StatementEntry({ row, currency }: { row: StatementRow; currency: string }): ReactElement {
  const navigation = useAppNavigation();
  const { formatAmount, formatDate } = useFormat();
  const formatBalance = useBalanceFormat();
  const getDocumentName = useDocumentName();
  return (
    <ListRow
      title={getDocumentName(row)}
      boldTitle
      subtitle={
        formatDate(row.businessDate) + (row.externalNumber ? ` · ${isolateLeftToRight(row.externalNumber)}` : '')
      }
      value={formatAmount(row.amount, currency)}
      valueColor={row.amount < 0 ? 'primary' : 'text'}
      valueCaption={formatBalance(row.balance, currency)}
      onPress={() => navigation.push('DocumentDetail', { documentId: row.documentId })}
    />
  );
}

function StatementList({ partyName, request }: { partyName: string; request: StatementRequest }): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'statement' });
  return (
    <PagedList
      query={usePagedQuery(listStatementRows, request)}
      header={<StatementTotals partyName={partyName} request={request} />}
      getKey={({ documentId }) => documentId}
      renderRow={(row) => <StatementEntry row={row} currency={request.currency} />}
      emptyState={<EmptyState icon="file-document-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}

function PartyStatement({
  party,
  balances,
  initialCurrency,
}: PartyWithBalances & { initialCurrency?: string }): ReactElement {
  const { t } = useTranslation('debts');
  const currencyOptions = useCurrencyOptions();
  const mainBalance = balances.find(({ currency }) => currency === party.currency) ?? balances[0];
  const [currency, setCurrency] = useState(initialCurrency ?? mainBalance?.currency ?? party.currency);
  const [range, setRange] = useState(ALL_DATES);
  const request = { partyId: party.id, currency, range };
  return (
    <Screen
      title={t('statement.title')}
      scrolls={false}
      actions={<SharePdfButton isCompact createPdf={(context) => createStatementPdf(context, request)} />}
    >
      {currencyOptions.length > 1 && <ChipGroup options={currencyOptions} value={currency} onChange={setCurrency} />}
      <PeriodPicker value={range} onChange={setRange} allowsAllDates />
      {/* The key discards the previous currency's rows, which would be formatted with the wrong decimals. */}
      <StatementList key={currency} partyName={party.name} request={request} />
    </Screen>
  );
}

export function PartyStatementScreen({ route }: ScreenProps<'PartyStatement'>): ReactElement {
  const { t } = useTranslation('debts');
  return (
    <QueryScreen title={t('statement.title')} query={useServiceQuery(getParty, route.params.partyId)}>
      {(details) => <PartyStatement {...details} initialCurrency={route.params.currency} />}
    </QueryScreen>
  );
}
