import { isolateLeftToRight } from '@retail/common/text';
import { DATE_ORDERS, partyTypeSchema, type ErrorCode } from '@retail/core/domain';
import { BALANCE_SIDES, DECIMAL_SEPARATORS, type Convention, type RowError } from '@retail/core/formats/spreadsheets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import type { ImportSettings } from './ColumnsSheet';

const QUESTION_CODES: readonly ErrorCode[] = [
  'rowSheetAmbiguous',
  'rowNameColumnMissing',
  'cellNumberAmbiguous',
  'cellDateAmbiguous',
  'rowBalanceAmbiguous',
];

/** The first of `errors` that the user can resolve by answering a question, without editing the file. */
export function findQuestion(errors: readonly RowError[]): RowError | undefined {
  return errors.find(
    ({ code, field }) => QUESTION_CODES.includes(code) || (code === 'cellRequired' && field === 'type'),
  );
}

interface ImportQuestionProps extends ImportSettings {
  error: RowError;
  onOpenColumns: () => void;
}

function useQuestion({ error, sheets, options, onChange, onOpenColumns }: ImportQuestionProps): {
  message: string;
  answers: ListRowProps[];
} {
  const { t } = useTranslation('spreadsheets');
  const { code, parameters } = error;
  const field = error.field ?? 'name';
  const subject = { column: t(`fields.${field}`), value: String(parameters.value) };
  const buildAnswer = (convention: Convention, parsedText?: string): ListRowProps => ({
    title: t(`conventions.${convention}`),
    value: parsedText && isolateLeftToRight(parsedText),
    onPress: () => onChange({ ...options, conventions: { ...options.conventions, [field]: [convention] } }),
  });

  switch (code) {
    case 'rowSheetAmbiguous':
      return {
        message: t('questions.sheet'),
        answers: sheets.map(({ name }) => ({ title: name, onPress: () => onChange({ sheetName: name }) })),
      };
    case 'rowNameColumnMissing':
      return {
        message: t('errors.rowNameColumnMissing'),
        answers: [{ title: t('questions.chooseColumns'), onPress: onOpenColumns }],
      };
    case 'cellNumberAmbiguous':
      return {
        message: t('questions.number', subject),
        answers: DECIMAL_SEPARATORS.map((separator) => buildAnswer(separator, String(parameters[separator]))),
      };
    case 'cellDateAmbiguous':
      return {
        message: t('questions.date', subject),
        answers: DATE_ORDERS.map((order) => buildAnswer(order, String(parameters[order]))),
      };
    case 'rowBalanceAmbiguous':
      return { message: t('questions.balance'), answers: BALANCE_SIDES.map((side) => buildAnswer(side)) };
    default:
      return {
        message: t('questions.partyType'),
        answers: partyTypeSchema.options.map((partyType) => ({
          title: t(`choices.${partyType}`),
          onPress: () => onChange({ ...options, partyType }),
        })),
      };
  }
}

export function ImportQuestion(props: ImportQuestionProps): ReactElement {
  const { message, answers } = useQuestion(props);
  return (
    <>
      <Banner tone="warning" message={message} />
      <CardList>
        {answers.map((answer) => (
          <ListRow key={answer.title} {...answer} showsChevron />
        ))}
      </CardList>
    </>
  );
}
