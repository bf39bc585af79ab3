import * as z from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL like postgres://user:password@host:5432/bunkbell',
  }),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the address that users open, like https://camp.example.org',
      abort: true,
    })
    .refine((url) => new URL(url).pathname === '/', 'must have no path, like https://camp.example.org')
    .transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be a number from 1 to 65535' })
    .refine((port) => Number.isInteger(port) && port >= 1 && port <= 65_535, 'must be a number from 1 to 65535')
    .default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be a URL like smtps://user:password@mail.example.org' }),
  MAIL_FROM: z.string({ error: 'must be a sender like "Camp <office@example.org>"' }).regex(/^.*\S@\S+$/),
  PAYMENT_PROVIDER_MODULE: z.string().optional(),
  PUSH_GATEWAY_MODULE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges, separated by commas',
        ),
      ),
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** A start-up failure that the operator can correct. Its message names the setting. */
export class SettingError extends Error {}

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  throw new SettingError(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('\n'));
}

export function readServerSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}
