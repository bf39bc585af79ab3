import { buildServer, type ServerOptions } from '@bunkbell/server/build-server';
import { createSignIn } from '@bunkbell/server/platform/access/authenticate';
import { AdjustableClock } from './adjustable-clock';
import { LocalPaymentProvider } from './local-payment-provider';
import { LocalPushGateway } from './local-push-gateway';
import { MailInbox } from './mail-inbox';

const LISTED_MAIL_COUNT = 50;

type DevServerOptions = Omit<ServerOptions, 'gateways' | 'clock'> & { gateways?: Partial<ServerOptions['gateways']> };

/** The real server with stand-in gateways, and the routes of the dev panel. */
export async function buildDevServer(options: DevServerOptions) {
  const clock = new AdjustableClock();
  const inbox = new MailInbox();
  const payments = new LocalPaymentProvider();
  const push: LocalPushGateway = new LocalPushGateway(() => context);
  const { http, context } = await buildServer({
    ...options,
    clock,
    gateways: { mail: inbox, payments, push, ...options.gateways },
  });

  payments.registerDevRoutes(http);
  http.get('/dev/inbox', () => inbox.mails.slice(-LISTED_MAIL_COUNT).reverse());
  http.post<{ Body: { email: string } }>('/dev/sign-in', async ({ body }) => {
    const user = await context.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', body.email)
      .executeTakeFirstOrThrow();
    return { token: await createSignIn(context, user.id) };
  });
  return { http, context, clock, inbox, payments, push };
}

export type DevServer = Awaited<ReturnType<typeof buildDevServer>>;
