import type { Role } from '@bunkbell/core/accounts/roles';
import type { Organisation, Profile } from '@bunkbell/core/accounts/schemas';
import type { ActorContext, Context } from '../platform/context';

export function getOrganisation(context: Context, orgId: string): Promise<Organisation> {
  return context.db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow();
}

export async function getProfile(context: ActorContext): Promise<Profile> {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'orgId', 'email', 'name', 'phone', 'roles'])
    .where('id', '=', context.actor.userId)
    .$narrowType<{ roles: Role[] }>()
    .executeTakeFirstOrThrow();
  return {
    user,
    organisation: await getOrganisation(context, user.orgId),
    capabilities: { payments: Boolean(context.gateways.payments), push: Boolean(context.gateways.push) },
  };
}
