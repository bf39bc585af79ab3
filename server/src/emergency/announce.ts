import { STAFF_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import { getZonedTime } from '@bunkbell/core/common/dates';
import type { Emergency } from '@bunkbell/core/emergency/emergency';
import type { NotificationChannelId } from '@bunkbell/core/emergency/notification-channels';
import { upperFirst } from 'es-toolkit';
import { sql } from 'kysely';
import type { ActorContext } from '../platform/context';
import { queueMails } from '../platform/mail/queue-mail';
import { sendPush } from '../platform/push';
import { publishEvent } from '../platform/realtime/publish';
import { listUserIdsWithRoles } from '../platform/recipients';
import { getEmergencyName } from './describe-emergency';

export interface EmergencyChange {
  previous: Emergency;
  emergency: Emergency;
  /** Whether the session has an active emergency once all changes are applied. */
  isAnyActive: boolean;
}

interface Alert {
  roles: readonly Role[];
  title: string;
  body: string;
  isUrgent: boolean;
}

/** Queues mail, and pushes straight after the commit: a queued push could wait behind other jobs. */
async function sendAlert(context: ActorContext, emergency: Emergency, { roles, title, body, isUrgent }: Alert) {
  const userIds = await listUserIdsWithRoles(context, context.actor.orgId, roles);
  const { name: sessionName, isAnyLockdownActive } = await context.db
    .selectFrom('sessions')
    .select([
      'name',
      sql<boolean>`exists (
        select from emergencies where org_id = sessions.org_id and status = 'active' and type = 'lockdown'
      )`.as('isAnyLockdownActive'),
    ])
    .where('id', '=', emergency.sessionId)
    .executeTakeFirstOrThrow();

  const audibleChannelId = isUrgent ? 'alarm' : 'general';
  const isSilent = emergency.type === 'lockdown' || isAnyLockdownActive;
  const channelId: NotificationChannelId = isSilent ? 'silent' : audibleChannelId;
  const screenPath = `/emergency/board/${emergency.id}`;
  const subject = `${title}: ${sessionName}`;
  context.runAfterCommit(() => {
    sendPush(context, {
      userIds,
      title: subject,
      body,
      data: { screenPath, channelId, emergencyId: emergency.id },
    }).catch((error: unknown) => context.log.warn({ err: error, emergencyId: emergency.id }, 'emergency push failed'));
  });
  const content = { subject, paragraphs: [body], action: { label: 'Open the board', screenPath } };
  await queueMails(
    context,
    userIds.map((userId) => ({ userId, content })),
    'urgent',
  );
}

function describeInstruction({ type, musterPoint }: Emergency): string {
  if (type === 'lockdown') return 'Keep everyone in and quiet.';
  return musterPoint ? `Get everyone out. Muster at ${musterPoint}.` : 'Get everyone out.';
}

function composeAlert(context: ActorContext, { previous, emergency, isAnyActive }: EmergencyChange): Alert | undefined {
  const name = getEmergencyName(emergency);
  const startTime = getZonedTime(emergency.startedAt, context.actor.timezone);
  if (emergency.status === 'active') {
    const body = `${describeInstruction(emergency)} Started at ${startTime} by ${context.actor.name}.`;
    return { roles: STAFF_ROLES, title: upperFirst(name), body, isUrgent: true };
  }
  if (emergency.status === 'pending') {
    const title = emergency.isAlarm ? 'Alarm raised' : 'Another roll call';
    const body = `${context.actor.name} began their own ${name} roll call at ${startTime}. It needs your decision.`;
    return { roles: ['coordinator'], title, body, isUrgent: emergency.endedAt === null };
  }
  if (previous.status === 'active' && emergency.endReason === 'allClear' && !isAnyActive) {
    const body = `${context.actor.name} has ended the ${name} that started at ${startTime}.`;
    return { roles: STAFF_ROLES, title: 'All clear', body, isUrgent: false };
  }
  return undefined;
}

export async function announceChange(context: ActorContext, change: EmergencyChange): Promise<void> {
  const { previous, emergency } = change;
  const staff = { orgId: context.actor.orgId, roles: STAFF_ROLES };
  const emergencyId = emergency.id;
  if (emergency.status === 'active') {
    publishEvent(context, staff, { type: 'emergency.started', emergencyId, rollCallId: emergencyId, emergency });
  }
  if (previous.status === 'active') publishEvent(context, staff, { type: 'emergency.ended', emergencyId, emergency });
  if (emergency.endedAt) publishEvent(context, staff, { type: 'data.changed' });
  const alert = composeAlert(context, change);
  if (alert) await sendAlert(context, emergency, alert);
}

export function announceLateWithdrawal(context: ActorContext, emergency: Emergency): Promise<void> {
  return sendAlert(context, emergency, {
    roles: ['coordinator'],
    title: 'A child may not be safe',
    body: `${context.actor.name} took back a safe mark, and the ${getEmergencyName(emergency)} has already ended.`,
    isUrgent: true,
  });
}
