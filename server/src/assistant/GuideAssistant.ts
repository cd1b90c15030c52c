import type { AssistResponse } from '@retail/common/api';
import type { Assistant, AssistantQuestion } from '../dependencies';

/** Quotes the best excerpt and links the others, for a server without a model. */
export class GuideAssistant implements Assistant {
  async answerQuestion({ excerpts }: AssistantQuestion): Promise<AssistResponse> {
    const [excerpt] = excerpts;
    if (!excerpt) return { answer: 'لم أجد جواباً في الدليل. جرّب أن تسأل بكلمات أخرى.', articleIds: [] };
    return {
      answer: `أقرب ما وجدته في الدليل هو «${excerpt.title}»:\n${excerpt.text}`,
      articleIds: excerpts.map(({ articleId }) => articleId),
    };
  }
}
