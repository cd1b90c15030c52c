import { PAPER_WIDTHS_MM } from '@retail/core/formats/printing';
import {
  COPY_COUNTS,
  getPrinterSettings,
  getSaudiQrSetting,
  saveSaudiQrSetting,
  type PrinterSettings,
} from '@retail/core/services/printing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useCommand } from '../../../hooks/useCommand';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { ChoiceSetting, LabelSizeSetting } from './ChoiceSetting';
import { PrinterSection } from './PrinterSection';
import { useSettingsUpdate } from './useSettingsUpdate';

const RECEIPT_SWITCHES = ['isAutomatic', 'cutsPaper', 'opensCashDrawer'] as const;
const COMMAND_SET_OPTIONS = [
  { value: 'tspl', label: 'TSPL' },
  { value: 'escPos', label: 'ESC/POS' },
] as const;

function ReceiptSettings({ settings }: { settings: PrinterSettings['receipt'] }): ReactElement {
  const { t } = useTranslation('printing', { keyPrefix: 'settings' });
  const updateSettings = useSettingsUpdate();
  return (
    <PrinterSection role="receipt" printer={settings.printer}>
      <ChoiceSetting
        label={t('paperWidth')}
        options={PAPER_WIDTHS_MM.map((value) => ({ value, label: t('millimetres', { size: value }) }))}
        value={settings.paperWidthMm}
        onChange={(paperWidthMm) => updateSettings({ receipt: { paperWidthMm } })}
      />
      <ChoiceSetting
        label={t('copyCount')}
        options={COPY_COUNTS.map((value) => ({ value, label: String(value) }))}
        value={settings.copyCount}
        onChange={(copyCount) => updateSettings({ receipt: { copyCount } })}
      />
      <CardList>
        {RECEIPT_SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            label={t(name)}
            hint={t(`${name}Hint`)}
            value={settings[name]}
            onChange={(value) => updateSettings({ receipt: { [name]: value } })}
          />
        ))}
      </CardList>
    </PrinterSection>
  );
}

function LabelSettings({ settings }: { settings: PrinterSettings['label'] }): ReactElement {
  const { t } = useTranslation('printing', { keyPrefix: 'settings' });
  const updateSettings = useSettingsUpdate();
  return (
    <PrinterSection role="label" printer={settings.printer}>
      <LabelSizeSetting value={settings.size} />
      <ChoiceSetting
        label={t('commandSet')}
        hint={t('commandSetHint')}
        options={COMMAND_SET_OPTIONS}
        value={settings.commandSet}
        onChange={(commandSet) => updateSettings({ label: { commandSet } })}
      />
    </PrinterSection>
  );
}

function SaudiQrSetting(): ReactElement {
  const { t } = useTranslation('printing', { keyPrefix: 'settings' });
  const { data: isEnabled = false } = useServiceQuery(getSaudiQrSetting, undefined);
  const { runCommand } = useCommand(saveSaudiQrSetting);
  return (
    <CardList>
      <SwitchRow label={t('saudiQr')} hint={t('saudiQrHint')} value={isEnabled} onChange={runCommand} />
    </CardList>
  );
}

export function PrinterSettingsScreen(): ReactElement {
  const { t } = useTranslation('printing');
  const canManageShop = usePermission('settings.manage');
  return (
    <Screen title={t('title')}>
      <QueryView query={useServiceQuery(getPrinterSettings, undefined)}>
        {({ receipt, label }) => (
          <>
            <ReceiptSettings settings={receipt} />
            <LabelSettings settings={label} />
            {canManageShop && <SaudiQrSetting />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
