import { identifyScan, type ScanResult } from '@retail/core/services/scanning';
import { searchLots } from '@retail/core/services/stock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { PagedList } from '../../../components/VirtualList';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePagedQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { ScannerSheet } from '../../scanning';
import { ItemQuantityListRow } from '../ItemQuantityListRow';

function getScannedLotNumber({ batch, selections }: ScanResult): string {
  return (selections[0]?.batch ?? batch)?.lotNumber ?? '';
}

export function LotSearchScreen({ navigation }: ScreenProps<'LotSearch'>): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { showToast } = useDialogs();
  const [searchText, setSearchText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const hasSearchText = searchText.trim() !== '';
  const query = usePagedQuery(searchLots, { searchText }, { enabled: hasSearchText });
  const cameraScanCommand = useCommand(identifyScan, {
    onSuccess(scan) {
      const lotNumber = getScannedLotNumber(scan);
      // A barcode that identifies no item can be the lot number itself.
      if (lotNumber || scan.selections.length === 0) setSearchText(lotNumber || scan.barcode);
      else showToast(t('recall.noLotInBarcode'));
    },
  });
  const keyboardScanCommand = useCommand(identifyScan, {
    onSuccess: (scan) => setSearchText((typedText) => getScannedLotNumber(scan) || typedText),
  });

  return (
    <Screen title={t('operations.recall')} scrolls={false}>
      <Row>
        <Column grow>
          <SearchInput
            placeholder={t('common:lotNumber')}
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={({ nativeEvent }) => keyboardScanCommand.runCommand(nativeEvent.text)}
            autoFocus
          />
        </Column>
        <IconButton tonal icon="barcode-scan" label={t('recall.scan')} onPress={() => setIsScanning(true)} />
      </Row>
      {hasSearchText ? (
        <PagedList
          query={query}
          getKey={(row) => `${row.itemId}|${row.lotNumber}`}
          renderRow={(row) => (
            <ItemQuantityListRow
              row={row}
              subtitle={t('batches.lot', { lotNumber: row.lotNumber })}
              showsChevron
              onPress={() => navigation.navigate('LotTrace', { itemId: row.itemId, lotNumber: row.lotNumber })}
            />
          )}
          emptyState={<EmptyState icon="magnify" title={t('common:noResults')} />}
        />
      ) : (
        <EmptyState icon="text-search" title={t('recall.promptTitle')} message={t('recall.promptMessage')} />
      )}
      {isScanning && (
        <ScannerSheet
          title={t('recall.scan')}
          onScan={cameraScanCommand.runCommand}
          onDismiss={() => setIsScanning(false)}
        />
      )}
    </Screen>
  );
}
