import { getFullName } from '@bunkbell/core/registration/child';
import {
  isMoveAllowed,
  STATUS_MOVES,
  type RegistrationStatus,
  type StatusMove,
} from '@bunkbell/core/registration/status';
import { addCharges, creditCharges } from '../billing/charges';
import { assertNoActiveEmergency } from '../emergency/guards';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext, type Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { RuleError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { composeStatusMail } from './status-mail';
import { assertWaitlistOrder } from './waitlist';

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
      'sessions.status as sessionStatus',
      'sessions.startDate',
      'sessions.endDate',
    ])
    .where('registrations.id', '=', matchAny(registrationIds))
    .orderBy('registrations.id')
    .forNoKeyUpdate('registrations')
    .execute();
}

type ChangedRegistration = Awaited<ReturnType<typeof lockRegistrations>>[number];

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
    for (const row of rows) assertMoveAllowed(move, row);
    if (rows.length === 0) return rows;
    if (move === 'cancel') await assertNotOnBoard(context, rows);

    const changedIds = rows.map((row) => row.id);
    await context.db.updateTable('registrations').set({ status }).where('id', 'in', changedIds).execute();
    if (move === 'cancel') await creditCharges(context, changedIds, context.actor.userId);
    if (move === 'accept') await admitFromWaitlist(context, rows);
    await recordStatusChanges(context, rows, status, note);
    await notifyGuardians(
      context,
      rows.map((row) => ({ childId: row.childId, content: composeStatusMail(move, row, note) })),
    );
    return rows;
  });
}

function assertMoveAllowed(move: StatusMove, row: ChangedRegistration): void {
  if (!isMoveAllowed(move, row.previousStatus)) {
    throw new RuleError('invalid_status_move', REFUSAL_REASONS[row.previousStatus](getFullName(row)));
  }
  if (move === 'accept' && row.sessionStatus === 'closed') {
    throw new RuleError('session_closed', `${row.sessionName} is closed.`);
  }
}

/** An accepted child is on the emergency board, as counted or as expected. A cancelled one could not be marked safe. */
function assertNotOnBoard(context: Context, rows: ChangedRegistration[]): Promise<void> {
  const sessionIds = rows.filter((row) => row.previousStatus === 'accepted').map((row) => row.sessionId);
  const message = 'The camp is taking a roll call of this session. Try again once it has finished.';
  return assertNoActiveEmergency(context, sessionIds, message);
}

async function admitFromWaitlist(context: Context, acceptedRows: ChangedRegistration[]): Promise<void> {
  const admittedIds = acceptedRows.filter((row) => row.previousStatus === 'waitlisted').map((row) => row.id);
  if (admittedIds.length === 0) return;
  await assertWaitlistOrder(context, admittedIds);
  await addCharges(context, admittedIds);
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
