import { getNow, type Context } from './context';

export type MonitoredGateway = 'payments' | 'push';

/** Runs `call`, and records whether it succeeded for the admin's status page. */
export async function trackGatewayCall<Result>(
  context: Context,
  gateway: MonitoredGateway,
  call: () => Promise<Result>,
): Promise<Result> {
  let hasSucceeded = false;
  try {
    const result = await call();
    hasSucceeded = true;
    return result;
  } finally {
    // Not awaited, and outside the caller's transaction: bookkeeping must never change the call's outcome.
    context.pool
      .query(
        `insert into gateway_calls (gateway, has_succeeded, at) values ($1, $2, $3)
         on conflict (gateway) do update set has_succeeded = excluded.has_succeeded, at = excluded.at`,
        [gateway, hasSucceeded, getNow(context)],
      )
      .catch((error: unknown) => context.log.warn({ err: error }, 'gateway result not recorded'));
  }
}
