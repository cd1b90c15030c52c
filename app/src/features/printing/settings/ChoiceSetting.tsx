import { isolateLeftToRight } from '@retail/common/text';
import { LABEL_SIZES, type LabelMedia } from '@retail/core/formats/printing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, type Option } from '../../../components/Chip';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useSettingsUpdate } from './useSettingsUpdate';

interface ChoiceSettingProps<Value> {
  label: string;
  hint?: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
  scrolls?: boolean;
}

export function ChoiceSetting<const Value>({ label, hint, ...chipProps }: ChoiceSettingProps<Value>): ReactElement {
  return (
    <Column>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <ChipGroup {...chipProps} />
      {!!hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function LabelSizeSetting({ value }: { value: LabelMedia['size'] }): ReactElement {
  const { t } = useTranslation('printing');
  const updateSettings = useSettingsUpdate();
  return (
    <ChoiceSetting
      scrolls
      label={t('settings.labelSize')}
      options={LABEL_SIZES.map((size) => ({ value: size, label: isolateLeftToRight(size.replace('x', '×')) }))}
      value={value}
      onChange={(size) => updateSettings({ label: { size } })}
    />
  );
}
