import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';

/** Background work. `run` is retried with backoff when it rejects, so it must be idempotent. */
export interface Job<Payload> {
  name: string;
  run(context: Context, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}

export const JOB_PRIORITIES = { urgent: -10, normal: 0, bulk: 10 } as const;
export type JobPriority = keyof typeof JOB_PRIORITIES;

/** SQL that adds one job for each row of `payloadRows`, a table expression with one json column. */
export function buildEnqueueSql(job: Job<never>, payloadRows: RawBuilder<unknown>, priority: JobPriority = 'normal') {
  const sharedSpec = JSON.stringify({ identifier: job.name, priority: JOB_PRIORITIES[priority] });
  return sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_record(spec, json_build_object('payload', entry.payload))
      from json_populate_record(null::graphile_worker.job_spec, ${sharedSpec}) as spec, ${payloadRows} as entry (payload)
    ))`;
}

/** Adds one job per payload, in the caller's transaction. */
export async function enqueueJobs<Payload>(
  context: Context,
  job: Job<Payload>,
  payloads: Payload[],
  priority?: JobPriority,
): Promise<void> {
  if (payloads.length === 0) return;
  await buildEnqueueSql(job, sql`json_array_elements(${JSON.stringify(payloads)})`, priority).execute(context.db);
}

/**
 * Frees the jobs of a process that was killed, which graphile-worker would keep locked for four hours.
 * Every job times out within about a minute, so a worker whose newest lock is three minutes old has stopped.
 */
export async function unlockAbandonedJobs(context: Context): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs group by locked_by having max(locked_at) < now() - interval '3 minutes'
    ))`.execute(context.db);
}
