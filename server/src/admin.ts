import { organisationFieldsSchema, personNameSchema } from '@bunkbell/core/accounts/inputs';
import { emailSchema } from '@bunkbell/core/common/fields';
import { Command, InvalidArgumentError } from 'commander';
import type * as z from 'zod';
import { sendOperatorInvite } from './accounts/invites';
import { createOrganisation } from './accounts/organisation';
import { createSmtpMailGateway } from './gateways/smtp-mail-gateway';
import { runInTransaction, type Context } from './platform/context';
import { HttpError } from './platform/errors';
import { createLogger } from './platform/logger';
import { deliverMailJob } from './platform/mail/deliver-mail';
import { openContext, systemClock } from './platform/open-context';
import { readServerSettings } from './settings';
import { exitOnStartupError } from './startup';

interface CreateOrganisationOptions {
  name: string;
  currency: string;
  timezone: string;
  adminName: string;
  adminEmail: string;
}

function createOptionParser(schema: z.ZodType<string>) {
  return (value: string): string => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

/** Sends the mail just queued for `email`, since no server may be running. Returns the SMTP error, if any. */
async function deliverLatestMail(context: Context, email: string): Promise<string | null> {
  const mailQuery = context.db
    .selectFrom('mails')
    .innerJoin('users', 'users.id', 'mails.userId')
    .select(['mails.id', 'mails.error'])
    .where('users.email', '=', email)
    .orderBy('mails.createdAt', 'desc');
  const { id: mailId } = await mailQuery.executeTakeFirstOrThrow();
  await deliverMailJob.run(context, { mailId }, { isLast: true });
  return (await mailQuery.executeTakeFirstOrThrow()).error;
}

/** Runs `createInviteUrl`, then mails and prints the link. */
async function runInviteCommand(email: string, createInviteUrl: (context: Context) => Promise<string>): Promise<void> {
  const settings = readServerSettings(process.env);
  const mail = createSmtpMailGateway(settings.SMTP_URL, settings.MAIL_FROM);
  const { context: outerContext, closeContext } = await openContext({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    gateways: { mail },
    clock: systemClock,
    log: createLogger('error'),
  });
  // The mail is sent before the commit, so that the worker of a running server does not send it too.
  const { inviteUrl, mailError } = await runInTransaction(outerContext, async (context) => ({
    inviteUrl: await createInviteUrl(context),
    mailError: await deliverLatestMail(context, email),
  }));
  console.log(`Invite link for ${email}:\n${inviteUrl}`);
  if (mailError) console.error(`The invite could not be mailed, so pass the link on. Check SMTP_URL: ${mailError}`);
  mail.close();
  await closeContext();
}

const program = new Command('npm run admin --').description('Commands for the operator of a Bunkbell server.');
const { shape } = organisationFieldsSchema;
program
  .command('create-organisation')
  .description('Create an organisation, invite its first user as admin and coordinator, and print the invite link.')
  .requiredOption('--name <name>', 'the organisation’s name', createOptionParser(shape.name))
  .requiredOption('--currency <code>', 'an ISO 4217 code, such as GBP', createOptionParser(shape.currency))
  .requiredOption('--timezone <zone>', 'an IANA time zone, such as Europe/London', createOptionParser(shape.timezone))
  .requiredOption('--admin-name <name>', 'the first user’s name', createOptionParser(personNameSchema))
  .requiredOption('--admin-email <email>', 'the first user’s email', createOptionParser(emailSchema))
  .action(({ adminName: name, adminEmail: email, ...fields }: CreateOrganisationOptions) =>
    runInviteCommand(email, (context) => createOrganisation(context, fields, { name, email })),
  );
program
  .command('resend-invite')
  .description('Replace an invite, such as a first admin’s that has expired, and print the new link.')
  .requiredOption('--email <email>', 'the invited user’s email', createOptionParser(emailSchema))
  .action(({ email }: { email: string }) => runInviteCommand(email, (context) => sendOperatorInvite(context, email)));

await program
  .parseAsync()
  .catch((error: unknown) =>
    error instanceof HttpError ? program.error(`error: ${error.message}`) : exitOnStartupError(error),
  );
