import type { Submission } from '@bunkbell/core/registration/inputs';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { pick } from 'es-toolkit';
import type { Pool } from 'pg';
import { createBatchQueue } from '../platform/batch-queue';
import { runInTransaction, type ActorContext, type OrganisationContext } from '../platform/context';
import { storeSubmissions } from './store-submissions';

// Bounds the time for which one transaction locks the session.
const MAX_BATCH_SIZE = 200;

interface SubmitRequest {
  context: ActorContext;
  submission: Submission;
}

const queuesByPool = new WeakMap<Pool, (request: SubmitRequest) => Promise<Registration>>();

function commitRequests(requests: [SubmitRequest, ...SubmitRequest[]]) {
  const [firstRequest] = requests;
  const actor = pick(firstRequest.context.actor, ['orgId', 'timezone']);
  const sharedContext: OrganisationContext = { ...firstRequest.context, actor };
  const { sessionId } = firstRequest.submission;
  const submissions = requests.map(({ context, submission }) => ({ ...submission, parentId: context.actor.userId }));
  return runInTransaction(sharedContext, (context) => storeSubmissions(context, sessionId, submissions));
}

function createSubmitQueue() {
  return createBatchQueue<SubmitRequest, Registration>({
    maxBatchSize: MAX_BATCH_SIZE,
    getQueueKey: ({ context, submission }) => `${context.actor.orgId}:${submission.sessionId}`,
    // A parent's second form may repeat their first, which it can only see once that is stored.
    getConflictKey: ({ context }) => context.actor.userId,
    processBatch: commitRequests,
  });
}

/** Every form for a session needs its lock, so the forms that arrive while it is held share the next transaction. */
export function submitRegistration(context: ActorContext, submission: Submission): Promise<Registration> {
  const enqueueRequest = queuesByPool.get(context.pool) ?? createSubmitQueue();
  queuesByPool.set(context.pool, enqueueRequest);
  return enqueueRequest({ context, submission });
}
