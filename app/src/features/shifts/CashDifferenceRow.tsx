import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useCurrencyLabel } from './useCurrencyLabel';

export function describeDifference(difference: number): {
  textKey: 'balanced' | 'reasons.over' | 'reasons.short';
  tone: Tone;
} {
  if (difference === 0) return { textKey: 'balanced', tone: 'primary' };
  return difference > 0 ? { textKey: 'reasons.over', tone: 'warning' } : { textKey: 'reasons.short', tone: 'error' };
}

export function CashDifferenceRow({ difference, currency }: { difference: number; currency: string }): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount } = useFormat();
  const getLabel = useCurrencyLabel();
  const { textKey, tone } = describeDifference(difference);
  return (
    <ListRow
      title={getLabel(t('difference'), currency)}
      boldTitle
      value={formatAmount(difference, currency)}
      valueColor={tone}
      valueCaption={t(textKey)}
    />
  );
}
