import { formatDecimal } from '@retail/core/domain';
import type { SupplierLine } from '@retail/core/domain/invoiceReading';
import { isolateUserText } from '@retail/core/formats/userText';
import { useTranslation } from 'react-i18next';

interface SourceLineText {
  describeUnit: (line: SupplierLine) => string;
  describeLine: (line: SupplierLine) => string;
}

export function useSourceLineText(): SourceLineText {
  const { t } = useTranslation(['invoiceReading', 'purchases']);

  function describeUnit({ unitName, unitFactor }: SupplierLine): string {
    if (unitName === null) return '';
    const isolatedName = isolateUserText(unitName);
    return unitFactor === null || unitFactor === '1'
      ? isolatedName
      : t('line.packSize', { unitName: isolatedName, factor: unitFactor });
  }

  function describeLine(line: SupplierLine): string {
    const summary = t('purchases:line.summary', {
      quantity: formatDecimal(line.quantity),
      unitName: describeUnit(line),
      price: formatDecimal(line.unitPrice),
    });
    return t('line.original', { name: line.name, summary });
  }

  return { describeUnit, describeLine };
}
