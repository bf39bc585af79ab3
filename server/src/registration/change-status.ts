import { getFullName } from '@bunkbell/core/registration/child';
import {
  isMoveAllowed,
  STATUS_MOVES,
  type RegistrationStatus,
  type StatusMove,
} from '@bunkbell/core/registration/status';
import { sql } from 'kysely';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext, type Context } from '../platform/context';
import { RuleError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { composeStatusMail } from './status-mail';

const REFUSAL_REASONS: Record<RegistrationStatus, (name: string) => string> = {
  submitted: (name) => `${name}’s registration hasn’t been accepted yet.`,
  accepted: (name) => `${name} hasn’t been checked in.`,
  waitlisted: (name) => `${name} is still on the waitlist.`,
  cancelled: (name) => `${name}’s registration has been cancelled.`,
  checkedIn: (name) => `${name} has already been checked in.`,
  checkedOut: (name) => `${name} has already been checked out.`,
};

/** Locks in id order, so that overlapping batches cannot deadlock. */
function lockRegistrations(context: Context, registrationIds: string[]) {
  return context.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .select([
      'registrations.id',
      'registrations.sessionId',
      'registrations.status as previousStatus',
      'children.id as childId',
      'children.firstName',
      'children.lastName',
      'sessions.name as sessionName',
      'sessions.startDate',
      'sessions.endDate',
    ])
    .where('registrations.id', '=', sql<string>`any(${registrationIds})`)
    .orderBy('registrations.id')
    .forNoKeyUpdate('registrations')
    .execute();
}

export type ChangedRegistration = Awaited<ReturnType<typeof lockRegistrations>>[number];

/**
 * Applies `move` to all of `registrationIds` or to none, and returns those that changed. One that already has the
 * target status is skipped, so a repeat does nothing. `note` goes into the history and the guardians' mail.
 */
export function changeStatus(
  outerContext: ActorContext,
  registrationIds: string[],
  move: StatusMove,
  { note = '' }: { note?: string } = {},
): Promise<ChangedRegistration[]> {
  return runInTransaction(outerContext, async (context) => {
    const status = STATUS_MOVES[move].to;
    const lockedRows = await lockRegistrations(context, registrationIds);
    const rows = lockedRows.filter((row) => row.previousStatus !== status);
    const refusedRow = rows.find((row) => !isMoveAllowed(move, row.previousStatus));
    if (refusedRow) {
      throw new RuleError('invalid_status_move', REFUSAL_REASONS[refusedRow.previousStatus](getFullName(refusedRow)));
    }
    if (rows.length === 0) return rows;

    const changedIds = rows.map((row) => row.id);
    await context.db.updateTable('registrations').set({ status }).where('id', 'in', changedIds).execute();
    await recordStatusChanges(context, rows, status, note);
    await notifyGuardians(
      context,
      rows.map((row) => ({ childId: row.childId, content: composeStatusMail(move, row, note) })),
    );
    return rows;
  });
}

async function recordStatusChanges(
  context: ActorContext,
  rows: ChangedRegistration[],
  status: RegistrationStatus,
  note: string,
): Promise<void> {
  const change = { status, note, userId: context.actor.userId, at: getNow(context) };
  await context.db
    .insertInto('statusChanges')
    .values(rows.map(({ id, childId }) => ({ ...change, registrationId: id, childId })))
    .execute();
  await recordAudit(
    context,
    ...rows.map(({ id, previousStatus }) => ({
      action: `registration.${status}` as const,
      subjectId: id,
      details: { previousStatus },
    })),
  );
}
