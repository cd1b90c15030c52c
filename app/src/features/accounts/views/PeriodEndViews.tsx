import { addCalendarDays } from '@retail/core/domain';
import { getRevaluationLines, toOpeningVatInput, toVatSettlementInput } from '@retail/core/services/accounts';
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
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { DocumentScreen, ExchangeGainRow, MoneyDocumentScreen } from '../../documents';
import { RevaluationLines } from './RevaluationLines';

export function RevaluationView(props: StoredDocument<'revaluation'>): ReactElement {
  const { t } = useTranslation(['accounts', 'currencies']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const formatRate = useRateFormat();
  const canPost = usePermission('accounts.manage');
  const { id, currency, exchangeRate, businessDate } = props.document;
  const linesQuery = useServiceQuery(getRevaluationLines, id);
  return (
    <DocumentScreen
      {...props}
      onCorrect={
        canPost
          ? (corrects) => navigation.push('Revaluation', { currency, exchangeRate, businessDate, corrects })
          : undefined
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
  const values = toOpeningVatInput(props.document, useFormat().getCurrency);
  const { vatDue, baseCurrency } = props.document;
  const money = { currency: baseCurrency, amount: vatDue };
  return (
    <MoneyDocumentScreen
      {...props}
      label={t(`vat.directions.${values.direction}`)}
      money={money}
      onCorrect={(corrects) => navigation.push('OpeningVat', { ...values, corrects })}
    />
  );
}

export function VatSettlementView(props: StoredDocument<'vatSettlement'>): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { formatAmount, formatDate, getAccountName, getCurrency } = useFormat();
  const { movement, periodEnd, outputVat, inputVat } = props.document;
  const values = toVatSettlementInput(props.document, getCurrency);
  return (
    <MoneyDocumentScreen
      {...props}
      label={t(movement.amount < 0 ? 'vat.amounts.payable' : 'vat.amounts.reclaimable')}
      money={movement}
      onCorrect={(corrects) => navigation.push('VatSettlement', { ...values, corrects })}
    >
      <ListRow title={t('account')} value={getAccountName(movement.account)} />
      <ListRow title={t('vat.periodEnd')} value={formatDate(periodEnd)} />
      <ListRow title={t('vat.settledOutputVat')} value={formatAmount(outputVat)} />
      <ListRow title={t('vat.settledInputVat')} value={formatAmount(inputVat)} />
    </MoneyDocumentScreen>
  );
}
