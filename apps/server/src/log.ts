import { type DestinationStream, type Logger, pino } from 'pino';

/** Keeps only the fields that hold no user data: pg's `detail`, for one, quotes whole rows. */
function serializeError({ name, code, stack }: NodeJS.ErrnoException): object {
  return { name, code, stack };
}

/** Logs at `warn`, which omits Fastify's request lines: feed and media URLs contain tokens. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ level: 'warn', serializers: { err: serializeError } }, destination);
}
