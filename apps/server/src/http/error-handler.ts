import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { DatabaseUnavailableError } from '../db/preparing-pool';
import { InvalidInput, NotFound, Refusal } from './refusal';

const FOREIGN_KEY_VIOLATION = '23503';

function convertToRefusal(error: FastifyError | Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailableError) {
    const message = 'The club’s database is unavailable. Try again in a moment.';
    return new Refusal({ code: 'unavailable', message });
  }
  // A referenced row was deleted between the handler's check and its write.
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new NotFound('record');
  }
  const status = 'statusCode' in error ? error.statusCode : undefined;
  if (status === 413) {
    return new Refusal({ code: 'tooLarge', message: 'This is too large to send' });
  }
  if (status !== undefined && status < 500) return new InvalidInput({ body: error.message });
  return new Refusal({ code: 'internal', message: 'Something went wrong on our side. Try again.' });
}

export function handleError(
  error: FastifyError | Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, details } = convertToRefusal(error);
  const hasClientLeft = 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (status >= 500 && !hasClientLeft) {
    request.log.error({ err: error, route: request.routeOptions.url });
  }
  void reply.status(status).type('application/json; charset=utf-8').send({ error: details });
}
