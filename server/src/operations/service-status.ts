import type { GatewayStatus, ServiceStatus } from '@bunkbell/core/operations/schemas';
import { getNow, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import type { MonitoredGateway } from '../platform/gateway-health';
import { deliverMailJob } from '../platform/mail/deliver-mail';
import type { MailContent } from '../platform/mail/render-mail';

const TEST_MAIL: MailContent = {
  subject: 'Test email',
  paragraphs: ['Email from Bunkbell is working. There is nothing you need to do.'],
};

function toGatewayStatus(lastCall: { hasSucceeded: boolean; at: string | null } | undefined): GatewayStatus {
  if (!lastCall) return { state: 'untried', lastCalledAt: null };
  return { state: lastCall.hasSucceeded ? 'working' : 'failing', lastCalledAt: lastCall.at };
}

async function getGatewayStatus(context: ActorContext, gateway: MonitoredGateway): Promise<GatewayStatus> {
  if (!context.gateways[gateway]) return { state: 'notConfigured', lastCalledAt: null };
  return toGatewayStatus(
    await context.db.selectFrom('gatewayCalls').selectAll().where('gateway', '=', gateway).executeTakeFirst(),
  );
}

async function getMailStatus({ db, actor }: ActorContext): Promise<ServiceStatus['mail']> {
  const mails = db.selectFrom('mails').where('orgId', '=', actor.orgId);
  const lastMail = await mails
    .select(['attemptedAt', 'error'])
    .where('attemptedAt', 'is not', null)
    .orderBy('attemptedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const { queuedCount } = await mails
    .select(db.fn.countAll<number>().as('queuedCount'))
    .where('status', '=', 'queued')
    .executeTakeFirstOrThrow();
  const lastCall = lastMail && { hasSucceeded: lastMail.error === null, at: lastMail.attemptedAt };
  return { ...toGatewayStatus(lastCall), queuedCount, lastError: lastMail?.error ?? null };
}

export async function getServiceStatus(context: ActorContext): Promise<ServiceStatus> {
  return {
    mail: await getMailStatus(context),
    payments: await getGatewayStatus(context, 'payments'),
    push: await getGatewayStatus(context, 'push'),
  };
}

/** Delivers within the request, bypassing the job queue, so that the admin sees the mail server's answer. */
export async function sendTestMail(context: ActorContext) {
  const { orgId, userId } = context.actor;
  const { id } = await context.db
    .insertInto('mails')
    .values({ orgId, userId, content: JSON.stringify(TEST_MAIL), createdAt: getNow(context) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await deliverMailJob.run(context, { mailId: id }, { isLast: true });
  const { error } = await context.db.selectFrom('mails').select('error').where('id', '=', id).executeTakeFirstOrThrow();
  if (error !== null) throw new RuleError('mail_failed', `The test email wasn’t sent: ${error}`);
  return {};
}
