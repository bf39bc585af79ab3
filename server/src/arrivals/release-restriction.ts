import type { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { RuleError } from '../platform/errors';
import { listCollectors } from './read-stays';

export async function getReleaseRestriction(context: Context, childId: string): Promise<string | null> {
  const restriction = await context.db
    .selectFrom('releaseRestrictions')
    .select('note')
    .where('childId', '=', childId)
    .executeTakeFirst();
  return restriction?.note ?? null;
}

export function setReleaseRestriction(
  outerContext: ActorContext,
  { id: childId, note }: HandlerInput<typeof arrivalsRoutes.setReleaseRestriction>,
) {
  return runInTransaction(outerContext, async (context) => {
    if ((await listCollectors(context, childId)).some(({ id }) => id === context.actor.userId)) {
      throw new RuleError('own_child', 'Ask another coordinator to change this for your own child.');
    }
    if (note === '') {
      await context.db.deleteFrom('releaseRestrictions').where('childId', '=', childId).execute();
    } else {
      await context.db
        .insertInto('releaseRestrictions')
        .values({ childId, note })
        .onConflict((conflict) => conflict.column('childId').doUpdateSet({ note }))
        .execute();
    }
    // No subjectId: an admin who reads the log can be one of this child's guardians.
    await recordAudit(context, { action: 'child.releaseRestrictionChanged' });
    return { note };
  });
}
