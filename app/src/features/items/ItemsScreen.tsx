import { isLikelyBarcode } from '@retail/core/domain/items';
import { identifyScan } from '@retail/core/services/scanning';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { useCommand } from '../../hooks/useCommand';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePermission } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { GroupChips, ItemList } from '../itemPicker';
import { HiddenScannerInput, ScannerSheet } from '../scanning';

export function ItemsScreen({ navigation }: ScreenProps<'Items'>): ReactElement {
  const { t } = useTranslation(['items', 'scanning', 'spreadsheets', 'common']);
  const canManage = usePermission('items.manage');
  const canImport = usePermission('files.exchange') && canManage;
  const isNarrow = useIsNarrowScreen();
  const [searchText, setSearchText] = useState('');
  const [groupId, setGroupId] = useState<string | null>(null);
  const [showsInactive, setShowsInactive] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  const identifyScanCommand = useCommand(identifyScan, {
    onSuccess({ barcode, selections: [selection, ...otherSelections] }) {
      const isUnique = selection && otherSelections.length === 0;
      setSearchText(isUnique ? '' : barcode);
      if (isUnique) navigation.navigate('ItemDetail', { itemId: selection.item.id });
    },
  });

  function openImport(): void {
    navigation.navigate('ImportExport');
  }

  const menu = (
    <ActionMenu
      actions={[
        canManage && {
          label: t('groups.title'),
          icon: 'shape-outline',
          onPress: () => navigation.navigate('ItemGroups'),
        },
        canManage && {
          label: t('prices.title'),
          icon: 'percent-outline',
          onPress: () => navigation.navigate('BulkPriceChange', { groupId }),
        },
        canImport && { label: t('spreadsheets:items.import'), icon: 'file-excel-outline', onPress: openImport },
        { label: t('inactiveItems'), icon: 'archive-outline', onPress: () => setShowsInactive(true) },
      ]}
    />
  );

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={menu}
      footer={
        canManage && (
          <Button
            icon="plus"
            label={t('newItem')}
            onPress={() => navigation.navigate('ItemForm', { groupId, searchText })}
          />
        )
      }
    >
      <Row>
        <Column grow>
          <SearchInput
            aria-label={t('searchPlaceholder')}
            placeholder={t(isNarrow ? 'common:search' : 'searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={({ nativeEvent: { text } }) =>
              isLikelyBarcode(text) && identifyScanCommand.runCommand(text)
            }
            selectTextOnFocus
          />
        </Column>
        <IconButton tonal icon="barcode-scan" label={t('scanning:scanBarcode')} onPress={() => setIsScanning(true)} />
      </Row>
      <GroupChips groupId={groupId} onChange={setGroupId} />
      {showsInactive && (
        <Chip isSelected icon="close" label={t('inactiveItems')} onPress={() => setShowsInactive(false)} />
      )}
      <ItemList
        search={{
          searchText,
          groupId,
          includeInactive: showsInactive || searchText !== '',
          excludeActive: showsInactive,
        }}
        onSelect={({ id }) => navigation.navigate('ItemDetail', { itemId: id })}
        emptyAction={
          canImport && (
            <Button
              variant="text"
              icon="file-excel-outline"
              label={t('spreadsheets:items.import')}
              onPress={openImport}
            />
          )
        }
      />
      {isScanning ? (
        <ScannerSheet onScan={identifyScanCommand.runCommand} onDismiss={() => setIsScanning(false)} />
      ) : (
        <HiddenScannerInput onScan={identifyScanCommand.runCommand} />
      )}
    </Screen>
  );
}
