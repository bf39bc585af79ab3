import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { userInfo } from 'node:os';
import pg from 'pg';
import type { DB } from './tables';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 14_000;
const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

// Rows carry the API's own representations: calendar dates and instants as ISO strings, counts and sums as numbers.
pg.types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
pg.types.setTypeParser(DATE, String);
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);

export function createPool(databaseUrl: string, log: Pick<FastifyBaseLogger, 'warn'>): pg.Pool {
  // psql falls back to the operating system's user name; pg only reads $USER, which containers often lack.
  if (!new URL(databaseUrl).username) pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation costs more than it saves on queries this short.
    options: '-c timezone=UTC -c jit=off',
  });
  // Without listeners, a dropped connection would be an uncaught exception.
  const logConnectionError = (error: Error) => log.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createQueryBuilder(pool: pg.Pool): Kysely<DB> {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), 55000 (connections disallowed), and socket errors.
const CONNECTION_ERROR_CODE = /^(08|53|57P|55000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;
// pg reports these conditions without a code.
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export function isConnectionError(error: Error & { code?: string }): boolean {
  return CONNECTION_ERROR_CODE.test(error.code ?? '') || CONNECTION_ERROR_MESSAGE.test(error.message);
}
