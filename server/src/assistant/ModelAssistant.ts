import { assistResponseSchema, type AssistResponse } from '@retail/common/api';
import type { ModelClient } from '../ai/ModelClient';
import type { Assistant, AssistantQuestion } from '../dependencies';

const MAX_TOKEN_COUNT = 1000;

const INSTRUCTIONS = `You help merchants use an accounting and inventory phone app.
The user message is JSON with a question, the name of the open screen, and excerpts of the app's guide.
Answer in simple Arabic, whatever the language or dialect of the question. Be brief, number the steps, and use no Markdown.
Use only the excerpts, and name buttons and screens as they do. If they do not answer the question, say so.
You cannot see the shop's data or act in the app. Decline questions that are not about the app or shop accounting.
In articleIds, list the articleId of each excerpt that you used.`;

export class ModelAssistant implements Assistant {
  constructor(private readonly modelClient: ModelClient) {}

  async answerQuestion(question: AssistantQuestion, signal: AbortSignal): Promise<AssistResponse> {
    const reply = await this.modelClient.requestJson(
      {
        instructions: INSTRUCTIONS,
        content: JSON.stringify(question),
        replySchema: assistResponseSchema,
        maxTokenCount: MAX_TOKEN_COUNT,
      },
      signal,
    );
    // The app renders each ID as a link, so an ID that is not in `question.excerpts` is dropped.
    const articleIds = question.excerpts
      .map(({ articleId }) => articleId)
      .filter((id) => reply.articleIds.includes(id));
    return { answer: reply.answer, articleIds };
  }
}
