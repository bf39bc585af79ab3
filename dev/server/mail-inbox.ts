import type { MailGateway, MailOptions } from '@bunkbell/server/gateways/mail-gateway';

/** Keeps sent mail in memory. */
export class MailInbox implements MailGateway {
  readonly mails: ({ to: string; subject: string; body: string } & MailOptions)[] = [];

  send(to: string, subject: string, body: string, options?: MailOptions): Promise<void> {
    this.mails.push({ to, subject, body, ...options });
    return Promise.resolve();
  }
}
