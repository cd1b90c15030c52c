import type { CountQuestion } from '@retail/core/domain';
import { compact, without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useStockFormat } from '../../hooks/format/useStockFormat';

const ANSWERS = ['counted', 'uncounted'] as const;
type Answer = (typeof ANSWERS)[number];

function getTopic(questions: readonly CountQuestion[]) {
  if (questions.every(({ isAboutChange }) => isAboutChange)) return 'change';
  if (questions.every(({ changeThousandths }) => changeThousandths > 0)) return 'arrival';
  return questions.every(({ changeThousandths }) => changeThousandths < 0) ? 'departure' : 'movement';
}

/** Returns a function that gives the stock that an answer leaves. It gives undefined if a later count decides that. */
function useStockText(): (question: CountQuestion, answer: Answer) => string | undefined {
  const { t } = useTranslation('countQuestion');
  const { formatStock } = useStockFormat();
  return ({ stockThousandths, changeThousandths, unitName }, answer) => {
    if (stockThousandths === null) return undefined;
    const quantityThousandths = stockThousandths + (answer === 'counted' ? 0 : changeThousandths);
    return t('stock', { quantity: formatStock(quantityThousandths, unitName) });
  };
}

interface QuestionRowProps {
  question: CountQuestion;
  /** Shows the stock that it leaves. */
  answer?: Answer;
  /** Shows the two answers in the row. */
  onChange?: (answer: Answer) => void;
}

function QuestionRow({ question, answer, onChange }: QuestionRowProps): ReactElement {
  const { t } = useTranslation('countQuestion');
  const { formatChange, findWarehouseName } = useStockFormat();
  const getStockText = useStockText();
  const { countKind, countedAt, warehouseId } = question;
  const countName = t(`countKinds.${countKind}`, { date: countedAt.businessDate });
  const stockText = answer && getStockText(question, answer);
  return (
    <ListRow
      title={question.itemName}
      boldTitle
      subtitle={compact([countName, findWarehouseName(warehouseId)]).join(' · ')}
      value={formatChange(question.changeThousandths)}
      valueCaption={question.unitName}
    >
      {!!stockText && <Text variant="label">{stockText}</Text>}
      {onChange && (
        <ChipGroup
          options={ANSWERS.map((value) => ({ value, label: t(`itemAnswers.${value}`) }))}
          value={answer}
          onChange={onChange}
        />
      )}
    </ListRow>
  );
}

function OptionRow(props: {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      {...props}
      icon={props.isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      iconColor={props.isSelected ? 'primary' : 'secondaryText'}
    />
  );
}

interface CountQuestionSheetProps {
  questions: readonly CountQuestion[];
  /** `uncountedKeys` is null if the user dismissed the sheet, which saves nothing. */
  onAnswer: (uncountedKeys: string[] | null) => void;
}

/** Asks whether a stock count saw the goods of a document move: once for all its items, or for each. */
export function CountQuestionSheet({ questions, onAnswer }: CountQuestionSheetProps): ReactElement {
  const { t } = useTranslation('countQuestion');
  const getStockText = useStockText();
  const [uncountedKeys, setUncountedKeys] = useState(() =>
    questions.filter(({ isUsuallyCounted }) => !isUsuallyCounted).map(({ key }) => key),
  );
  const [differsByItem, setDiffersByItem] = useState(
    uncountedKeys.length > 0 && uncountedKeys.length < questions.length,
  );
  const topic = getTopic(questions);
  const soleQuestion = questions.length === 1 ? questions[0] : undefined;
  const getAnswer = ({ key }: CountQuestion): Answer => (uncountedKeys.includes(key) ? 'uncounted' : 'counted');

  function answerAll(answer: Answer): void {
    setDiffersByItem(false);
    setUncountedKeys(answer === 'counted' ? [] : questions.map(({ key }) => key));
  }

  function answerOne({ key }: CountQuestion, answer: Answer): void {
    setUncountedKeys([...without(uncountedKeys, key), ...(answer === 'counted' ? [] : [key])]);
  }

  const options = (
    <CardList>
      {ANSWERS.map((answer) => (
        <OptionRow
          key={answer}
          title={t(`topics.${topic}.${answer}`)}
          subtitle={soleQuestion && getStockText(soleQuestion, answer)}
          isSelected={!differsByItem && questions.every((question) => getAnswer(question) === answer)}
          onPress={() => answerAll(answer)}
        />
      ))}
      {!soleQuestion && (
        <OptionRow title={t('differsByItem')} isSelected={differsByItem} onPress={() => setDiffersByItem(true)} />
      )}
    </CardList>
  );

  return (
    <Sheet
      title={t(`topics.${topic}.title`)}
      onDismiss={() => onAnswer(null)}
      footer={<Button label={t('continue')} onPress={() => onAnswer(uncountedKeys)} />}
    >
      {!soleQuestion && options}
      <CardList>
        {questions.map((question) => (
          <QuestionRow
            key={question.key}
            question={question}
            answer={soleQuestion ? undefined : getAnswer(question)}
            onChange={differsByItem ? (answer) => answerOne(question, answer) : undefined}
          />
        ))}
      </CardList>
      {soleQuestion && options}
    </Sheet>
  );
}
