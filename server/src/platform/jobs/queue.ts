import { sql } from 'kysely';
import type { Context } from '../context';

/** Background work. `run` is retried with backoff when it rejects, so it must be idempotent. */
export interface Job<Payload> {
  name: string;
  run(context: Context, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}

export const JOB_PRIORITIES = { urgent: -10, normal: 0, bulk: 10 } as const;
export type JobPriority = keyof typeof JOB_PRIORITIES;

/** Adds one job per payload, in the caller's transaction. */
export async function enqueueJobs<Payload>(
  context: Context,
  job: Job<Payload>,
  payloads: Payload[],
  priority: JobPriority = 'normal',
): Promise<void> {
  if (payloads.length === 0) return;
  const jobSpecs = payloads.map((payload) => ({ identifier: job.name, payload, priority: JOB_PRIORITIES[priority] }));
  await sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)}))
    )`.execute(context.db);
}
