import { ApiError, createOfflineError, createTimeoutError, type ErrorDetails } from './errors';
import type { FunctionName, Input, Output } from './index';

const REQUEST_TIMEOUT_MS = 20_000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the body of a successful response, and throws an ApiError for any other. */
export function parseResponse(status: number, text: string): unknown {
  const body = parseJson(text) as { error?: ErrorDetails } | null;
  if (status === 200 && body) return body;
  if (body?.error?.code) throw new ApiError(status, body.error);
  // A gateway or a captive portal answered, so its status says nothing about the request.
  throw new ApiError(503, {
    code: 'unavailable',
    message: 'The club’s server is not answering. Try again in a moment.',
  });
}

export async function callFunction<Name extends FunctionName>(
  serverUrl: string,
  name: Name,
  input: Input<Name>,
  token: string | null,
): Promise<Output<Name>> {
  // React Native's AbortSignal has no static timeout().
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${serverUrl}/api/${name}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token !== null && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(input),
      signal: controller.signal,
    });
    return parseResponse(response.status, await response.text()) as Output<Name>;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw controller.signal.aborted ? createTimeoutError() : createOfflineError();
  } finally {
    clearTimeout(timeout);
  }
}
