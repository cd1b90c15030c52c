import { Semaphore } from 'async-mutex';
import OpenAI from 'openai';
import { z } from 'zod';
import type { ModelConfiguration } from '../configuration';
import { runWithPermit } from './concurrency';

interface ModelRequest<Reply> {
  instructions: string;
  content: string | OpenAI.ChatCompletionContentPart[];
  replySchema: z.ZodType<Reply>;
  maxTokenCount: number;
}

class IncompleteReplyError extends Error {}

/** Calls an OpenAI-compatible endpoint with the parameters that vLLM, llama.cpp and Ollama all accept. */
export class ModelClient {
  private readonly client: OpenAI;
  private readonly modelName: string;
  private readonly semaphore: Semaphore;

  constructor(options: { baseUrl: string; apiKey: string; modelName: string; concurrency: number }) {
    this.client = new OpenAI({ baseURL: options.baseUrl, apiKey: options.apiKey, maxRetries: 0, logLevel: 'off' });
    this.modelName = options.modelName;
    // Concurrency is limited here, because an overloaded endpoint can hang instead of returning an error.
    this.semaphore = new Semaphore(options.concurrency);
  }

  async requestJson<Reply>(request: ModelRequest<Reply>, signal: AbortSignal): Promise<Reply> {
    const schema = z.toJSONSchema(request.replySchema);
    const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
      model: this.modelName,
      temperature: 0,
      max_tokens: request.maxTokenCount,
      response_format: { type: 'json_schema', json_schema: { name: 'reply', schema } },
      messages: [
        // `response_format` constrains the output, but is not part of the prompt, so the schema is repeated here.
        {
          role: 'system',
          content: `${request.instructions}\nReply with JSON of this schema:\n${JSON.stringify(schema)}`,
        },
        { role: 'user', content: request.content },
      ],
    };
    const { choices } = await runWithPermit(
      this.semaphore,
      () => this.client.chat.completions.create(body, { signal }),
      signal,
    );
    const [choice] = choices;
    if (!choice?.message.content || choice.finish_reason === 'length') {
      throw new IncompleteReplyError(`Incomplete model reply: finish_reason=${choice?.finish_reason}`);
    }
    return request.replySchema.parse(JSON.parse(choice.message.content));
  }
}

/** Returns null if no model is configured. */
export function createModelClient(configuration: ModelConfiguration): ModelClient | null {
  const { MODEL_BASE_URL: baseUrl, MODEL_NAME: modelName, MODEL_API_KEY: apiKey } = configuration;
  if (!baseUrl || !modelName) return null;
  return new ModelClient({ baseUrl, modelName, apiKey, concurrency: configuration.MODEL_CONCURRENCY });
}
