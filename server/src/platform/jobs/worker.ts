import { delay } from 'es-toolkit';
import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import { mergeAreaSection, type Area } from '../area';
import type { Context } from '../context';
import { deliverMailJob } from '../mail/deliver-mail';
import { sendPushJob } from '../push';
import { JOB_PRIORITIES, type Job } from './queue';

const WORKER_CONCURRENCY = 5;
const BUSY_DELAY_MS = 500;

function createWorkerOptions(context: Context, areas: Area[]): RunnerOptions {
  const taskList: TaskList = {};
  const jobs: Job<never>[] = [deliverMailJob, sendPushJob, ...areas.flatMap((area) => area.jobs ?? [])];
  for (const job of jobs) {
    taskList[job.name] = async (payload, { job: { priority, attempts, max_attempts } }) => {
      // While requests queue for connections, jobs that are not urgent slow down to let them through.
      if (priority > JOB_PRIORITIES.urgent && context.pool.waitingCount > WORKER_CONCURRENCY)
        await delay(BUSY_DELAY_MS);
      await job.run(context, payload as never, { isLast: attempts >= max_attempts });
    };
  }
  for (const [name, runSweep] of Object.entries(mergeAreaSection(areas, 'sweeps')))
    taskList[name] = () => runSweep(context);

  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') context.log.warn(message);
  });
  return { pgPool: context.pool, taskList, logger, concurrency: WORKER_CONCURRENCY, noHandleSignals: true };
}

/** Processes jobs as they arrive, and schedules every sweep once a minute. */
export function startWorker(context: Context, areas: Area[]): Promise<Runner> {
  const cronItems = Object.keys(mergeAreaSection(areas, 'sweeps')).map((task) => ({
    task,
    match: '* * * * *',
    // The job key replaces a failed run with the next one, so that failures do not accumulate.
    options: { backfillPeriod: 0, maxAttempts: 1, priority: JOB_PRIORITIES.urgent, jobKey: task },
  }));
  return run({ ...createWorkerOptions(context, areas), parsedCronItems: parseCronItems(cronItems) });
}

/** Processes the jobs that are due, and resolves when none is left. */
export function runDueJobs(context: Context, areas: Area[]): Promise<void> {
  return runOnce(createWorkerOptions(context, areas));
}
