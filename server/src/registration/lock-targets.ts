import { isSameChild } from '@bunkbell/core/registration/child';
import type { RegistrationTarget } from '@bunkbell/core/registration/inputs';
import type { Child, Registration } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { sql } from 'kysely';
import type { OrganisationContext } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { ForbiddenError, RuleError } from '../platform/errors';
import { selectSessions } from '../sessions/read-sessions';
import { selectRegistrations } from './read-registrations';

type FamilyTarget = RegistrationTarget & { parentId: string };
export type KnownChild = Pick<Child, 'id' | 'firstName' | 'lastName' | 'dob'>;

export interface LockedTargets {
  session: Session;
  children: (KnownChild & { guardianId: string })[];
  /** Those of `children` in `session`. */
  registrations: Registration[];
}

/** The advisory lock stops one new child from being created twice, by concurrent forms for two sessions. */
async function lockFamilies({ db }: OrganisationContext, parentIds: string[]): Promise<LockedTargets['children']> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(parent_id, 0))
    from unnest(${parentIds.toSorted()}::text[]) as parent_id`.execute(db);
  return db
    .selectFrom('guardians')
    .innerJoin('children', 'children.id', 'guardians.childId')
    .select(['children.id', 'firstName', 'lastName', 'dob', 'guardians.userId as guardianId'])
    .where('guardians.userId', '=', matchAny(parentIds))
    .orderBy('children.id')
    .forNoKeyUpdate('children')
    .execute();
}

/** Locks the families of `parentIds` and the session, whose places then cannot change until the commit. */
export async function lockTargets(
  context: OrganisationContext,
  sessionId: string,
  parentIds: string[],
): Promise<LockedTargets> {
  const children = await lockFamilies(context, parentIds);
  const session = await selectSessions(context)
    .where('id', '=', sessionId)
    .where('orgId', '=', context.actor.orgId)
    .where('status', '<>', 'draft')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  const registrations = await selectRegistrations(context)
    .where('childId', '=', matchAny(children.map((child) => child.id)))
    .where('sessionId', '=', sessionId)
    .execute();
  return { session, children, registrations };
}

export function findKnownChild({ children }: LockedTargets, target: FamilyTarget): KnownChild | undefined {
  const { parentId, childId, child } = target;
  const familyChildren = children.filter(({ guardianId }) => guardianId === parentId);
  if (!childId) return familyChildren.find((candidate) => child && isSameChild(candidate, child));
  const knownChild = familyChildren.find((candidate) => candidate.id === childId);
  if (!knownChild) throw new ForbiddenError();
  return knownChild;
}

/** The result of an earlier copy of the request whose id is `requestId`. */
export function findFirstResult(
  targets: LockedTargets,
  child: KnownChild,
  requestId?: string,
): Registration | undefined {
  const registrations = targets.registrations.filter(({ childId }) => childId === child.id);
  const liveRegistration = registrations.find(({ status }) => status !== 'cancelled');
  if (!requestId) return liveRegistration;
  const firstResult = registrations.find(({ id }) => id === requestId);
  // A different id is a different form, whose answers would be lost if it were treated as a repeat.
  if (liveRegistration && !firstResult) {
    throw new RuleError('already_registered', `${child.firstName} is already registered for that session.`);
  }
  return firstResult;
}
