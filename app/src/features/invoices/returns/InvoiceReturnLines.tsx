import { normalizeSearchText } from '@retail/common/text';
import { formatDecimal, getBatchKey, toReturnQuantity } from '@retail/core/domain';
import type { ReturnableInvoice, ReturnableLine, ReturnInput } from '@retail/core/services/invoices';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipField, SelectField } from '../../../components/form/ChoiceFields';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { SearchInput } from '../../../components/SearchInput';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { SPACING } from '../../../theme/tokens';
import { DocumentLines } from '../../documents/DocumentLines';
import { useDocumentName } from '../../documents/useDocumentName';
import { useStockFormat } from '../../stock/useStockFormat';

const MAX_LINE_COUNT_WITHOUT_SEARCH = 6;

function LineFields({
  line,
  index,
  currency,
}: {
  line: ReturnableLine;
  index: number;
  currency: string;
}): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatPrice, formatQuantity } = useFormat();
  const { formatBatch } = useStockFormat();
  const { control } = useFormContext<ReturnInput>();
  const [quantity, usesBaseUnit] = useWatch({
    control,
    name: [`lines.${index}.quantity`, `lines.${index}.usesBaseUnit`],
  });
  const { itemName, unitName, baseUnitName, batches } = line;
  const limit = toReturnQuantity(line.returnableThousandths, line.unitFactor);
  const limitText = `${formatDecimal(limit.quantity)} ${limit.usesBaseUnit ? baseUnitName : unitName}`;

  return (
    <Column gap="sm" style={{ paddingVertical: SPACING.md }}>
      <Column>
        <Text bold>{itemName}</Text>
        <Text variant="caption" color="secondaryText">
          {t('returns.lineHint', { quantity: limitText, price: formatPrice(line.unitPrice, currency), unitName })}
        </Text>
      </Column>
      <FieldRow>
        <NumberField
          control={control}
          name={`lines.${index}.quantity`}
          label={t('returns.quantity')}
          aria-label={t('returns.quantityOf', { itemName })}
          placeholder="0"
          unit={usesBaseUnit ? baseUnitName : unitName}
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
      </FieldRow>
      {batches.length > 1 && !!quantity && (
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

/** One quantity field for each returnable line. The form's `lines` are in the order of `invoice.lines`. */
export function InvoiceReturnLines({ invoice }: { invoice: ReturnableInvoice }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const getDocumentName = useDocumentName();
  const { getValues, setValue, clearErrors } = useFormContext<ReturnInput>();
  const [searchText, setSearchText] = useState('');
  const matches = [...invoice.lines.entries()].filter(([, { itemName }]) =>
    normalizeSearchText(itemName).includes(normalizeSearchText(searchText)),
  );

  function fillAllQuantities(): void {
    const lines = invoice.lines.map((line, index) => ({
      ...getValues(`lines.${index}`),
      ...toReturnQuantity(line.returnableThousandths, line.unitFactor),
    }));
    setValue('lines', lines, { shouldDirty: true });
    clearErrors();
  }

  return (
    <Section
      title={getDocumentName(invoice)}
      action={<Button variant="text" label={t('returns.returnAll')} onPress={fillAllQuantities} />}
    >
      {invoice.party && <Text color="secondaryText">{invoice.party.name}</Text>}
      {invoice.lines.length > MAX_LINE_COUNT_WITHOUT_SEARCH && (
        <SearchInput placeholder={t('returns.searchLines')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <EmptyState icon="magnify" title={t('common:noResults')} />
      ) : (
        <DocumentLines
          lines={matches}
          renderLine={([index, line]) => (
            <LineFields key={index} line={line} index={index} currency={invoice.currency} />
          )}
        />
      )}
    </Section>
  );
}
