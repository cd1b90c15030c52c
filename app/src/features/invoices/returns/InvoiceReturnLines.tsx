import { createSearchMatcher } from '@retail/common/text';
import { addReturnScan, toReturnQuantity } from '@retail/core/domain';
import type { ReturnableInvoice } from '@retail/core/services/invoices';
import type { ItemSelection } from '@retail/core/services/scanning';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DocumentLines } from '../../../components/DocumentLines';
import { Row } from '../../../components/Layout';
import { SearchInput } from '../../../components/SearchInput';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDocumentName } from '../../documents';
import { ItemScanButton } from '../../scanning';
import { InvoiceReturnLine, useReturnLineName, type ReturnLinesValues } from './InvoiceReturnLine';

const MAX_LINE_COUNT_WITHOUT_SEARCH = 6;

/** One quantity field for each returnable line. The form's `lines` are in the order of `invoice.lines`. */
export function InvoiceReturnLines({ invoice }: { invoice: ReturnableInvoice }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { showToast } = useDialogs();
  const getDocumentName = useDocumentName();
  const getLineName = useReturnLineName();
  const { getValues, setValue, clearErrors } = useFormContext<ReturnLinesValues>();
  const [searchText, setSearchText] = useState('');
  const isMatch = createSearchMatcher(searchText);
  const matches = [...invoice.lines.entries()].filter(([, { itemName, batch }]) =>
    isMatch(`${itemName} ${batch?.lotNumber ?? ''}`),
  );

  function fillAllQuantities(): void {
    const lines = invoice.lines.map((line, index) => ({
      ...getValues(`lines.${index}`),
      ...toReturnQuantity(line.returnableThousandths, line.unitFactor),
    }));
    setValue('lines', lines, { shouldDirty: true });
    clearErrors();
  }

  function addScannedItem(selections: ItemSelection[]): void {
    const result = addReturnScan(invoice.lines, getValues('lines'), selections);
    if ('refusal' in result) return showToast(t(`returns.scanRefusals.${result.refusal}`));
    setValue('lines', result.values, { shouldDirty: true });
    clearErrors();
    showToast(t('returns.scanAdded', { itemName: getLineName(result.row) }));
  }

  return (
    <Section title={getDocumentName(invoice)} action={<ItemScanButton onScan={addScannedItem} />}>
      <Row>
        <Text color="secondaryText" grow>
          {invoice.party?.name}
        </Text>
        <Button variant="text" label={t('returns.returnAll')} onPress={fillAllQuantities} />
      </Row>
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
    </Section>
  );
}
