import { getLetterhead, saveLetterhead, type Letterhead } from '@retail/core/services/profiles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { LogoField } from './LogoField';

function LetterheadForm({ letterhead }: { letterhead: Letterhead }): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const { control, submitForm, isPending } = useCommandForm(saveLetterhead, {
    defaultValues: letterhead,
    onSuccess() {
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('letterhead')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <LogoField control={control} />
      <TextField control={control} name="address" label={t('address')} />
      <TextField control={control} name="phone" label={t('phone')} inputMode="tel" />
      <TextField control={control} name="footer" label={t('footer')} hint={t('footerHint')} multiline />
    </Screen>
  );
}

export function LetterheadScreen(): ReactElement {
  const { t } = useTranslation('profiles');
  return (
    <QueryScreen title={t('letterhead')} query={useServiceQuery(getLetterhead, undefined)}>
      {(letterhead) => <LetterheadForm letterhead={letterhead} />}
    </QueryScreen>
  );
}
