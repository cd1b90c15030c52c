import type { Router } from '@koa/router';
import {
  ApiError,
  assistResponseSchema,
  ENDPOINTS,
  hasScanLines,
  MAX_QUESTION_LENGTH,
  scanQuerySchema,
  scanResponseSchema,
} from '@retail/common/api';
import { Semaphore } from 'async-mutex';
import type { Context } from 'koa';
import { requireActiveLicense } from '../accounts/licenses';
import { requireSession } from '../accounts/sessions';
import { findGuideExcerpts } from '../assistant/findGuideExcerpts';
import type { Dependencies } from '../dependencies';
import { addEndpoint, parseRequest } from '../http/addEndpoint';
import { RateLimit } from '../http/RateLimit';
import { createInvoiceSource } from '../scan/createInvoiceSource';
import { encodePages } from '../scan/encodePages';
import { readUploadedFiles } from '../scan/readUploadedFiles';
import { requireAvailablePermit, runUnlessBusy, runWithTimeout } from './concurrency';
import { reserveQuota, type QuotaName } from './quotas';

interface MeteredCall<Result> {
  quotaName: QuotaName;
  getResult: () => Promise<Result>;
  /** False for a result that does not count against the quota. */
  isSuccess?: (result: Result) => boolean;
}

export function addAiRoutes(router: Router, dependencies: Dependencies): void {
  const { database, pool, settings, invoiceReader, assistant } = dependencies;
  const semaphores = {
    scans: new Semaphore(settings.MAX_CONCURRENT_SCANS),
    chats: new Semaphore(settings.MAX_CONCURRENT_CHATS),
  };
  // A failed call is refunded to the quota, so only this limit bounds the number of failed calls.
  const accountLimit = new RateLimit(pool, { name: 'aiByAccount', requestCount: 100, windowSeconds: 600 });

  async function runWithQuota<Result>(accountId: string, call: MeteredCall<Result>): Promise<Result> {
    const refundQuota = await reserveQuota(dependencies, accountId, call.quotaName);
    let isSuccess = false;
    try {
      const result = await call.getResult();
      isSuccess = call.isSuccess?.(result) ?? true;
      return result;
    } finally {
      if (!isSuccess) await refundQuota();
    }
  }

  async function runMeteredCall<Result>(context: Context, call: MeteredCall<Result>): Promise<Result> {
    const semaphore = semaphores[call.quotaName];
    // Checked before the session query, so that an overload of AI calls does not exhaust the connection pool.
    requireAvailablePermit(semaphore);
    const session = await requireSession(dependencies, context);
    return runUnlessBusy(semaphore, async () => {
      await requireActiveLicense(database, session);
      await accountLimit.countRequest(session.accountId);
      return runWithQuota(session.accountId, call);
    });
  }

  addEndpoint(router, ENDPOINTS.scan, (context) =>
    runMeteredCall(context, {
      quotaName: 'scans',
      getResult: async () => {
        const files = await readUploadedFiles(context.req);
        const { currency } = parseRequest(scanQuerySchema, context.query);
        return runWithTimeout(context.res, settings.SCAN_TIMEOUT_MS, async (signal) => {
          const source = await createInvoiceSource(files, signal, currency);
          const scan = scanResponseSchema.parse(await invoiceReader.readInvoice(source, signal));
          if (source.type !== 'pdf' || !hasScanLines(scan)) return scan;
          return { ...scan, pageImages: await encodePages(source, signal) };
        });
      },
      isSuccess: hasScanLines,
    }),
  );

  addEndpoint(router, ENDPOINTS.assist, async (context, { question, screen = null }) => {
    if (question.length > MAX_QUESTION_LENGTH) throw new ApiError('questionTooLong', { limit: MAX_QUESTION_LENGTH });
    return runMeteredCall(context, {
      quotaName: 'chats',
      getResult: () =>
        runWithTimeout(context.res, settings.ASSIST_TIMEOUT_MS, async (signal) => {
          const excerpts = findGuideExcerpts(question, screen);
          return assistResponseSchema.parse(await assistant.answerQuestion({ question, screen, excerpts }, signal));
        }),
    });
  });
}
