import type { billingRoutes } from '@bunkbell/core/billing/routes';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext } from '../platform/context';
import { getSession } from '../sessions/read-sessions';

export function setSessionFees(
  outerContext: ActorContext,
  { id, extras, ...fees }: HandlerInput<typeof billingRoutes.setSessionFees>,
): Promise<Session> {
  return runInTransaction(outerContext, async (context) => {
    const extrasWithIds = extras?.map((extra) => ({ ...extra, id: extra.id ?? randomUUID() }));
    await context.db
      .updateTable('sessions')
      .set({ ...fees, extras: extrasWithIds && JSON.stringify(extrasWithIds) })
      .where('id', '=', id)
      .execute();
    await recordAudit(context, {
      action: 'session.feesChanged',
      subjectId: id,
      details: { feeMinor: fees.feeMinor, depositMinor: fees.depositMinor },
    });
    return getSession(context, { id });
  });
}
