import type { Role } from '@bunkbell/core/accounts/roles';
import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { Organisation, Profile, User } from '@bunkbell/core/accounts/schemas';
import { foldSearchText } from '@bunkbell/core/common/search';
import type { HandlerInput } from '../platform/area';
import type { ActorContext, Context } from '../platform/context';

export function getOrganisation(context: Context, orgId: string): Promise<Organisation> {
  return context.db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow();
}

export function getOwnUser(context: Context, userId: string): Promise<User> {
  return context.db
    .selectFrom('users')
    .select(['id', 'orgId', 'email', 'name', 'phone', 'roles'])
    .where('id', '=', userId)
    .$narrowType<{ roles: Role[] }>()
    .executeTakeFirstOrThrow();
}

export async function getProfile(context: ActorContext): Promise<Profile> {
  return {
    user: await getOwnUser(context, context.actor.userId),
    organisation: await getOrganisation(context, context.actor.orgId),
    capabilities: { payments: Boolean(context.gateways.payments), push: Boolean(context.gateways.push) },
  };
}

export async function saveUserDetails(
  context: Context,
  userId: string,
  details: { name: string; email?: string; phone?: string | null },
): Promise<void> {
  await context.db
    .updateTable('users')
    .set({ ...details, searchName: foldSearchText(details.name) })
    .where('id', '=', userId)
    .execute();
}

export async function updateProfile(
  context: ActorContext,
  { name = context.actor.name, phone }: HandlerInput<typeof accountsRoutes.updateProfile>,
): Promise<Profile> {
  await saveUserDetails(context, context.actor.userId, { name, phone });
  return getProfile(context);
}
