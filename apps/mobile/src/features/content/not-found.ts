import { ApiError } from '@runclub/contract/errors';

/** The content was deleted, hidden or blocked, or the id in its address is malformed. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && ['notFound', 'invalidInput'].includes(error.code);
}
