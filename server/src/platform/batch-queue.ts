import { chunk, uniqBy } from 'es-toolkit';
import { isConnectionError } from './database/connection';

interface BatchOptions<Item, Result> {
  maxBatchSize: number;
  /** Items with the same key share batches, which run one at a time and in order of arrival. */
  getQueueKey: (item: Item) => string;
  /** Items with the same key never share a batch. */
  getConflictKey: (item: Item) => string;
  /** Resolves to one outcome per item. If it rejects, it must have changed nothing. */
  processBatch: (items: [Item, ...Item[]]) => Promise<(Result | Error)[]>;
}

interface QueueEntry<Item, Result> {
  item: Item;
  settle: (outcome: Result | Error) => void;
}

/** Returns a function that processes an item at once when its queue is idle, and otherwise in a later batch. */
export function createBatchQueue<Item, Result>(options: BatchOptions<Item, Result>): (item: Item) => Promise<Result> {
  const { maxBatchSize, getQueueKey, getConflictKey, processBatch } = options;
  const queuesByKey = new Map<string, Set<QueueEntry<Item, Result>>>();

  async function settleBatch(entries: QueueEntry<Item, Result>[]): Promise<void> {
    try {
      const outcomes = await processBatch(entries.map(({ item }) => item) as [Item, ...Item[]]);
      for (const [index, outcome] of outcomes.entries()) entries[index]?.settle(outcome);
    } catch (error) {
      if (entries.length === 1 || isConnectionError(error as Error)) {
        for (const entry of entries) entry.settle(error as Error);
      } else {
        // Bisecting isolates the item that failed, so that the others succeed.
        for (const half of chunk(entries, Math.ceil(entries.length / 2))) await settleBatch(half);
      }
    }
  }

  async function drainQueue(queueKey: string, queue: Set<QueueEntry<Item, Result>>): Promise<void> {
    queuesByKey.set(queueKey, queue);
    while (queue.size > 0) {
      const entries = uniqBy([...queue], ({ item }) => getConflictKey(item)).slice(0, maxBatchSize);
      for (const entry of entries) queue.delete(entry);
      await settleBatch(entries);
    }
    queuesByKey.delete(queueKey);
  }

  return async function enqueueItem(item) {
    const outcome = await new Promise<Result | Error>((settle) => {
      const queueKey = getQueueKey(item);
      const activeQueue = queuesByKey.get(queueKey);
      if (activeQueue) activeQueue.add({ item, settle });
      else void drainQueue(queueKey, new Set([{ item, settle }]));
    });
    if (outcome instanceof Error) throw outcome;
    return outcome;
  };
}
