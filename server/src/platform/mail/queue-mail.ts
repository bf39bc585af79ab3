import { sql } from 'kysely';
import { getNow, type Context } from '../context';
import { buildEnqueueSql, type JobPriority } from '../jobs/queue';
import { deliverMailJob } from './deliver-mail';
import type { MailContent } from './render-mail';

export interface OutgoingMail {
  userId: string;
  content: MailContent;
  /** Set when `content` names a child, so that deleting the child deletes the mail. */
  childId?: string;
  /** Lets the sender look up delivery results in `mails`, such as `message:{id}`. */
  reference?: string;
}

/** Queues one mail per entry in the caller's transaction. Entries for removed users are skipped. */
export async function queueMails(context: Context, mails: OutgoingMail[], priority?: JobPriority): Promise<void> {
  if (mails.length === 0) return;
  await sql`
    with queued_mails as (
      insert into mails (org_id, user_id, child_id, reference, content, created_at)
      select users.org_id, users.id, mail."childId", mail.reference, mail.content, ${getNow(context)}
      from json_to_recordset(${JSON.stringify(mails)}) as mail ("userId" uuid, "childId" uuid, reference text, content jsonb)
      join users on users.id = mail."userId"
      where users.id = any(${mails.map((mail) => mail.userId)}) and users.removed_at is null
      returning json_build_object('mailId', id)
    )
    ${buildEnqueueSql(deliverMailJob, sql`queued_mails`, priority)}`.execute(context.db);
}

/** Deletes the unsent mails that match every field of `filter`. */
export async function cancelQueuedMails(
  context: Context,
  filter: Partial<Omit<OutgoingMail, 'content'>>,
): Promise<void> {
  await context.db
    .deleteFrom('mails')
    .where((builder) => builder.and({ ...filter, status: 'queued' }))
    .execute();
}
