import { pino, type DestinationStream, type Logger } from 'pino';

/** Logs JSON lines. Pass an error as the field `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Omits the message, in which libraries quote their input: an address, a model's reply or an invoice's text. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error instanceof DOMException ? error.name : error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: serializeError(error.cause),
  };
}
