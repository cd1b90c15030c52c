import { z } from 'zod';

export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  /** Has `remainingAttempts`. */
  wrongCode: 400,
  /** The code has expired, was used, or was never requested. */
  codeExpired: 400,
  /** Has `limit`, in characters. */
  questionTooLong: 400,
  /** The token is missing, invalid, expired or revoked. */
  unauthorized: 401,
  invalidSignature: 401,
  licenseRequired: 402,
  ownerRequired: 403,
  /** Has `limit`. */
  deviceLimitReached: 403,
  notFound: 404,
  /** Has `limit`, in megabytes. */
  uploadTooLarge: 413,
  /** Has `limit`. */
  tooManyPages: 413,
  /** Has `limit`, in megapixels. */
  imageTooLarge: 413,
  unsupportedFile: 415,
  /** The file is corrupt or has a password. */
  unreadableFile: 422,
  /** The code is locked, and the user must request another. */
  tooManyAttempts: 429,
  /** Has `retryAfterSeconds`. */
  rateLimited: 429,
  /** Has `limit`, in calls a month. */
  quotaExceeded: 429,
  internal: 500,
  /** A temporary failure, timeout or overload. The request can be repeated. */
  busy: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  /** The request field that failed validation. */
  field: z.string().optional(),
  limit: z.number().optional(),
  remainingAttempts: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ApiErrorDetails = Omit<ErrorResponse, 'error'>;

/** An expected refusal by the server. The app translates `code`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}, options?: { cause: unknown }) {
    super(`Request refused: code=${code}, details=${JSON.stringify(details)}`, options);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }

  toResponse(): ErrorResponse {
    return { error: this.code, ...this.details };
  }
}
