import pLimit from 'p-limit';

/** One attempt holds the practice's lock, while the next ones get ready to take it. */
const MAX_CONCURRENT_ATTEMPTS = 3;

const queuesByPractice = new Map<string, { limit: ReturnType<typeof pLimit>; size: number }>();

/**
 * Lets a rush wait here, in order of arrival, and not on the practice's lock, where it would take
 * up every database connection. Only the lock guarantees capacity, since servers share no queue.
 */
export async function queueAttempt<Result>(
  practiceId: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByPractice.get(practiceId) ?? {
    limit: pLimit(MAX_CONCURRENT_ATTEMPTS),
    size: 0,
  };
  queuesByPractice.set(practiceId, queue);
  queue.size += 1;
  try {
    return await queue.limit(attempt);
  } finally {
    queue.size -= 1;
    if (queue.size === 0) queuesByPractice.delete(practiceId);
  }
}
