import { isSameChild } from '@bunkbell/core/registration/child';
import type { RegistrationTarget } from '@bunkbell/core/registration/inputs';
import type { Child, Registration } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { sql } from 'kysely';
import pg from 'pg';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { selectSessions } from '../sessions/read-sessions';
import { selectRegistrations } from './read-registrations';

type FamilyTarget = RegistrationTarget & { parentId: string };
export type KnownChild = Pick<Child, 'id' | 'firstName' | 'lastName' | 'dob'>;
type SaveRegistration = (context: ActorContext, session: Session, knownChild?: KnownChild) => Promise<Registration>;

/** The key-share lock admits other families' registrations, but holds back edits to the session. */
function lockSessionAndFamily(context: ActorContext, { sessionId, parentId }: FamilyTarget) {
  return selectSessions(context)
    .select(sql<KnownChild[]>`lock_family(${parentId})`.as('familyChildren'))
    .where('id', '=', sessionId)
    .where('orgId', '=', context.actor.orgId)
    .where('status', '<>', 'draft')
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

function findKnownChild(familyChildren: KnownChild[], { childId, child }: FamilyTarget): KnownChild | undefined {
  if (!childId) return familyChildren.find((candidate) => child && isSameChild(candidate, child));
  const knownChild = familyChildren.find((candidate) => candidate.id === childId);
  if (!knownChild) throw new ForbiddenError();
  return knownChild;
}

/** The result of an earlier copy of this request. */
async function findFirstResult(context: Context, { id, sessionId }: FamilyTarget, child: KnownChild) {
  const registrations = await selectRegistrations(context)
    .where('childId', '=', child.id)
    .where('sessionId', '=', sessionId)
    .execute();
  const liveRegistration = registrations.find((registration) => registration.status !== 'cancelled');
  if (!id) return liveRegistration;
  const firstResult = registrations.find((registration) => registration.id === id);
  // A different id is a different form, whose answers would be lost if it were treated as a repeat.
  if (liveRegistration && !firstResult) {
    throw new RuleError('already_registered', `${child.firstName} is already registered for that session.`);
  }
  return firstResult;
}

/**
 * Runs `saveRegistration` in a transaction, unless `target` repeats an earlier request.
 * The place is taken at commit. If it has gone by then, the transaction runs again and sees a full session.
 */
export async function registerOnce(
  outerContext: ActorContext,
  target: FamilyTarget,
  saveRegistration: SaveRegistration,
): Promise<Registration> {
  try {
    return await runInTransaction(outerContext, async (context) => {
      const { familyChildren, ...session } = await lockSessionAndFamily(context, target);
      const knownChild = findKnownChild(familyChildren, target);
      const firstResult = knownChild && (await findFirstResult(context, target, knownChild));
      return firstResult ?? saveRegistration(context, session, knownChild);
    });
  } catch (error) {
    const isPlaceTaken = error instanceof pg.DatabaseError && error.constraint === 'sessions_within_capacity';
    if (isPlaceTaken) return registerOnce(outerContext, target, saveRegistration);
    throw error;
  }
}
