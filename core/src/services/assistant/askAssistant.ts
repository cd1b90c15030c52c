import { ASSIST_TIMEOUT_MS, assistRequestSchema, MAX_QUESTION_LENGTH, type AssistResponse } from '@retail/common/api';
import { BusinessRuleError } from '../../domain';
import { callServerWithToken, defineServerCommand, requireActivation } from '../licensing';

export const askAssistant = defineServerCommand({
  permission: 'ai.assist',
  inputSchema: assistRequestSchema,
  async run(context, request): Promise<AssistResponse> {
    await requireActivation(context);
    if (request.question.length > MAX_QUESTION_LENGTH)
      throw new BusinessRuleError('questionTooLong', { limit: MAX_QUESTION_LENGTH }, 'question');
    return callServerWithToken(context, 'assist', request, { serverTimeoutMs: ASSIST_TIMEOUT_MS });
  },
});
