import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';

export function ExchangeGainRow({ gain }: { gain: number }): ReactElement {
  const { t } = useTranslation('accounts');
  const { formatMoney } = useFormat();
  return (
    <ListRow
      title={t(gain < 0 ? 'exchangeLoss' : 'exchangeGain')}
      boldTitle
      value={formatMoney(Math.abs(gain))}
      valueColor={gain < 0 ? 'error' : 'primary'}
    />
  );
}
