import type { ActorContext } from '../platform/context';

export function getMessageSettings(context: ActorContext) {
  return context.db
    .selectFrom('users')
    .select('receivesMessageMail')
    .where('id', '=', context.actor.userId)
    .executeTakeFirstOrThrow();
}

export async function setMessageSettings(context: ActorContext, settings: { receivesMessageMail: boolean }) {
  await context.db.updateTable('users').set(settings).where('id', '=', context.actor.userId).execute();
  return settings;
}
