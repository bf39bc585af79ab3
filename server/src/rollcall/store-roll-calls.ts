import type { RollCall } from '@bunkbell/core/rollcall/schemas';
import type { UploadRecords } from '@bunkbell/core/sync/facts';
import { sql } from 'kysely';
import type { ActorContext } from '../platform/context';
import type { Upload } from '../sync/fact-store';

/** Several phones may send the same roll call. The earliest start and the earliest finish are kept. */
export async function storeRollCalls(
  { db, actor }: ActorContext,
  records: UploadRecords['rollCalls'],
  upload: Upload,
): Promise<RollCall[]> {
  await sql`
    insert into roll_calls as stored
      (id, org_id, session_id, group_id, kind, due_at, started_at, started_by, closed_at, closed_by, unmarked_child_ids)
    select incoming.id, sessions.org_id, sessions.id, groups.id, 'routine', "dueAt", "startedAt", ${actor.userId},
           "closedAt", case when "closedAt" is not null then ${actor.userId}::uuid end, "unmarkedChildIds"
    from json_to_recordset(${JSON.stringify(records)}) as incoming (
      id uuid, "sessionId" uuid, "groupId" uuid, kind text,
      "dueAt" timestamptz, "startedAt" timestamptz, "closedAt" timestamptz, "unmarkedChildIds" uuid[]
    )
    left join groups on groups.id = "groupId"
    join sessions on sessions.id = case when "groupId" is null then "sessionId" else groups.session_id end
    where sessions.org_id = ${actor.orgId} and incoming.kind = 'routine'
    order by incoming.id
    on conflict (id) do update set
      started_at = least(stored.started_at, excluded.started_at),
      started_by = case when excluded.started_at < stored.started_at then excluded.started_by else stored.started_by end,
      closed_at = least(stored.closed_at, excluded.closed_at),
      closed_by = case when excluded.closed_at < coalesce(stored.closed_at, 'infinity')
                  then excluded.closed_by else stored.closed_by end,
      unmarked_child_ids = case when excluded.closed_at < coalesce(stored.closed_at, 'infinity')
                           then excluded.unmarked_child_ids else stored.unmarked_child_ids end
    where (stored.session_id, stored.group_id, stored.kind)
      is not distinct from (excluded.session_id, excluded.group_id, excluded.kind)`.execute(db);

  const recordIds = records.map(({ id }) => id);
  const rollCalls = await db
    .selectFrom('rollCalls')
    .selectAll()
    .where('id', 'in', recordIds)
    .where('orgId', '=', actor.orgId)
    .execute();

  const storedIds = new Set(rollCalls.map(({ id }) => id));
  for (const { id, kind } of records.filter((record) => !storedIds.has(record.id))) {
    if (kind === 'routine') upload.refuseRecord(id, 'unknown_group', 'This roll call’s group or session wasn’t found.');
    else upload.refuseRecord(id, 'not_routine', 'An emergency roll call is made by starting an emergency.');
  }
  return rollCalls;
}
