import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '@kairan/contract';

function throwRateRefusal({ msBeforeNext }: RateLimiterRes): never {
  throw new Refusal('too_many_requests', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
}

/** Counts per key in this process, so that a check costs no database round trip. */
export function createRateLimiter(limitPerMinute: number): (key: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: limitPerMinute, duration: 60, keyPrefix: '' });
  return (key) => limiter.consume(key).catch(throwRateRefusal);
}
