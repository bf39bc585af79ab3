import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { AccountStatus, Person, PersonDetail } from '@bunkbell/core/accounts/schemas';
import type { Page } from '@bunkbell/core/common/paging';
import { subDays, subHours } from 'date-fns';
import { sql, type SqlBool } from 'kysely';
import { SIGN_IN_LIFETIME_DAYS } from '../platform/access/authenticate';
import type { HandlerInput } from '../platform/area';
import type { ActorContext, Context } from '../platform/context';
import { fetchPage, matchAny, matchesSearch } from '../platform/database/queries';
import { INVITE_LIFETIME_DAYS } from './links';

export function selectPeople(context: Context) {
  const inviteProblem = sql<Person['inviteProblem']>`case
    when users.account_status <> 'invited' then null
    when users.invited_at <= ${subHours(context.clock.now(), INVITE_LIFETIME_DAYS * 24)} then 'expired'
    when (select status from mails where reference = 'invite:' || users.id order by created_at desc limit 1) = 'failed'
      then 'undelivered'
    end`;
  const children = sql<Person['children']>`(
    select coalesce(json_agg(json_build_object('id', children.id, 'name', first_name || ' ' || last_name) order by dob), '[]')
    from guardians join children on children.id = guardians.child_id
    where guardians.user_id = users.id)`;
  return context.db
    .selectFrom('users')
    .select(['users.id', 'users.orgId', 'users.email', 'users.name', 'users.phone', 'users.roles', 'users.invitedAt'])
    .select(['users.accountStatus as status', inviteProblem.as('inviteProblem'), children.as('children')])
    .$narrowType<Pick<Person, 'roles' | 'status'>>();
}

export async function listUsers(
  context: ActorContext,
  { search, role, status, ...page }: HandlerInput<typeof accountsRoutes.listUsers>,
): Promise<Page<Person>> {
  const { orgId } = context.actor;
  let query = context.db
    .selectFrom('users')
    .select('id')
    .where('users.orgId', '=', orgId)
    .where('users.accountStatus', status ? '=' : '<>', status ?? 'removed');
  if (role) query = query.where(sql<SqlBool>`users.roles && ${role === 'staff' ? STAFF_ROLES : [role]}`);
  if (search) {
    query = query.where(sql<SqlBool>`(
      ${matchesSearch(search, ['users.searchName', 'users.email'])}
      or users.id in (
        select user_id from guardians join children on children.id = guardians.child_id
        where children.org_id = ${orgId} and ${matchesSearch(search, ['children.searchName'])}
      ))`);
  }
  // The ids are paged first, because an offset would run the subqueries of `selectPeople` for every skipped row.
  const { items, nextCursor } = await fetchPage(query.orderBy('searchName').orderBy('id'), page);
  const people = await selectPeople(context)
    .where('users.id', '=', matchAny(items.map(({ id }) => id)))
    .orderBy('searchName')
    .orderBy('id')
    .execute();
  return { items: people, nextCursor };
}

export async function countUsers(context: ActorContext): Promise<Record<AccountStatus, number>> {
  const rows = await context.db
    .selectFrom('users')
    .select((builder) => ['accountStatus', builder.fn.countAll<number>().as('userCount')])
    .where('orgId', '=', context.actor.orgId)
    .groupBy('accountStatus')
    .execute();
  const counts = Object.fromEntries(rows.map(({ accountStatus, userCount }) => [accountStatus, userCount]));
  return { active: 0, invited: 0, notInvited: 0, removed: 0, ...counts };
}

export async function getUser(context: Context, { id }: { id: string }): Promise<PersonDetail> {
  const person = await selectPeople(context).where('users.id', '=', id).executeTakeFirstOrThrow();
  const activity = await context.db
    .selectFrom('signIns')
    .select(({ fn }) => [fn.countAll<number>().as('deviceCount'), fn.max('lastUsedAt').as('lastActiveAt')])
    .where('userId', '=', id)
    .where('lastUsedAt', '>', subDays(context.clock.now(), SIGN_IN_LIFETIME_DAYS).toISOString())
    .executeTakeFirstOrThrow();
  return { ...person, ...activity };
}
