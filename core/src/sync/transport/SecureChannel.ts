import { z } from 'zod';
import { BusinessRuleError, type ErrorCode } from '../../domain';
import type { Cipher } from './cipher';
import {
  HTTP_STATUS,
  TransportError,
  type ConnectionLimits,
  type HttpConnection,
  type HttpMessage,
} from './HttpConnection';

const responseSchema = z.object({
  result: z.unknown().optional(),
  refusal: z.object({ code: z.string(), field: z.string().optional() }).optional(),
});

/** Encrypted requests and responses on one connection, one at a time. */
export class SecureChannel {
  private counter = 0;

  constructor(
    readonly connection: HttpConnection,
    private readonly cipher: Cipher,
  ) {}

  /** Throws the host's refusal as a `BusinessRuleError`. */
  async sendRequest(path: string, input: unknown, responseLimits: ConnectionLimits): Promise<unknown> {
    const counter = ++this.counter;
    this.connection.setLimits(responseLimits);
    this.connection.writeRequest(path, await this.cipher.encrypt({ direction: 'request', path, counter }, input));
    const { status, body } = await this.connection.readMessage();
    if (status !== HTTP_STATUS.ok)
      throw new TransportError(`Request refused: path=${path}, status=${status}`, status, Buffer.from(body).toString());

    const { result, refusal } = responseSchema.parse(
      await this.cipher.decrypt({ direction: 'response', path, counter }, body),
    );
    if (refusal) throw new BusinessRuleError(refusal.code as ErrorCode, {}, refusal.field);
    return result;
  }

  /** Calls `handleInput` only for an authentic request, and answers with its result or its `BusinessRuleError`. */
  async answerRequest({ path, body }: HttpMessage, handleInput: (input: unknown) => Promise<unknown>): Promise<void> {
    const counter = ++this.counter;
    const input = await this.cipher.decrypt({ direction: 'request', path, counter }, body);
    let response: z.infer<typeof responseSchema>;
    try {
      response = { result: await handleInput(input) };
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      response = { refusal: { code: error.code, field: error.field } };
    }
    this.connection.writeResponse(await this.cipher.encrypt({ direction: 'response', path, counter }, response));
  }
}
