import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';

interface CameraFallbackProps {
  reason: 'denied' | 'failed';
  onSubmit: (text: string) => void;
  onOpenSettings: () => void;
  onClose?: () => void;
}

export function CameraFallback({ reason, onSubmit, onOpenSettings, onClose }: CameraFallbackProps): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const [text, setText] = useState('');

  function submitText(): void {
    if (text.trim() !== '') onSubmit(text);
    setText('');
  }

  return (
    <Card>
      <Row>
        <Icon name="camera-off-outline" color="warning" />
        <Text variant="label" color="warning" grow>
          {t(`camera.${reason}`)}
        </Text>
        {onClose && <IconButton icon="close" label={t('closeCamera')} onPress={onClose} />}
      </Row>
      <TextInput
        aria-label={t('typeBarcode')}
        placeholder={t('typeBarcode')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<IconButton icon="check" color="primary" label={t('common:confirm')} onPress={submitText} />}
      />
      <Button variant="text" label={t('openSettings')} onPress={onOpenSettings} />
    </Card>
  );
}
