import { writeOffReasonSchema } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/form/ChoiceFields';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { OutboundScreen } from './OutboundScreen';

export function WriteOffScreen({ route }: ScreenProps<'WriteOff'>): ReactElement {
  const { t } = useTranslation('stock');
  const options = writeOffReasonSchema.options.map((value) => ({ value, label: t(`writeOff.reasons.${value}`) }));
  return (
    <OutboundScreen
      title={t('operations.writeOff')}
      submitLabel={t('writeOff.save')}
      source={route.params}
      type="writeOff"
      renderFields={(control) => (
        <SelectField control={control} name="reason" label={t('writeOff.reason')} options={options} />
      )}
    />
  );
}
