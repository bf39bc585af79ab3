import { expect, test } from 'vitest';
import { createBatchQueue } from './batch-queue';

/** Enqueues all of `items` at once. By default they share one queue and never conflict. */
async function runQueue(items, { getResult = (item) => item.toUpperCase(), ...options } = {}) {
  const batches = [];
  const enqueueItem = createBatchQueue({
    maxBatchSize: 10,
    getQueueKey: () => 'queue',
    getConflictKey: (item) => item,
    async processBatch(batch) {
      batches.push(batch);
      return batch.map(getResult);
    },
    ...options,
  });
  const outcomes = await Promise.all(items.map((item) => enqueueItem(item).catch((error) => error.message)));
  return { batches, outcomes };
}

test('the first item runs alone, and those that arrive meanwhile share the next batch', async () => {
  const { batches } = await runQueue(['a', 'b', 'c']);

  expect(batches).toEqual([['a'], ['b', 'c']]);
});

test('a batch holds at most maxBatchSize items', async () => {
  const { batches } = await runQueue(['a', 'b', 'c', 'd'], { maxBatchSize: 2 });

  expect(batches).toEqual([['a'], ['b', 'c'], ['d']]);
});

test('a conflicting item waits for the next batch without delaying later items', async () => {
  const { batches } = await runQueue(['a', 'b', 'b', 'c']);

  expect(batches).toEqual([['a'], ['b', 'c'], ['b']]);
});

test('items with different queue keys never share a batch', async () => {
  const { batches } = await runQueue(['a1', 'b1', 'a2', 'b2', 'a3'], { getQueueKey: (item) => item[0] });

  expect(batches).toEqual([['a1'], ['b1'], ['a2', 'a3'], ['b2']]);
});

test('an item that makes its batch throw is the only one rejected', async () => {
  function getResult(item) {
    if (item === 'c') throw new Error('invalid item');
    return item;
  }

  const { outcomes } = await runQueue(['a', 'b', 'c', 'd', 'e'], { getResult });

  expect(outcomes).toEqual(['a', 'b', 'invalid item', 'd', 'e']);
});

test('a connection error rejects its batch without a retry', async () => {
  function getResult() {
    throw new Error('Connection terminated');
  }

  expect(await runQueue(['a', 'b', 'c'], { getResult })).toEqual({
    batches: [['a'], ['b', 'c']],
    outcomes: ['Connection terminated', 'Connection terminated', 'Connection terminated'],
  });
});
