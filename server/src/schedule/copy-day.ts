import { addCalendarDays, countDaysBetween, getZonedDate, getZonedTime } from '@bunkbell/core/common/dates';
import type { Period } from '@bunkbell/core/schedule/clashes';
import type { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import type { Outing, RosterShift } from '@bunkbell/core/schedule/schemas';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { runInTransaction, type ActorContext } from '../platform/context';
import { toInstant } from '../platform/zoned-time';
import { selectSessions } from '../sessions/read-sessions';
import { assertSessionDates, getDayPeriod } from './periods';
import { listOutings, listShifts } from './read-schedule';

/** Moves `entries` by whole days on the wall clock, so that 09:00 stays 09:00 across a clock change. */
function shiftByDays<Entry extends Period>(entries: Entry[], dayCount: number, timeZone: string): Entry[] {
  const shiftInstant = memoize((instant: string) =>
    toInstant(addCalendarDays(getZonedDate(instant, timeZone), dayCount), getZonedTime(instant, timeZone), timeZone),
  );
  return (
    entries
      .map((entry) => ({ ...entry, startAt: shiftInstant(entry.startAt), endAt: shiftInstant(entry.endAt) }))
      // An entry that lies within the hour that a clock change skips has no duration on that day.
      .filter(({ startAt, endAt }) => startAt < endAt)
  );
}

async function insertMissingOutings(context: ActorContext, outings: Outing[]): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into outings (org_id, session_id, group_id, title, place, leader_id, start_at, end_at)
    select ${context.actor.orgId}, copy.* from json_to_recordset(${JSON.stringify(outings)}) as copy (
      "sessionId" uuid, "groupId" uuid, title text, place text, "leaderId" uuid, "startAt" timestamptz, "endAt" timestamptz
    )
    where not exists (
      select from outings
      where (session_id, start_at, group_id, title) = (copy."sessionId", copy."startAt", copy."groupId", copy.title)
    )`.execute(context.db);
  return Number(numAffectedRows);
}

async function insertMissingShifts(context: ActorContext, shifts: RosterShift[]): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into roster_shifts (org_id, session_id, user_id, role, start_at, end_at)
    select ${context.actor.orgId}, copy.* from json_to_recordset(${JSON.stringify(shifts)}) as copy (
      "sessionId" uuid, "userId" uuid, role text, "startAt" timestamptz, "endAt" timestamptz
    )
    where not exists (
      select from roster_shifts
      where (session_id, start_at, user_id, role) = (copy."sessionId", copy."startAt", copy."userId", copy.role)
    )`.execute(context.db);
  return Number(numAffectedRows);
}

export function copyScheduleDay(
  outerContext: ActorContext,
  { id, fromDate, toDates, includesOutings, includesShifts }: HandlerInput<typeof scheduleRoutes.copyScheduleDay>,
) {
  const { timezone } = outerContext.actor;
  const sourceDay = getDayPeriod(fromDate, timezone);

  function createCopies<Entry extends Period & { sessionId: string }>(entries: Entry[]): Entry[] {
    const originals = entries.filter((entry) => entry.sessionId === id && entry.startAt >= sourceDay.startAt);
    return [...new Set(toDates)].flatMap((date) => shiftByDays(originals, countDaysBetween(fromDate, date), timezone));
  }

  return runInTransaction(outerContext, async (context) => {
    // The lock makes a repeated request wait for the first, and then find its copies.
    const session = await selectSessions(context).where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
    assertSessionDates(session, toDates, 'toDates');
    const outings = includesOutings ? createCopies(await listOutings(context, sourceDay)) : [];
    const shifts = includesShifts ? createCopies(await listShifts(context, sourceDay)) : [];
    return {
      outingCount: await insertMissingOutings(context, outings),
      shiftCount: await insertMissingShifts(context, shifts),
    };
  });
}
