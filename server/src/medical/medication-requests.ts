import type { medicalRoutes } from '@bunkbell/core/medical/routes';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { auditRecordChanges } from './audit-changes';
import { lockChildren } from './locks';
import { loadProfile } from './read-profile';

interface RequestKey {
  childId: string;
  requestId: string;
  sessionId: string;
}

/** Resolves to false for a repeated decline. A second confirmation throws, because it would order the drug twice. */
async function insertReview(
  context: ActorContext,
  key: RequestKey,
  decision: { lineId: string | null; declineReason: string | null },
): Promise<boolean> {
  await lockChildren(context, [key.childId]);
  const { medications } = await loadProfile(context, key.childId);
  if (!medications?.some(({ id }) => id === key.requestId)) {
    throw new RuleError('request_changed', 'The family has just changed this medication. Check the child’s record.');
  }
  const storedReview = await context.db
    .selectFrom('medicationReviews')
    .select('declineReason')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  if (storedReview?.declineReason === null) {
    throw new RuleError(
      'request_confirmed',
      'A medic has already confirmed this medication. Check the child’s record.',
    );
  }
  if (storedReview && decision.declineReason) return false;
  const review = { ...decision, at: getNow(context) };
  await context.db
    .insertInto('medicationReviews')
    .values({ ...key, ...review })
    .onConflict((conflict) => conflict.columns(['childId', 'sessionId', 'requestId']).doUpdateSet(review))
    .execute();
  return true;
}

/** Does nothing for an order that names no request. */
export async function confirmMedication(
  context: ActorContext,
  key: Partial<RequestKey> & { childId: string; lineId: string },
) {
  const { childId, lineId, requestId, sessionId } = key;
  if (!requestId || !sessionId) return;
  await insertReview(context, { childId, requestId, sessionId }, { lineId, declineReason: null });
  await notifyGuardians(context, [{ childId }]);
}

export function declineMedication(
  outerContext: ActorContext,
  input: HandlerInput<typeof medicalRoutes.declineMedication>,
) {
  const { id: childId, requestId, sessionId, reason } = input;
  return runInTransaction(outerContext, async (context) => {
    if (!(await insertReview(context, { childId, requestId, sessionId }, { lineId: null, declineReason: reason })))
      return {};
    const content = {
      subject: 'The camp medic has left you a note',
      paragraphs: ['Please open your child’s medical details in Bunkbell to read it.'],
      action: { label: 'Read the note', screenPath: `/child/${childId}/medical` },
    };
    await notifyGuardians(context, [{ childId, content }]);
    await auditRecordChanges(context, [childId]);
    return {};
  });
}

export async function listMedicationReviews(context: ActorContext, { id }: { id: string }) {
  const items = await context.db
    .selectFrom('medicationReviews')
    .innerJoin('sessions', 'sessions.id', 'medicationReviews.sessionId')
    .select(['requestId', 'declineReason'])
    .select(
      sql<boolean>`exists (
        select from medication_orders
        where child_id = ${id} and line_id = medication_reviews.line_id and stop_reason is not null
      )`.as('isStopped'),
    )
    .where('childId', '=', id)
    .where('sessions.status', '<>', 'closed')
    .orderBy('at', 'desc')
    .execute();
  return { items, nextCursor: null };
}
