import { runInTransaction, type RequestContext } from '../platform/context';
import { enqueueJobs, type Job } from '../platform/jobs/queue';
import { queueMails } from '../platform/mail/queue-mail';
import { issueInvites } from './invites';
import { issueLinks } from './links';
import { composeResetMail } from './mails';
import { limitResetRequests } from './rate-limits';
import { selectPeople } from './read-people';

/** Mails a reset link. A user with an unexpired invite gets a new invite instead. */
export const sendPasswordResetJob: Job<{ email: string }> = {
  name: 'sendPasswordReset',
  run: (outerContext, { email }) =>
    runInTransaction(outerContext, async (context) => {
      const person = await selectPeople(context).where('users.email', '=', email).forNoKeyUpdate().executeTakeFirst();
      if (person?.status === 'invited' && person.inviteProblem !== 'expired') {
        await issueInvites(context, person.orgId, [person.id]);
      } else if (person?.status === 'active') {
        const links = await issueLinks(context, 'reset', [person.id]);
        const mails = links.map(({ userId, screenPath }) => ({ userId, content: composeResetMail(screenPath) }));
        await queueMails(context, mails);
      }
    }),
};

/** Leaves the account look-up to a job, so that the reply takes the same time for every email. */
export async function requestPasswordReset(context: RequestContext, { email }: { email: string }) {
  await limitResetRequests(context, email);
  await enqueueJobs(context, sendPasswordResetJob, [{ email }]);
  return {};
}
