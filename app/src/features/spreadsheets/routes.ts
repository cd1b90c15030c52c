import type { TableKind } from '@retail/core/formats/spreadsheets';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import type { PickedFile } from '../../platform/filePicker';
import { ImportExportScreen } from './ImportExportScreen';
import { SpreadsheetImportScreen } from './SpreadsheetImportScreen';

export type SpreadsheetsRoutes = {
  ImportExport: undefined;
  SpreadsheetImport: { kind: TableKind; file: PickedFile };
};

export const spreadsheetsScreens: ScreenDefinitions<SpreadsheetsRoutes> = {
  ImportExport: {
    getComponent: () => ImportExportScreen,
    permission: 'files.exchange',
    menuEntry: { section: 'management', order: 50, icon: 'swap-vertical', getLabel: (t) => t('spreadsheets:title') },
  },
  SpreadsheetImport: { getComponent: () => SpreadsheetImportScreen, permission: 'files.exchange' },
};
