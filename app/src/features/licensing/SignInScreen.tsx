import { LOGIN_CODE_LENGTH } from '@retail/common/api';
import { requestLoginCode, signIn } from '@retail/core/services/licensing';
import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePreferences } from '../../hooks/usePreferences';
import { LicenseCard } from './LicenseCard';
import { useServerCommand } from './useServerCommand';

function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation('licensing');
  const { control, submitForm, isPending } = useCommandForm(useServerCommand(requestLoginCode), {
    defaultValues: { email, language: usePreferences().language },
    onSuccess: (result) => onSent(result.email),
  });
  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('signIn.sendCode')} onPress={submitForm} isPending={isPending} />}
    >
      <LicenseCard />
      <Section title={t('signIn.title')}>
        <TextField
          control={control}
          name="email"
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Section>
    </Screen>
  );
}

function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation('licensing');
  const { language } = usePreferences();
  const { showToast } = useDialogs();
  const resendCommand = useCommand(useServerCommand(requestLoginCode), {
    onSuccess: () => showToast(t('signIn.resent')),
  });
  const { control, submitForm, isPending } = useCommandForm(useServerCommand(signIn), {
    defaultValues: { email, code: '' },
    // `ActivationScreen` replaces this form when its `getAccountOverview` query refetches.
    onSuccess: noop,
  });
  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('signIn.submit')} onPress={submitForm} isPending={isPending} />}
    >
      <Text>{t('signIn.codeHint', { email })}</Text>
      <TextField
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={LOGIN_CODE_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Row wrap justify="space-between">
        <Button
          variant="text"
          label={t('signIn.resend')}
          onPress={() => resendCommand.runCommand({ email, language })}
          isPending={resendCommand.isPending}
        />
        <Button variant="text" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </Screen>
  );
}

export function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setState] = useState({ email: '', isCodeSent: false });
  if (isCodeSent) return <CodeForm email={email} onChangeEmail={() => setState({ email, isCodeSent: false })} />;
  return <EmailForm email={email} onSent={(recipient) => setState({ email: recipient, isCodeSent: true })} />;
}
