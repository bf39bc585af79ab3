import path from 'node:path';
import { pathToFileURL } from 'node:url';
import pg from 'pg';
import type { PaymentProvider } from './gateways/payment-provider';
import type { PushGateway } from './gateways/push-gateway';
import { createSmtpMailGateway } from './gateways/smtp-mail-gateway';
import { isConnectionError } from './platform/database/connection';
import { SettingError, type Settings } from './settings';

async function importGateway<Gateway>(
  settings: Settings,
  settingName: 'PAYMENT_PROVIDER_MODULE' | 'PUSH_GATEWAY_MODULE',
  methodNames: (keyof Gateway & string)[],
): Promise<Gateway | undefined> {
  const modulePath = settings[settingName];
  if (!modulePath) return undefined;
  const { default: gateway } = (await import(pathToFileURL(path.resolve(modulePath)).href).catch((error: Error) => {
    throw new SettingError(`${settingName} could not be loaded from ${modulePath}: ${error.message}`);
  })) as { default?: Gateway };
  const missingName = methodNames.find((name) => typeof gateway?.[name] !== 'function');
  if (missingName)
    throw new SettingError(`${settingName} must default-export an object with a ${missingName} function`);
  return gateway;
}

export async function createGateways(settings: Settings) {
  return {
    mail: createSmtpMailGateway(settings.SMTP_URL, settings.MAIL_FROM),
    payments: await importGateway<PaymentProvider>(settings, 'PAYMENT_PROVIDER_MODULE', ['createPayment', 'getStatus']),
    push: await importGateway<PushGateway>(settings, 'PUSH_GATEWAY_MODULE', ['register', 'send']),
  };
}

function describeStartupError(error: NodeJS.ErrnoException): string {
  if (error instanceof SettingError) return error.message;
  if (error instanceof pg.DatabaseError || isConnectionError(error)) {
    return `DATABASE_URL names a database that cannot be opened: ${error.message || error.code}`;
  }
  return error.stack ?? error.message;
}

export function exitOnStartupError(error: unknown): never {
  console.error(describeStartupError(error as Error));
  process.exit(1);
}
