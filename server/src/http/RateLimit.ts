import { ApiError } from '@retail/common/api';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

/** A fixed-window limit that all instances share through PostgreSQL. */
export class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(pool: Pool, options: { name: string; requestCount: number; windowSeconds: number }) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: options.name,
      points: options.requestCount,
      duration: options.windowSeconds,
    });
  }

  /** Throws the `ApiError` `rateLimited` if `key` has exceeded the limit. */
  async countRequest(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError('rateLimited', { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) });
    }
  }

  async refundRequest(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
