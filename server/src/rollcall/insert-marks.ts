import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import type { UploadRecords } from '@bunkbell/core/sync/facts';
import type { ActorContext } from '../platform/context';

export type MarkRefusalCode = 'unknown_roll_call' | 'unknown_child' | 'wrong_state';

export interface MarkRow extends RollMark {
  /** A `stored` row existed before the statement, for a child and roll call that it touched. */
  outcome: 'inserted' | 'stored' | MarkRefusalCode;
  /** Set on `inserted` rows only. */
  emergencyId: string | null;
  isWithdrawn: boolean;
}

// The plan may be cached while the tables are small. `materialized` and `offset 0` keep it efficient as they grow.
const INSERT_MARKS = /* sql */ `
  with incoming as materialized (
    select * from json_to_recordset($1)
      as record (id uuid, "rollCallId" uuid, "childId" uuid, state mark_state, at timestamptz, "deviceId" text)
  ),
  roll_call as materialized (
    select id, session_id, kind, emergency_id from roll_calls
    where id = any (array(select distinct "rollCallId" from incoming)) and org_id = $2
  ),
  checked as (
    select incoming.*, roll_call.session_id, roll_call.emergency_id,
      case
        when roll_call.kind is null then 'unknown_roll_call'
        when (roll_call.kind = 'emergency') <> (state in ('safe', 'unaccounted')) then 'wrong_state'
        when roll_call.session_id <> all (array(
          select session_id from registrations
          where child_id = "childId" and status in ('accepted', 'checkedIn', 'checkedOut')
        )) then 'unknown_child'
      end as refusal
    from incoming left join roll_call on roll_call.id = "rollCallId"
  ),
  inserted as (
    insert into roll_marks (id, session_id, roll_call_id, child_id, state, at, by_user_id, device_id)
    select id, session_id, "rollCallId", "childId", state, at, $3, "deviceId"
    from checked where refusal is null order by id
    on conflict do nothing
    returning id
  ),
  marks as (
    select id, session_id as "sessionId", "rollCallId", "childId", state, at, $3::uuid as "byUserId", "deviceId",
           coalesce(refusal, 'inserted') as outcome, emergency_id as "emergencyId"
    from checked where refusal is not null or id in (select id from inserted)
    union all
    select id, session_id, roll_call_id, child_id, state, at, by_user_id, device_id, 'stored', null
    from (select distinct "rollCallId", "childId" from checked where session_id is not null) as touched,
    lateral (select * from roll_marks where roll_call_id = "rollCallId" and child_id = "childId" offset 0) as stored
  )
  select *, state = 'safe' and exists (
    select from mark_withdrawals where child_id = "childId" and marks.id = any(mark_ids)
  ) as "isWithdrawn"
  from marks`;

/** Checks the marks, inserts the valid ones and reads their competitors, in one round trip. */
export async function insertMarks(
  { pool, actor }: ActorContext,
  records: UploadRecords['rollMarks'],
): Promise<MarkRow[]> {
  const { rows } = await pool.query<MarkRow>({
    name: 'insert_marks',
    text: INSERT_MARKS,
    values: [JSON.stringify(records), actor.orgId, actor.userId],
  });
  return rows;
}
