import { ApiError } from '@runclub/contract/errors';

/** After this error a screen must not show cached content: it was deleted, hidden or blocked. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'notFound';
}
