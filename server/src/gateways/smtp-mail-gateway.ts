import { createTransport } from 'nodemailer';
import { MailRejectedError, type MailGateway } from './mail-gateway';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

// A refused login, sender or STARTTLS is also a 5xx, but it is retried because the operator can correct it.
function isPermanentRejection({ code, command, responseCode }: SmtpError): boolean {
  const concernsThisMail = (code === 'EENVELOPE' && command !== 'MAIL FROM') || code === 'EMESSAGE';
  return concernsThisMail && (responseCode === undefined || responseCode >= 500);
}

export function createSmtpMailGateway(smtpUrl: string, from: string): MailGateway & { close(): void } {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    requireTLS: !LOOPBACK_HOST.test(new URL(smtpUrl).hostname),
    ignoreTLS: LOOPBACK_HOST.test(new URL(smtpUrl).hostname),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async send(to, subject, body, options) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text: body, ...options });
      } catch (error) {
        const smtpError = error as SmtpError;
        throw isPermanentRejection(smtpError) ? new MailRejectedError(smtpError.message) : smtpError;
      }
    },
    close: () => transport.close(),
  };
}
