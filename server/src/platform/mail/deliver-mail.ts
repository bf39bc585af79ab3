import { MailRejectedError } from '../../gateways/mail-gateway';
import { getNow, type Context } from '../context';
import type { MailStatus } from '../database/tables';
import type { Job } from '../jobs/queue';
import { renderMail, type MailContent } from './render-mail';

function findQueuedMail(context: Context, mailId: string) {
  return context.db
    .selectFrom('mails')
    .innerJoin('users', 'users.id', 'mails.userId')
    .innerJoin('organisations', 'organisations.id', 'mails.orgId')
    .select([
      'mails.content',
      'users.email',
      'organisations.name',
      'organisations.contactEmail',
      'organisations.contactPhone',
    ])
    .where('mails.id', '=', mailId)
    .where('mails.status', '=', 'queued')
    .$narrowType<{ content: MailContent }>()
    .executeTakeFirst();
}

async function recordAttempt(
  context: Context,
  mailId: string,
  status: MailStatus,
  error: string | null,
): Promise<void> {
  await context.db
    .updateTable('mails')
    .set({ status, error, attemptedAt: getNow(context), ...(status !== 'queued' && { content: null }) })
    .where('id', '=', mailId)
    .execute();
}

export const deliverMailJob: Job<{ mailId: string }> = {
  name: 'deliverMail',
  async run(context, { mailId }, attempt) {
    const mail = await findQueuedMail(context, mailId);
    if (!mail) return;
    const { content, email, ...organisation } = mail;
    const { subject, text, html } = renderMail(context, organisation, content);
    try {
      await context.gateways.mail.send(email, subject, text, { html, replyTo: organisation.contactEmail ?? undefined });
    } catch (error) {
      const willRetry = !(error instanceof MailRejectedError) && !attempt.isLast;
      await recordAttempt(context, mailId, willRetry ? 'queued' : 'failed', (error as Error).message);
      if (willRetry) throw error;
      return;
    }
    await recordAttempt(context, mailId, 'sent', null);
  },
};
