import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ActorContext } from '../platform/context';

/**
 * SQL expression: another child of the family holds a full-fee place in a session that is not closed.
 * Requiring the full fee stops two siblings from each earning the discount through the other.
 */
export function buildHasSiblingSql(
  family: { childId: Expression<unknown> } | { guardianId: string },
): RawBuilder<boolean> {
  const siblingIds =
    'guardianId' in family
      ? sql`select child_id from guardians where user_id = ${family.guardianId}`
      : sql`select child_id from guardians where child_id <> ${family.childId}
          and user_id = any(array(select user_id from guardians where child_id = ${family.childId}))`;
  return sql`exists (
    select from registrations as sibling
    where sibling.child_id = any(array(${siblingIds}))
      and holds_place(sibling.status)
      and (select status <> 'closed' from sessions where id = sibling.session_id)
      and (select bool_and(purpose is distinct from 'siblingDiscount') from line_items where registration_id = sibling.id)
  )`;
}

export function getSiblingEligibility(context: ActorContext, { childId }: { childId?: string }) {
  const family = childId ? { childId: sql.val(childId) } : { guardianId: context.actor.userId };
  return context.db.selectNoFrom(buildHasSiblingSql(family).as('hasSibling')).executeTakeFirstOrThrow();
}
