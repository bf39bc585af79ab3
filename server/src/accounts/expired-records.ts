import { subDays } from 'date-fns';
import { sql, type SqlBool } from 'kysely';
import { SIGN_IN_LIFETIME_DAYS } from '../platform/access/authenticate';
import type { Context } from '../platform/context';
import { releasePushTokens } from './push-token';

const EXPIRED_LINK_RETENTION_DAYS = 365;

export async function deleteExpiredAccountRecords(context: Context): Promise<void> {
  const { db, clock } = context;
  const getCutoff = (dayCount: number) => subDays(clock.now(), dayCount).toISOString();
  const expiredSignIns = await db
    .deleteFrom('signIns')
    .where('lastUsedAt', '<', getCutoff(SIGN_IN_LIFETIME_DAYS))
    .returning(['userId', 'pushToken'])
    .execute();
  await releasePushTokens(context, expiredSignIns);
  await db.deleteFrom('accountLinks').where('expiresAt', '<', getCutoff(EXPIRED_LINK_RETENTION_DAYS)).execute();
  // rate-limiter-flexible stamps its rows with the system clock.
  await db
    .deleteFrom('rateLimits')
    .where(sql<SqlBool>`expire < ${Date.now()}`)
    .execute();
}
