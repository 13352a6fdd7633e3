/** An idempotency key. It only has to be unique among one user's requests. */
export function createRequestId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
