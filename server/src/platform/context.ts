import type { Role } from '@bunkbell/core/accounts/roles';
import { getZonedDate } from '@bunkbell/core/common/dates';
import type { FastifyBaseLogger } from 'fastify';
import type { Kysely } from 'kysely';
import pg, { type Pool } from 'pg';
import type { MailGateway } from '../gateways/mail-gateway';
import type { PaymentProvider } from '../gateways/payment-provider';
import type { PushGateway } from '../gateways/push-gateway';
import type { DB } from './database/tables';
import type { EventBus } from './realtime/event-bus';

export const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export interface Gateways {
  mail: MailGateway;
  payments?: PaymentProvider;
  push?: PushGateway;
}

export interface Clock {
  now(): Date;
}

/** The first argument of every server function. Inside `runInTransaction`, `db` is the transaction. */
export interface Context {
  db: Kysely<DB>;
  /** For named prepared statements on hot paths. It never takes part in the current transaction. */
  pool: Pool;
  publicUrl: string;
  gateways: Gateways;
  clock: Clock;
  log: FastifyBaseLogger;
  eventBus: EventBus;
  /** Runs `callback` once the current transaction has committed, or at once outside a transaction. */
  runAfterCommit(callback: () => void): void;
}

/** The authenticated caller. */
export interface Actor {
  userId: string;
  name: string;
  roles: Role[];
  signInId: string;
  orgId: string;
  timezone: string;
  currency: string;
}

/** `family` when `parent` is the only role that admits the caller to the route. */
export type AccessScope = 'family' | 'organisation';

export interface RequestContext extends Context {
  clientAddress: string;
}

export interface ActorContext extends RequestContext {
  actor: Actor;
  scope: AccessScope;
}

/** For work that may serve several users of one organisation at once, and so names each author explicitly. */
export interface OrganisationContext extends Context {
  actor: Pick<Actor, 'orgId' | 'timezone'>;
}

async function commitTransaction<C extends Context, Result>(context: C, work: (context: C) => Promise<Result>) {
  const callbacks: (() => void)[] = [];
  const result = await context.db
    .transaction()
    .execute((db) => work({ ...context, db, runAfterCommit: (callback: () => void) => callbacks.push(callback) }));
  for (const callback of callbacks) callback();
  return result;
}

/**
 * Runs `work` in a transaction, or in the caller's if one is open. Triggers lock sessions and rooms in no fixed order,
 * so a deadlock's victim runs again: `work` must leave any effect outside the database to `runAfterCommit`.
 */
export async function runInTransaction<C extends Context, Result>(
  context: C,
  work: (context: C) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await commitTransaction(context, work);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

export function getNow(context: Context): string {
  return context.clock.now().toISOString();
}

/** Today's date in the organisation's time zone. */
export function getToday(context: OrganisationContext): string {
  return getZonedDate(context.clock.now(), context.actor.timezone);
}

/** The absolute URL of an app screen, from its path such as `/balance`. */
export function getAppUrl(context: Pick<Context, 'publicUrl'>, screenPath: string): string {
  return `${context.publicUrl}/app${screenPath}`;
}
