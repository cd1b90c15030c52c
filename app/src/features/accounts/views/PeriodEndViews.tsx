import { addCalendarDays } from '@retail/core/domain';
import { getRevaluationLines } from '@retail/core/services/accounts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { useFormat } from '../../../hooks/format/useFormat';
import { useRateFormat } from '../../../hooks/format/useRateFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAmountInput } from '../../../hooks/useAmountInput';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { DocumentScreen, ExchangeGainRow, MoneyDocumentScreen } from '../../documents';
import { RevaluationLines } from './RevaluationLines';

export function RevaluationView(props: StoredDocument<'revaluation'>): ReactElement {
  const { t } = useTranslation(['accounts', 'currencies']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const formatRate = useRateFormat();
  const canReissue = usePermission('accounts.manage');
  const { id, currency, exchangeRate, businessDate } = props.document;
  const linesQuery = useServiceQuery(getRevaluationLines, id);
  return (
    <DocumentScreen
      {...props}
      onReissue={
        canReissue ? () => navigation.replace('Revaluation', { currency, exchangeRate, businessDate }) : undefined
      }
    >
      <CardList>
        <ListRow title={t('currencies:rate.title')} value={formatRate(currency, exchangeRate)} />
        <ListRow title={t('revaluation.reversalDate')} value={formatDate(addCalendarDays(businessDate, 1))} />
      </CardList>
      <QueryView query={linesQuery}>{(lines) => <RevaluationLines lines={lines} currency={currency} />}</QueryView>
    </DocumentScreen>
  );
}

export function ExchangeAdjustmentView(props: StoredDocument<'exchangeAdjustment'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { getAccountName, getCurrencyName } = useFormat();
  const { account, currency, baseAmount } = props.document.movement;
  return (
    <DocumentScreen {...props}>
      <Banner message={t('exchangeAdjustmentNotice')} />
      <CardList>
        <ListRow title={t('account')} value={getAccountName(account)} />
        <ListRow title={t('common:currency')} value={getCurrencyName(currency)} />
        <ExchangeGainRow gain={baseAmount} />
      </CardList>
    </DocumentScreen>
  );
}

export function OpeningVatView(props: StoredDocument<'openingVat'>): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const toAmountInput = useAmountInput();
  const { vatDue, baseCurrency, businessDate } = props.document;
  const money = { currency: baseCurrency, amount: vatDue };
  const direction = vatDue > 0 ? 'payable' : 'reclaimable';
  return (
    <MoneyDocumentScreen
      {...props}
      label={t(`vat.directions.${direction}`)}
      money={money}
      onReissue={() =>
        navigation.replace('OpeningVat', { direction, amount: toAmountInput(money).amount, businessDate })
      }
    />
  );
}

export function VatSettlementView(props: StoredDocument<'vatSettlement'>): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { formatAmount, formatDate, getAccountName } = useFormat();
  const toAmountInput = useAmountInput();
  const { movement, periodEnd, outputVat, inputVat, businessDate } = props.document;
  const values = { periodEnd, accountId: movement.account.id, amount: toAmountInput(movement).amount, businessDate };
  return (
    <MoneyDocumentScreen
      {...props}
      label={t(movement.amount < 0 ? 'vat.amounts.payable' : 'vat.amounts.reclaimable')}
      money={movement}
      onReissue={() => navigation.replace('VatSettlement', values)}
    >
      <ListRow title={t('account')} value={getAccountName(movement.account)} />
      <ListRow title={t('vat.periodEnd')} value={formatDate(periodEnd)} />
      <ListRow title={t('vat.settledOutputVat')} value={formatAmount(outputVat)} />
      <ListRow title={t('vat.settledInputVat')} value={formatAmount(inputVat)} />
    </MoneyDocumentScreen>
  );
}
