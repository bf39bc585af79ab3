import type { EmergencyAction } from '@bunkbell/core/emergency/actions';
import { applyEmergencyFacts } from '@bunkbell/core/emergency/apply-facts';
import { deriveBoard, listRollCallIds, type BoardFacts } from '@bunkbell/core/emergency/board';
import { isDeclared, type Emergency } from '@bunkbell/core/emergency/emergency';
import { isEqual, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { recordAudit } from '../platform/audit';
import type { ActorContext, Context } from '../platform/context';
import { announceChange, type EmergencyChange } from './announce';
import { loadBoardFacts } from './read-board';
import { EMERGENCY_COLUMNS, selectEmergencies } from './read-emergencies';

/** Gives an `unaccounted` mark to every child who was checked in at any time during `emergency`. */
async function addUnaccountedMarks(context: Context, { id, sessionId, startedAt, endedAt }: Emergency): Promise<void> {
  // A stay runs from a check-in to the next status change. The latest one is read from the registration itself.
  await sql`
    with stays as (
      select registrations.child_id, registrations.status as current_status, changes.status, changes.at as start_at,
        lead(changes.at) over (partition by registrations.id order by changes.id) as end_at
      from registrations
      left join status_changes as changes
        on changes.child_id = registrations.child_id and changes.registration_id = registrations.id
      where registrations.session_id = ${sessionId} and registrations.child_id is not null
    )
    select add_unaccounted_marks(emergencies, array(
      select distinct child_id from stays
      where 'checkedIn' = case when end_at is null then current_status else status end
        and (start_at > ${endedAt}) is not true and (end_at <= ${startedAt}) is not true
    ))
    from emergencies where id = ${id}`.execute(context.db);
}

const AUDIT_VERBS: Partial<Record<Emergency['status'], string>> = { active: 'started', pending: 'raised' };

async function applyStatusChange(context: ActorContext, change: EmergencyChange): Promise<void> {
  const { id, status, type, isDrill, joinedToId, endReason, overrideReason } = change.emergency;
  if (joinedToId)
    await context.db.updateTable('rollCalls').set({ emergencyId: joinedToId }).where('id', '=', id).execute();
  if (isDeclared(change.emergency)) await addUnaccountedMarks(context, change.emergency);
  await recordAudit(context, {
    action: `emergency.${AUDIT_VERBS[status] ?? status}`,
    subjectId: id,
    details: { type, isDrill, endReason, isOverridden: overrideReason !== null },
  });
  await announceChange(context, change);
}

/**
 * Decides the session's undecided starts, applies `actions`, and alerts whoever must know. The caller holds
 * `lockSessionEmergencies`. An end is checked against the stored board together with `unstoredFacts`. Returns the
 * emergencies that changed, and why any action was refused.
 */
export async function decideEmergencies(
  context: ActorContext,
  sessionId: string,
  actions: EmergencyAction[],
  unstoredFacts: Pick<BoardFacts, 'marks' | 'withdrawals'> = { marks: [], withdrawals: [] },
) {
  const stored = await selectEmergencies(context).where('sessionId', '=', sessionId).execute();
  const openRollCallIds = stored
    .filter(({ status }) => status === 'active' || status === 'pending' || status === 'undecided')
    .flatMap(({ id }) => listRollCallIds(id, stored));
  const storedFacts =
    actions.some(({ kind }) => kind === 'end') && (await loadBoardFacts(context, sessionId, openRollCallIds));
  const facts = storedFacts && {
    ...storedFacts,
    marks: [...storedFacts.marks, ...unstoredFacts.marks],
    withdrawals: [...storedFacts.withdrawals, ...unstoredFacts.withdrawals],
  };
  const { emergencies, refusalCodesByActionId } = applyEmergencyFacts(
    stored,
    actions,
    ({ id }, all) => facts && deriveBoard(id, { ...facts, emergencies: all }).counts.unaccounted === 0,
  );

  const isAnyActive = emergencies.some(({ status }) => status === 'active');
  const changedEmergencies: Emergency[] = [];
  // The active emergency is saved last, because its predecessor must have left the unique index.
  for (const draft of sortBy(emergencies, [({ status }) => status === 'active'])) {
    const previous = stored.find(({ id }) => id === draft.id);
    if (!previous || isEqual(draft, previous)) continue;
    const emergency = await context.db
      .updateTable('emergencies')
      .set(draft)
      .where('id', '=', draft.id)
      .returning(EMERGENCY_COLUMNS)
      .executeTakeFirstOrThrow();
    if (emergency.status !== previous.status) await applyStatusChange(context, { previous, emergency, isAnyActive });
    changedEmergencies.push(emergency);
  }
  return { changedEmergencies, refusalCodesByActionId };
}
