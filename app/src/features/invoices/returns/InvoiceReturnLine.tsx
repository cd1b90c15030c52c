import {
  addReturnQuantity,
  formatDecimal,
  getBatchKey,
  toReturnQuantity,
  type ReturnQuantity,
} from '@retail/core/domain';
import type { ReturnableLine } from '@retail/core/services/invoices';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, SelectField } from '../../../components/form/ChoiceFields';
import { NumberField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { SPACING } from '../../../theme/tokens';

/** The part of the return form that the lines edit. */
export interface ReturnLinesValues {
  lines: (ReturnQuantity & { batchKey: string })[];
}

interface InvoiceReturnLineProps {
  line: ReturnableLine;
  index: number;
  currency: string;
}

export function InvoiceReturnLine({ line, index, currency }: InvoiceReturnLineProps): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatPrice, formatQuantity } = useFormat();
  const { formatBatch } = useStockFormat();
  const { control, setValue, clearErrors } = useFormContext<ReturnLinesValues>();
  const values = useWatch({ control, name: `lines.${index}` });
  const { itemName, unitName, baseUnitName, batches } = line;
  const getUnitName = ({ usesBaseUnit }: ReturnQuantity): string => (usesBaseUnit ? baseUnitName : unitName);
  const limit = toReturnQuantity(line.returnableThousandths, line.unitFactor);
  const limitText = `${formatDecimal(limit.quantity)} ${getUnitName(limit)}`;

  function stepQuantity(step: 1 | -1): void {
    const addition = { quantity: String(step), unitFactor: values.usesBaseUnit ? '1' : line.unitFactor };
    setValue(`lines.${index}`, { ...values, ...addReturnQuantity(values, addition, line) }, { shouldDirty: true });
    clearErrors();
  }

  return (
    <Column gap="sm" style={{ paddingVertical: SPACING.md }}>
      <Column>
        <Text bold>{itemName}</Text>
        <Text variant="caption" color="secondaryText">
          {t('returns.lineHint', { quantity: limitText, price: formatPrice(line.unitPrice, currency), unitName })}
        </Text>
      </Column>
      <NumberField
        control={control}
        name={`lines.${index}.quantity`}
        label={t('returns.quantity', { unitName: getUnitName(values) })}
        aria-label={t('returns.quantityOf', { itemName })}
        placeholder="0"
        trailing={<Stepper itemName={itemName} onStep={stepQuantity} />}
      />
      {line.unitFactor !== '1' && (
        <ChipField
          control={control}
          name={`lines.${index}.usesBaseUnit`}
          label={t('common:unit')}
          options={[
            { value: false, label: unitName },
            { value: true, label: baseUnitName },
          ]}
        />
      )}
      {batches.length > 1 && !!values.quantity && (
        <SelectField
          control={control}
          name={`lines.${index}.batchKey`}
          label={t('returns.batch')}
          options={batches.map((batch) => ({
            value: getBatchKey(batch),
            label: formatBatch(batch),
            description: `${formatQuantity(batch.quantityThousandths)} ${baseUnitName}`,
          }))}
        />
      )}
    </Column>
  );
}
