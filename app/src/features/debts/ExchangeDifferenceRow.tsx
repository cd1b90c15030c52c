import type { PostedDocument } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { useFormat } from '../../hooks/format/useFormat';
import { getDocumentExchangeGain } from '../documents';

export function ExchangeDifferenceRow({ document }: { document: PostedDocument }): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { formatMoney } = useFormat();
  const gain = getDocumentExchangeGain(document);
  if (gain === 0) return null;
  return <AmountRow label={t(gain < 0 ? 'exchangeLoss' : 'exchangeGain')} value={formatMoney(Math.abs(gain))} />;
}
