import type { AssistResponse } from '@retail/common/api';
import type { Assistant, AssistantQuestion } from '../dependencies';

/** Quotes the best excerpt, for a server without a model. */
export class GuideAssistant implements Assistant {
  async answerQuestion({ excerpts: [excerpt] }: AssistantQuestion): Promise<AssistResponse> {
    if (!excerpt) return { answer: 'لم أجد جواباً في الدليل. جرّب أن تسأل بكلمات أخرى.', articleIds: [] };
    return {
      answer: `هذا ما وجدته في الدليل عن «${excerpt.title}»:\n${excerpt.text}`,
      articleIds: [excerpt.articleId],
    };
  }
}
