import { getCashDifference, type CashCount } from '@retail/core/domain';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../components/Badge';
import { useFormat } from '../../hooks/format/useFormat';
import { describeDifference } from './CashDifferenceRow';

/** Returns the function that describes a closing count: each currency that is over or short, or else that it balanced. */
export function useCountResults(): (counts: readonly CashCount[]) => { label: string; tone: Tone }[] {
  const { t } = useTranslation('shifts');
  const { formatMoney } = useFormat();
  return (counts) => {
    const unbalancedCounts = counts.filter((count) => getCashDifference(count) !== 0);
    if (unbalancedCounts.length === 0) return [{ label: t('balanced'), tone: 'primary' }];
    return unbalancedCounts.map((count) => {
      const difference = getCashDifference(count);
      const { textKey, tone } = describeDifference(difference);
      return { label: `${t(textKey)} ${formatMoney(Math.abs(difference), count.currency)}`, tone };
    });
  };
}
