import { CountQuestionError, type CountQuestion, type OverridableError } from '@retail/core/domain';
import type { Approval } from '@retail/core/services/framework';
import type { Clerk } from './simulation';

type Answer = Pick<Approval, 'answer' | 'uncountedKeys'>;

/** Opening stock precedes everything, and a count that is in progress precedes the paper in hand. */
function isCounted({ simulation, paper }: Clerk, { itemId, countedAt }: CountQuestion): boolean {
  const count = simulation.stockCounts.find((other) => other.itemId === itemId && other.hlc === countedAt.hlc);
  return count !== undefined && paper !== undefined && paper.transaction.sequence < count.sequence;
}

function isCashCounted({ simulation, paper }: Clerk, { date, time }: OverridableError['parameters']): boolean {
  const device = simulation.devices.find(({ code }) => code === paper?.deviceCode);
  const count = device?.cashCounts.find((other) => other.date === date && other.time === time);
  return count !== undefined && paper !== undefined && paper.transaction.sequence < count.sequence;
}

/** The truthful answer to a question that is more than a confirmation. */
export function answerQuestion(clerk: Clerk, question: OverridableError): Answer {
  // The staff edit an item's cost only to repair a typing error.
  if (question.code === 'enteredCostWrong') return { answer: true };
  // Only a mistyped date precedes the opening balances.
  if (question.code === 'openingIncludesMoney') return { answer: false };
  if (question.code === 'cashCountedSince') return { answer: isCashCounted(clerk, question.parameters) };
  if (question instanceof CountQuestionError)
    return { uncountedKeys: question.questions.filter((row) => !isCounted(clerk, row)).map(({ key }) => key) };
  return {};
}
