/** Errors that any function can answer with. A function's own refusals have status 409. */
export const COMMON_ERROR_STATUSES: Readonly<Record<string, number>> = {
  invalidInput: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
};

export interface ErrorDetails {
  code: string;
  message: string;
  /** For `invalidInput`: the message for each invalid field, by its path. */
  fields?: Record<string, string>;
}

/** The `status` of an ApiError for which no HTTP response arrived. */
export const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === NO_RESPONSE_STATUS || this.status === 429 || this.status >= 500;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, {
    code: 'offline',
    message: "You're offline — try again when connected.",
  });
}

export function createTimeoutError(): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, {
    code: 'timeout',
    message: 'This is taking too long. Check your connection and try again.',
  });
}
