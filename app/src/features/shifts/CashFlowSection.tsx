import {
  getCashDifference,
  type DocumentOf,
  type DocumentType,
  type FloatCount,
  type ShiftCashFlow,
} from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import type { ListRowProps } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { useDocumentName } from '../documents';
import { ShiftReportRow } from './ShiftReportRow';
import { useCurrencyLabel } from './useCurrencyLabel';

/** Builds the props that make a row open the shift's documents of `types`, or of every type. */
export type DocumentLinkBuilder = (
  title: string,
  types?: DocumentType[],
) => Pick<ListRowProps, 'showsChevron' | 'onPress'>;

interface CashFlowSectionProps {
  opening: DocumentOf<'shiftOpen'>;
  cashFlow: ShiftCashFlow;
  buildLink: DocumentLinkBuilder;
}

/** Renders nothing for a foreign currency that the shift never held. */
export function CashFlowSection({ opening, cashFlow, buildLink }: CashFlowSectionProps): ReactElement | null {
  const { t } = useTranslation('shifts');
  const { formatAmount } = useFormat();
  const getLabel = useCurrencyLabel();
  const getDocumentName = useDocumentName();
  const { currency, float, movements, earlierVoids, otherDevices, expected } = cashFlow;
  const adjustedFloat = opening.counts.find((count) => count.currency === currency && getCashDifference(count) !== 0);
  const isUnused = float === 0 && expected === 0 && movements.length === 0 && !adjustedFloat;
  if (isUnused && currency !== opening.baseCurrency) return null;

  function describeFloatDifference(count: FloatCount): string {
    const difference = getCashDifference(count);
    const amount = count.differenceAccount === 'drawings' ? Math.abs(difference) : difference;
    return t(`floatDifferences.${count.differenceAccount}`, { amount: formatAmount(amount, currency) });
  }

  return (
    <Section title={getLabel(t('cashFlow'), currency)}>
      <CardList>
        <ShiftReportRow
          title={t('float')}
          subtitle={adjustedFloat && describeFloatDifference(adjustedFloat)}
          value={formatAmount(float, currency)}
        />
        {movements.map(({ documentType, documentCount, amount }) => {
          const type = documentType as DocumentType;
          const title = getDocumentName({ type, number: null });
          return (
            <ShiftReportRow
              key={type}
              title={title}
              subtitle={t('documentCount', { documentCount })}
              value={formatAmount(amount, currency)}
              {...buildLink(title, [type])}
            />
          );
        })}
        {earlierVoids !== 0 && (
          <ShiftReportRow
            title={t('earlierVoids')}
            value={formatAmount(earlierVoids, currency)}
            {...buildLink(t('voidCount'), ['void'])}
          />
        )}
        {otherDevices !== 0 && (
          <ShiftReportRow title={t('otherDevices')} value={formatAmount(otherDevices, currency)} />
        )}
        <ShiftReportRow
          title={t('expected')}
          boldTitle
          value={formatAmount(expected, currency)}
          valueColor={expected < 0 ? 'error' : 'primary'}
        />
      </CardList>
    </Section>
  );
}
