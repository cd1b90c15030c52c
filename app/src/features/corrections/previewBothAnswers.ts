import type { MoneyAnswer } from '@retail/core/domain';
import type { CorrectionEffects } from '@retail/core/services/corrections';

/** The preview for each answer, so that choosing one shows its effect at once. */
export async function previewBothAnswers<Preview extends CorrectionEffects>(
  loadPreview: (moneyAnswer: MoneyAnswer) => Promise<Preview>,
): Promise<Record<MoneyAnswer, Preview>> {
  const recordedWrongly = await loadPreview('recordedWrongly');
  const settledNow = recordedWrongly.moneyDifference.needsAnswer ? await loadPreview('settledNow') : recordedWrongly;
  return { recordedWrongly, settledNow };
}
