import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { RefusalReason } from './refusal-reason';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const MAX_WRONG_GUESSES = 5;
export const SESSION_IDLE_DAYS = 90;

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

const CODES_PER_MINUTE: RateLimit = { maxCount: 3, windowMs: millisecondsInMinute };
const CODES_PER_DAY: RateLimit = { maxCount: 36, windowMs: millisecondsInDay };
/** A third of the daily limit, so that one network cannot lock an address out. */
const CODES_PER_DAY_PER_NETWORK: RateLimit = { maxCount: 12, windowMs: millisecondsInDay };

/** High enough for a whole practice on one Wi-Fi to mistype once each. */
const FAILURES_PER_MINUTE: RateLimit = { maxCount: 90, windowMs: millisecondsInMinute };
const FAILURES_PER_DAY: RateLimit = { maxCount: 500, windowMs: millisecondsInDay };

type RateLimitRefusal = RefusalReason<'rateLimited'>;

/** Zero when the sliding window has room for another event. */
function getWaitMs(events: Date[], limit: RateLimit, now: Date): number {
  const newestFirst = events.map((event) => event.getTime()).sort((a, b) => b - a);
  const blockingEvent = newestFirst[limit.maxCount - 1];
  if (blockingEvent === undefined) return 0;
  return Math.max(0, blockingEvent + limit.windowMs - now.getTime());
}

function describeWait(waitMs: number): RateLimitRefusal | null {
  if (waitMs === 0) return null;
  const wait =
    Math.round(waitMs / millisecondsInMinute) <= 1
      ? 'a minute'
      : formatDistanceStrict(0, waitMs, { roundingMethod: 'ceil' });
  return { code: 'rateLimited', message: `Too many attempts, wait ${wait}` };
}

/** `requests` are the codes issued to one address during the last day. */
export function checkCodeRequestRate(
  requests: { createdAt: Date; network: string }[],
  network: string,
  now: Date,
): RateLimitRefusal | null {
  const allTimes = requests.map((request) => request.createdAt);
  const networkTimes = requests
    .filter((request) => request.network === network)
    .map((request) => request.createdAt);
  return describeWait(
    Math.max(
      getWaitMs(allTimes, CODES_PER_MINUTE, now),
      getWaitMs(allTimes, CODES_PER_DAY, now),
      getWaitMs(networkTimes, CODES_PER_DAY_PER_NETWORK, now),
    ),
  );
}

/** `failures` are one network's unknown addresses and wrong codes during the last day. */
export function checkFailureRate(failures: Date[], now: Date): RateLimitRefusal | null {
  return describeWait(
    Math.max(
      getWaitMs(failures, FAILURES_PER_MINUTE, now),
      getWaitMs(failures, FAILURES_PER_DAY, now),
    ),
  );
}
