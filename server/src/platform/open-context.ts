import type { FastifyBaseLogger } from 'fastify';
import type { Clock, Context, Gateways } from './context';
import { createPool, createQueryBuilder } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createEventBus } from './realtime/event-bus';

export interface ContextOptions {
  databaseUrl: string;
  publicUrl: string;
  gateways: Gateways;
  clock: Clock;
  log: FastifyBaseLogger;
}

export const systemClock: Clock = { now: () => new Date() };

/** Connects to the database and migrates it. */
export async function openContext({ databaseUrl, publicUrl, gateways, clock, log }: ContextOptions) {
  const pool = createPool(databaseUrl, log);
  // Events have their own connection, so that they do not queue behind a burst of requests.
  const eventPool = createPool(databaseUrl, log);
  const eventBus = createEventBus(eventPool, log);
  const db = createQueryBuilder(pool);
  const context: Context = {
    db,
    pool,
    publicUrl,
    gateways,
    clock,
    log,
    eventBus,
    runAfterCommit: (callback) => callback(),
  };

  async function closeContext(): Promise<void> {
    await eventBus.drain();
    await Promise.all([pool.end(), eventPool.end()]);
  }

  await migrateDatabase(pool);
  return { context, closeContext };
}
