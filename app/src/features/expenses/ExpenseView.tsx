import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { MoneyDocumentScreen } from '../documents';

export function ExpenseView(props: StoredDocument<'expense'> | StoredDocument<'otherIncome'>): ReactElement {
  const { t } = useTranslation(['expenses', 'common', 'currencies']);
  const navigation = useAppNavigation();
  const { formatAmount, formatMoney, formatDate, getAccountName } = useFormat();
  const formatRate = useRateFormat();
  const entry = props.document;
  const { currency, account } = entry.movement;
  const isForeign = currency !== entry.baseCurrency;
  const hasVat = entry.vatRate !== '0';
  const formatBaseValue = (amount: number): string | undefined => (isForeign ? formatMoney(amount) : undefined);
  return (
    <MoneyDocumentScreen
      {...props}
      label={t('common:total')}
      money={entry.movement}
      note={entry.note}
      postingPermission="expenses.manage"
      onCorrect={(corrects) => navigation.push('ExpenseForm', { corrects })}
    >
      {entry.category && <ListRow title={t('categories.label')} value={entry.category.name} />}
      <ListRow title={t(`account.${entry.type}`)} value={getAccountName(account)} />
      {(hasVat || isForeign) && (
        <ListRow
          title={t(hasVat ? 'net' : 'common:amount')}
          value={formatAmount(entry.net, currency)}
          valueCaption={formatBaseValue(entry.baseNet)}
        />
      )}
      {hasVat && (
        <ListRow
          title={t('vatAtRate', { rate: entry.vatRate })}
          value={formatAmount(entry.vat, currency)}
          valueCaption={formatBaseValue(entry.baseVat)}
        />
      )}
      {!!entry.externalNumber && <ListRow title={t('externalNumber')} value={entry.externalNumber} />}
      {!!entry.occurrenceDate && <ListRow title={t('recurring.occurrence')} value={formatDate(entry.occurrenceDate)} />}
      {isForeign && <ListRow title={t('currencies:rate.title')} value={formatRate(currency, entry.exchangeRate)} />}
    </MoneyDocumentScreen>
  );
}
