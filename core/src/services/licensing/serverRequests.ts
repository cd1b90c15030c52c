import {
  ENDPOINTS,
  errorResponseSchema,
  type ApiErrorCode,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '@retail/common/api';
import { attempt } from 'es-toolkit';
import { BusinessRuleError, type ErrorCode } from '../../domain';
import type { HttpClient, HttpClientRequest, UploadedFile } from '../../platform';

/** Allows for the network, in addition to the time that the server spends on a request. */
const NETWORK_TIMEOUT_MS = 15_000;

const ERROR_CODES: Record<ApiErrorCode, ErrorCode> = {
  invalidRequest: 'serverUnavailable',
  invalidSignature: 'serverUnavailable',
  notFound: 'serverUnavailable',
  internal: 'serverUnavailable',
  busy: 'serverBusy',
  rateLimited: 'serverRateLimited',
  wrongCode: 'wrongLoginCode',
  codeExpired: 'loginCodeExpired',
  tooManyAttempts: 'loginCodeLocked',
  unauthorized: 'ownerSignInRequired',
  ownerRequired: 'permissionDenied',
  licenseRequired: 'activationRequired',
  deviceLimitReached: 'deviceLimitReached',
  quotaExceeded: 'aiQuotaExceeded',
  questionTooLong: 'questionTooLong',
  uploadTooLarge: 'scanTooLarge',
  tooManyPages: 'scanHasTooManyPages',
  imageTooLarge: 'scanImageTooLarge',
  unsupportedFile: 'scanFileUnsupported',
  unreadableFile: 'scanFileUnreadable',
};
const LOGIN_CODE_ERRORS: ApiErrorCode[] = ['wrongCode', 'codeExpired', 'tooManyAttempts'];

/** The activation and AI server. */
export interface Server {
  /** Null in a build that has none. */
  serverUrl: string | null;
  httpClient: HttpClient;
}

export interface RequestOptions extends Pick<HttpClientRequest, 'signal' | 'onUploadProgress'> {
  token?: string;
  /** Sent instead of the JSON body. */
  files?: UploadedFile[];
  /** Starts with `?`. */
  queryString?: string;
  serverTimeoutMs?: number;
}

function buildRefusal(responseBody: unknown): BusinessRuleError {
  const { data } = errorResponseSchema.safeParse(responseBody);
  if (!data) return new BusinessRuleError('serverUnavailable');
  const { error, field, retryAfterSeconds, ...details } = data;
  const parameters = error === 'rateLimited' ? { minuteCount: Math.ceil((retryAfterSeconds || 1) / 60) } : details;
  return new BusinessRuleError(ERROR_CODES[error], parameters, LOGIN_CODE_ERRORS.includes(error) ? 'code' : undefined);
}

/** Every failure is a `BusinessRuleError`. A reply that is not the API's, as from a proxy, is `serverUnavailable`. */
export async function callServer<Name extends EndpointName>(
  { serverUrl, httpClient }: Server,
  name: Name,
  request: EndpointRequest<Name>,
  { token, files, queryString = '', serverTimeoutMs = 0, ...options }: RequestOptions = {},
): Promise<EndpointResponse<Name>> {
  if (serverUrl === null) throw new BusinessRuleError('serverUnavailable');
  const { method, path, response: responseSchema } = ENDPOINTS[name];
  const body = files ?? (method === 'POST' ? JSON.stringify(request) : null);
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(typeof body === 'string' && { 'Content-Type': 'application/json' }),
  };
  const idleTimeoutMs = serverTimeoutMs + NETWORK_TIMEOUT_MS;
  const response = await httpClient
    .sendRequest({ ...options, method, url: serverUrl + path + queryString, headers, body, idleTimeoutMs })
    .catch(() => Promise.reject(new BusinessRuleError('serverUnavailable')));

  const [, responseBody] = attempt((): unknown => JSON.parse(response.body));
  const result = responseSchema.safeParse(responseBody);
  if (response.status !== 200 || !result.success) throw buildRefusal(responseBody);
  return result.data as EndpointResponse<Name>;
}

/** A `catch` handler for a request that may fail without consequence. Any other error still throws. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof BusinessRuleError)) throw error;
}
