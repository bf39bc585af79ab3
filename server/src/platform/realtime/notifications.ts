import type { Envelope } from './event-bus';

export const NOTIFY_CHANNEL = 'bunkbell_events';
// A NOTIFY payload must stay under 8,000 bytes, including the chunk prefix.
const CHUNK_LENGTH = 7900;

/** Splits a batch into `<remaining chunk count>:<base64>` payloads, which PostgreSQL delivers contiguously and in order. */
export function encodeNotifications(envelopes: Envelope[]): string[] {
  const encodedBatch = Buffer.from(JSON.stringify(envelopes)).toString('base64');
  const chunkCount = Math.ceil(encodedBatch.length / CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = encodedBatch.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    return `${chunkCount - index - 1}:${chunk}`;
  });
}

/** Returns a function that takes each payload in turn, and returns the batch with its last chunk. */
export function createNotificationDecoder(): (payload: string) => Envelope[] {
  let encodedBatch = '';
  return (payload) => {
    const [remainingCount, chunk] = payload.split(':');
    encodedBatch += chunk;
    if (remainingCount !== '0') return [];
    const batchJson = Buffer.from(encodedBatch, 'base64').toString();
    encodedBatch = '';
    return JSON.parse(batchJson) as Envelope[];
  };
}
