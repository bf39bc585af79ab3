import { addCalendarDays } from '@bunkbell/core/common/dates';
import type { MedicalChange, MedicalRoster } from '@bunkbell/core/medical/roster';
import { ROSTER_STATUSES } from '@bunkbell/core/sync/roster';
import { getToday, type ActorContext } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import type { RosterSession } from '../sync/fact-store';
import type { DateRange } from './due-instants';
import { loadScheduledOrders } from './read-doses';
import { selectDoseRecords, selectUserName } from './read-facts';
import { selectProfiles } from './read-profile';

const OVERRUN_DAYS = 7;

/** Wider than the session, because a session can start early and a child can stay late. */
function getScheduleRange({ startDate, endDate }: DateRange, today: string): DateRange {
  return {
    startDate: today < startDate ? addCalendarDays(today, -1) : startDate,
    endDate: addCalendarDays(today > endDate ? today : endDate, OVERRUN_DAYS),
  };
}

export function selectSessionProfiles(context: ActorContext, sessionId: string) {
  return selectProfiles(context)
    .innerJoin('registrations', 'registrations.childId', 'children.id')
    .where('registrations.sessionId', '=', sessionId)
    .where('registrations.status', 'in', ROSTER_STATUSES);
}

export async function loadMedicalSection(context: ActorContext, session: RosterSession): Promise<MedicalRoster> {
  const { db, actor } = context;
  const profiles = await selectSessionProfiles(context, session.id).select('mustSeeMedic').execute();
  const childIds = matchAny(profiles.map(({ childId }) => childId));
  const range = getScheduleRange(session, getToday(context));
  const orders = await loadScheduledOrders(context, { ...range, sessionId: session.id, timezone: actor.timezone });
  const [changes, reviews, doseReviews, earlierDoseRecords] = await Promise.all([
    db
      .selectFrom('medicalChanges')
      .selectAll()
      .select(selectUserName('byUserId').as('byUserName'))
      .where('childId', '=', childIds)
      .orderBy('at')
      .$narrowType<Pick<MedicalChange, 'before' | 'after'>>()
      .execute(),
    db
      .selectFrom('medicationReviews')
      .selectAll()
      .where('childId', '=', childIds)
      .where('sessionId', '=', session.id)
      .execute(),
    db.selectFrom('doseReviews').select('recordId').where('childId', '=', childIds).execute(),
    selectDoseRecords(context)
      .where('orderId', '=', matchAny(orders.map(({ id }) => id)))
      .where('sessionId', '<>', session.id)
      .execute(),
  ]);
  const reviewedRecordIds = doseReviews.map(({ recordId }) => recordId);
  return { profiles, orders, changes, reviews, reviewedRecordIds, earlierDoseRecords };
}
