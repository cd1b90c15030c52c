import { MAX_QUESTION_LENGTH } from '@retail/common/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';

export function QuestionInput({
  canSend,
  onSend,
}: {
  canSend: boolean;
  onSend: (question: string) => void;
}): ReactElement {
  const { t } = useTranslation('assistant');
  const [text, setText] = useState('');
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;

  function sendQuestion(): void {
    onSend(question);
    setText('');
  }

  return (
    <>
      <Row align="flex-end">
        <Column grow>
          <TextInput
            aria-label={t('question')}
            placeholder={t('question')}
            value={text}
            onChangeText={setText}
            hasError={isTooLong}
            multiline
            numberOfLines={3}
          />
        </Column>
        <IconButton
          tonal
          icon="arrow-up"
          label={t('send')}
          onPress={sendQuestion}
          disabled={!canSend || question === '' || isTooLong}
        />
      </Row>
      {isTooLong && (
        <Text variant="caption" color="error">
          {`${t('errors.questionTooLong', { limit: MAX_QUESTION_LENGTH })} ${t('currentLength', { length: question.length })}`}
        </Text>
      )}
    </>
  );
}
