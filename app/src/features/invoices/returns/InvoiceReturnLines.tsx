import { normalizeSearchText } from '@retail/common/text';
import { addReturnQuantity, getBatchKey, getItemUnit, toReturnQuantity } from '@retail/core/domain';
import type { ReturnableInvoice } from '@retail/core/services/invoices';
import type { ItemSelection } from '@retail/core/services/scanning';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SearchInput } from '../../../components/SearchInput';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useDialogs } from '../../../hooks/useDialogs';
import { DocumentLines, useDocumentName } from '../../documents';
import { HiddenItemScanner } from '../../scanning';
import { InvoiceReturnLine, type ReturnLinesValues } from './InvoiceReturnLine';

const MAX_LINE_COUNT_WITHOUT_SEARCH = 6;

/** One quantity field for each returnable line. The form's `lines` are in the order of `invoice.lines`. */
export function InvoiceReturnLines({ invoice }: { invoice: ReturnableInvoice }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { showToast } = useDialogs();
  const getDocumentName = useDocumentName();
  const { getValues, setValue, clearErrors } = useFormContext<ReturnLinesValues>();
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

  /** Adds the scanned quantity to the first line of that item that is below its returnable quantity. */
  function addScannedItem(selections: ItemSelection[]): void {
    for (const [index, line] of invoice.lines.entries()) {
      const selection = selections.find(({ item }) => item.id === line.itemId);
      if (!selection) continue;
      const { item, unitId, quantity, batch } = selection;
      const values = getValues(`lines.${index}`);
      const addition = { quantity: quantity ?? '1', unitFactor: getItemUnit(item, unitId).factor };
      const sum = addReturnQuantity(values, addition, line);
      if (isEqual({ ...values, ...sum }, values)) continue;
      const batchKey =
        line.batches.map(getBatchKey).find((key) => batch && key === getBatchKey(batch)) ?? values.batchKey;
      setValue(`lines.${index}`, { ...values, ...sum, batchKey }, { shouldDirty: true });
      return showToast(t('returns.scanAdded', { itemName: line.itemName }));
    }
    showToast(t('returns.scanNotReturnable'));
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
            <InvoiceReturnLine key={index} line={line} index={index} currency={invoice.currency} />
          )}
        />
      )}
      <HiddenItemScanner onScan={addScannedItem} />
    </Section>
  );
}
