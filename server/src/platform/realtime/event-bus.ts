import type { Role } from '@bunkbell/core/accounts/roles';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { encodeNotifications, NOTIFY_CHANNEL } from './notifications';

const BATCH_INTERVAL_MS = 10;

/** The sockets of one organisation that satisfy every filter given. */
export interface Recipients {
  orgId: string;
  roles?: readonly Role[];
  userIds?: readonly string[];
  channel?: string;
}

export interface Envelope {
  recipients: Recipients;
  event: { type: string } & Record<string, unknown>;
}

export interface EventBus {
  publish(envelope: Envelope): void;
  /** Resolves once everything published so far has been sent. */
  drain(): Promise<void>;
}

/** Merges envelopes that differ only in their event's array fields, which are concatenated. */
function mergeEnvelopes(envelopes: Envelope[]): Envelope[] {
  const mergedByKey = new Map<string, Envelope>();
  for (const { recipients, event } of envelopes) {
    const scalarFields = Object.entries(event).filter(([, value]) => !Array.isArray(value));
    const key = JSON.stringify([recipients, scalarFields]);
    const merged: Envelope = mergedByKey.get(key) ?? {
      recipients,
      event: { ...Object.fromEntries(scalarFields), type: event.type },
    };
    mergedByKey.set(key, merged);
    for (const [fieldName, value] of Object.entries(event)) {
      if (Array.isArray(value)) merged.event[fieldName] = ((merged.event[fieldName] ?? []) as unknown[]).concat(value);
    }
  }
  return [...mergedByKey.values()];
}

/** Sends events to every server process through NOTIFY: at once when idle, and in batches during a burst. */
export function createEventBus(pool: pg.Pool, log: FastifyBaseLogger): EventBus {
  let queue: Envelope[] = [];
  let activeFlush: Promise<void> | undefined;

  async function flushQueue(): Promise<void> {
    while (queue.length > 0) {
      const payloads = encodeNotifications(mergeEnvelopes(queue));
      queue = [];
      const notification = pool
        .query({
          name: 'notify_events',
          text: 'select pg_notify($1, unnest($2::text[]))',
          values: [NOTIFY_CHANNEL, payloads],
        })
        // Clients recover a lost event with their next pull.
        .catch((error: unknown) => log.warn({ err: error }, 'event batch dropped'));
      await Promise.all([notification, new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS))]);
    }
    activeFlush = undefined;
  }

  return {
    publish(envelope) {
      queue.push(envelope);
      // Starts after the current task, so that the events of one commit share a batch.
      activeFlush ??= Promise.resolve().then(flushQueue);
    },
    drain: async () => activeFlush,
  };
}
