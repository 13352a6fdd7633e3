import { expect, test, vi } from 'vitest';
import { createBatchQueue } from '../src/batch-queue';

function createDoublingQueue() {
  const processBatch = vi.fn(async (_key, items) => items.map((item) => item * 2));
  return { processBatch, enqueue: createBatchQueue(processBatch) };
}

test('simultaneous items share one batch for each key', async () => {
  const { processBatch, enqueue } = createDoublingQueue();
  await Promise.all([enqueue('a', 1), enqueue('b', 2), enqueue('a', 3)]);
  expect(processBatch.mock.calls).toEqual([
    ['a', [1, 3]],
    ['b', [2]],
  ]);
});

test('each item gets its own result, also beyond the batch size', async () => {
  const { enqueue } = createDoublingQueue();
  const items = Array.from({ length: 250 }, (_, index) => index);
  expect(await Promise.all(items.map((item) => enqueue('a', item)))).toEqual(
    items.map((item) => item * 2),
  );
});

test('a failed batch does not block the next', async () => {
  const { processBatch, enqueue } = createDoublingQueue();
  processBatch.mockRejectedValueOnce(new Error('connection lost'));
  await expect(enqueue('a', 1)).rejects.toThrow('connection lost');
  await expect(enqueue('a', 2)).resolves.toBe(4);
});
