import type { Router } from '@koa/router';
import { ApiError, type Endpoint } from '@retail/common/api';
import type { Context } from 'koa';
import type { z } from 'zod';

/** Validates the request before `handleRequest`, and its result after it. */
export function addEndpoint<Request, Response>(
  router: Router,
  endpoint: Pick<Endpoint, 'method' | 'path'> & { request: z.ZodType<Request>; response: z.ZodType<Response> },
  handleRequest: (context: Context, request: Request) => Promise<NoInfer<Response>>,
): void {
  router.register(endpoint.path, [endpoint.method], async (context) => {
    const request = parseRequest(endpoint.request, context.request.body ?? {});
    context.body = endpoint.response.parse(await handleRequest(context, request));
  });
}

export function parseRequest<Request>(schema: z.ZodType<Request>, body: unknown): Request {
  const result = schema.safeParse(body);
  if (!result.success) throw new ApiError('invalidRequest', { field: result.error.issues[0]?.path.join('.') });
  return result.data;
}
