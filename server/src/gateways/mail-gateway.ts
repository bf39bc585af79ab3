export interface MailOptions {
  html?: string;
  replyTo?: string;
}

export interface MailGateway {
  /** Sends one mail to one recipient. Rejects with `MailRejectedError` when a retry cannot succeed. */
  send(to: string, subject: string, body: string, options?: MailOptions): Promise<void>;
}

export class MailRejectedError extends Error {}
