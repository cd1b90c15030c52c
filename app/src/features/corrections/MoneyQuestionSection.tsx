import { moneyAnswerSchema, type MoneyAnswer } from '@retail/core/domain';
import type { CorrectionEffects } from '@retail/core/services/corrections';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useMoneyText } from './useMoneyText';

interface MoneyQuestionSectionProps {
  effects: CorrectionEffects;
  answer: MoneyAnswer;
  onAnswer: (answer: MoneyAnswer) => void;
}

/** Asks what happened to the difference. If the answer would change nothing in the books, it only reminds the user. */
export function MoneyQuestionSection({ effects, answer, onAnswer }: MoneyQuestionSectionProps): ReactElement | null {
  const { t } = useTranslation('corrections', { keyPrefix: 'money' });
  const { formatMoney, formatMoneyChange } = useMoneyText();
  const { moneyQuestion, moneyDifference } = effects;
  if (!moneyQuestion) return null;
  const { kind } = moneyQuestion;
  const { changes, needsAnswer } = moneyDifference;
  const hasDirections = kind !== 'swap' && changes.length > 1;
  const amountTexts = changes.map((change) =>
    hasDirections ? formatMoneyChange(change) : formatMoney({ ...change, amount: Math.abs(change.amount) }),
  );
  const amount = uniq(amountTexts).join(' · ');

  if (!needsAnswer) return kind === 'swap' ? null : <Banner message={t(`${kind}.reminder`, { amount })} />;
  return (
    <Section title={t(kind === 'swap' ? 'swap.title' : 'title', { amount })}>
      <CardList>
        {moneyAnswerSchema.options.map((option) => (
          <ListRow
            key={option}
            title={t(`${kind}.${option}`)}
            icon={option === answer ? 'radiobox-marked' : 'radiobox-blank'}
            iconColor={option === answer ? 'primary' : 'secondaryText'}
            isSelected={option === answer}
            onPress={() => onAnswer(option)}
          />
        ))}
      </CardList>
    </Section>
  );
}
