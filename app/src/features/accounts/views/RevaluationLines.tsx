import { calculateRevaluationGain, type RevaluationLine } from '@retail/core/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { ExchangeGainRow } from '../../documents';

export function RevaluationLines({ lines, currency }: { lines: RevaluationLine[]; currency: string }): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'revaluation' });
  const { formatAmount, formatMoney } = useFormat();
  if (lines.length === 0) return <Banner message={t('noBalances')} />;
  return (
    <CardList>
      {lines.map(({ account, amount, carryingValue, marketValue }) => (
        <ListRow
          key={account}
          title={t(`accounts.${account}`)}
          subtitle={formatMoney(amount, currency)}
          value={formatAmount(marketValue)}
          valueCaption={t('carryingValue', { amount: formatAmount(carryingValue) })}
        />
      ))}
      <ExchangeGainRow gain={calculateRevaluationGain(lines)} />
    </CardList>
  );
}
