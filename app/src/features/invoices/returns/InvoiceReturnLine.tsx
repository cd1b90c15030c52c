import {
  addReturnQuantity,
  formatDecimal,
  isTrackedBatch,
  toReturnQuantity,
  type ReturnQuantity,
} from '@retail/core/domain';
import type { ReturnableLine } from '@retail/core/services/invoices';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/form/ChoiceFields';
import { NumberField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { SPACING } from '../../../theme/tokens';

/** The part of a return form that the lines edit. The return of a batch has `returns`, and any other has `lines`. */
export interface ReturnLinesValues {
  lines: ReturnQuantity[];
  returns: { lines: ReturnQuantity[] }[];
}

interface ReturnQuantityFieldsProps {
  name: `lines.${number}` | `returns.${number}.lines.${number}`;
  line: ReturnableLine;
  /** Tells this row from the others for a screen reader. */
  rowName: string;
  currency: string;
}

export function ReturnQuantityFields({ name, line, rowName, currency }: ReturnQuantityFieldsProps): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatPrice } = useFormat();
  const { control, setValue, clearErrors } = useFormContext<ReturnLinesValues>();
  const values = useWatch({ control, name });
  const { unitName, baseUnitName } = line;
  const getUnitName = ({ usesBaseUnit }: ReturnQuantity): string => (usesBaseUnit ? baseUnitName : unitName);
  const limit = toReturnQuantity(line.returnableThousandths, line.unitFactor);
  const limitText = `${formatDecimal(limit.quantity)} ${getUnitName(limit)}`;

  function stepQuantity(step: 1 | -1): void {
    const addition = { quantity: String(step), unitFactor: values.usesBaseUnit ? '1' : line.unitFactor };
    setValue(name, { ...values, ...addReturnQuantity(values, addition, line) }, { shouldDirty: true });
    clearErrors();
  }

  return (
    <Column gap="sm">
      <Text variant="caption" color="secondaryText">
        {t('returns.lineHint', { quantity: limitText, price: formatPrice(line.unitPrice, currency), unitName })}
      </Text>
      <NumberField
        control={control}
        name={`${name}.quantity`}
        label={t('returns.quantity', { unitName: getUnitName(values) })}
        aria-label={t('returns.quantityOf', { itemName: rowName })}
        placeholder="0"
        trailing={<Stepper itemName={rowName} onStep={stepQuantity} />}
      />
      {line.unitFactor !== '1' && (
        <ChipField
          control={control}
          name={`${name}.usesBaseUnit`}
          label={t('common:unit')}
          options={[
            { value: false, label: unitName },
            { value: true, label: baseUnitName },
          ]}
        />
      )}
    </Column>
  );
}

/** Returns a function that names a line by its item, and by its lot and expiry if it has either. */
export function useReturnLineName(): (line: ReturnableLine) => string {
  const { formatBatch } = useStockFormat();
  return ({ itemName, batch }) => compact([itemName, batch && isTrackedBatch(batch) && formatBatch(batch)]).join(' · ');
}

interface InvoiceReturnLineProps {
  line: ReturnableLine;
  index: number;
  currency: string;
}

export function InvoiceReturnLine({ line, index, currency }: InvoiceReturnLineProps): ReactElement {
  const { formatBatch } = useStockFormat();
  const rowName = useReturnLineName()(line);
  return (
    <Column style={{ paddingVertical: SPACING.md }}>
      <Text bold>{line.itemName}</Text>
      {line.batch && isTrackedBatch(line.batch) && <Text color="primary">{formatBatch(line.batch)}</Text>}
      <ReturnQuantityFields name={`lines.${index}`} line={line} rowName={rowName} currency={currency} />
    </Column>
  );
}
