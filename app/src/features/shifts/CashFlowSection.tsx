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
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { useDocumentName } from '../documents';
import { ShiftReportRow } from './ShiftReportRow';
import { useCurrencyLabel } from './useCurrencyLabel';

interface CashFlowSectionProps {
  opening: DocumentOf<'shiftOpen'>;
  cashFlow: ShiftCashFlow;
}

/** Renders nothing for a foreign currency that the shift never held. */
export function CashFlowSection({ opening, cashFlow }: CashFlowSectionProps): ReactElement | null {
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
          shiftId={opening.id}
          title={t('float')}
          subtitle={adjustedFloat && describeFloatDifference(adjustedFloat)}
          value={formatAmount(float, currency)}
        />
        {movements.map(({ documentType, documentCount, amount }) => (
          <ShiftReportRow
            shiftId={opening.id}
            key={documentType}
            title={getDocumentName({ type: documentType as DocumentType, number: null })}
            subtitle={t('documentCount', { documentCount })}
            value={formatAmount(amount, currency)}
            figure={{ kind: 'movement', currency, documentType }}
          />
        ))}
        {earlierVoids !== 0 && (
          <ShiftReportRow
            shiftId={opening.id}
            title={t('earlierVoids')}
            value={formatAmount(earlierVoids, currency)}
            figure={{ kind: 'earlierVoids', currency }}
          />
        )}
        {otherDevices !== 0 && (
          <ShiftReportRow
            shiftId={opening.id}
            title={t('otherDevices')}
            value={formatAmount(otherDevices, currency)}
            figure={{ kind: 'otherDevices', currency }}
          />
        )}
        <ShiftReportRow
          shiftId={opening.id}
          title={t('expected')}
          boldTitle
          value={formatAmount(expected, currency)}
          valueColor={expected < 0 ? 'error' : 'primary'}
          figure={{ kind: 'expected', currency }}
        />
      </CardList>
    </Section>
  );
}
