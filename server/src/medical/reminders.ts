import { addCalendarDays, getZonedDate } from '@bunkbell/core/common/dates';
import { getReminderKind } from '@bunkbell/core/medical/doses';
import { sql } from 'kysely';
import { getNow, runInTransaction, type Context } from '../platform/context';
import { notifyMedics } from './notify-medics';
import { loadScheduledDoses } from './read-doses';

const REMINDER_TEXTS = {
  late: { outcome: 'will soon be missed', body: 'Nothing has been recorded half an hour after the due time.' },
  missed: { outcome: 'missed', body: 'Nothing was recorded within an hour of the due time.' },
};

function listMedicatedSessions({ db }: Context) {
  return db
    .selectFrom('registrations')
    .innerJoin('organisations', 'organisations.id', 'registrations.orgId')
    .select(['sessionId', 'orgId', 'timezone', sql<string[]>`array_agg(child_id)`.as('childIds')])
    .where('status', '=', 'checkedIn')
    .where('childId', 'in', db.selectFrom('medicationOrders').select('childId'))
    .groupBy(['sessionId', 'orgId', 'timezone'])
    .execute();
}

function sendNewReminders(
  outerContext: Context,
  orgId: string,
  reminders: { childId: string; doseKey: string; kind: string }[],
) {
  return runInTransaction(outerContext, async (context) => {
    const newReminders = await context.db
      .insertInto('doseReminders')
      .values(reminders)
      .onConflict((conflict) => conflict.doNothing())
      .returning('kind')
      .execute();
    for (const [kind, { outcome, body }] of Object.entries(REMINDER_TEXTS)) {
      const doseCount = newReminders.filter((reminder) => reminder.kind === kind).length;
      const title = `${doseCount === 1 ? '1 dose' : `${doseCount} doses`} ${outcome}`;
      if (doseCount > 0) await notifyMedics(context, orgId, { title, body, screenPath: '/medical?tab=round' });
    }
  });
}

/** Tells medics once about each late dose of a checked-in child, and once more when it is missed. */
export async function sendDoseReminders(context: Context): Promise<void> {
  const now = getNow(context);
  for (const session of await listMedicatedSessions(context)) {
    const today = getZonedDate(now, session.timezone);
    const doses = await loadScheduledDoses(context, {
      ...session,
      startDate: addCalendarDays(today, -1),
      endDate: today,
    });
    const reminders = doses.flatMap((dose) => {
      const kind = getReminderKind(dose, now);
      return kind ? [{ childId: dose.order.childId, doseKey: dose.key, kind }] : [];
    });
    if (reminders.length > 0) await sendNewReminders(context, session.orgId, reminders);
  }
}
