import type { AnswerRequiredError } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RefusalFigureList } from '../../components/RefusalFigureList';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface QuestionSheetProps {
  question: AnswerRequiredError;
  /** `answer` is null if the user dismissed the sheet, which saves nothing. */
  onAnswer: (answer: boolean | null) => void;
}

export function QuestionSheet({ question, onAnswer }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'questions' });
  const getErrorMessage = useErrorMessage();
  const { code, usualAnswer } = question;
  const buttons = [usualAnswer, !usualAnswer].map((answer) => (
    <Button
      key={String(answer)}
      variant={answer === usualAnswer ? 'primary' : 'tonal'}
      label={t(`${code}.${answer ? 'yes' : 'no'}`)}
      onPress={() => onAnswer(answer)}
    />
  ));
  return (
    <Sheet title={t(`${code}.title`)} onDismiss={() => onAnswer(null)} footer={<>{buttons}</>}>
      <Text>{getErrorMessage(question)}</Text>
      <RefusalFigureList figures={question.figures} />
    </Sheet>
  );
}
