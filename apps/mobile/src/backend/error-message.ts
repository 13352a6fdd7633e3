import { ApiError } from '@runclub/contract/errors';

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}

/** Only an ApiError's text is written for users. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  return Object.values(error.fields)[0] ?? error.message;
}
