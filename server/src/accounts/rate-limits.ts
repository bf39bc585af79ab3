import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../platform/access/tokens';
import type { RequestContext } from '../platform/context';
import { HttpError } from '../platform/errors';

const QUARTER_HOUR_SECONDS = 15 * 60;

// The per-address limits leave room for 200 staff behind one address to mistype several times each.
const RATE_LIMITS = {
  signInPerAccountAndAddress: 10,
  signInPerAddress: 1000,
  signInPerAccount: 100,
  resetPerAddress: 500,
  resetPerAccount: 5,
};

function createCounter(context: RequestContext, limitName: keyof typeof RATE_LIMITS, subject: string) {
  const key = hashToken(subject).toString('base64url');
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: RATE_LIMITS[limitName],
    duration: QUARTER_HOUR_SECONDS,
  });

  async function consumeAttempt(): Promise<void> {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const minuteCount = Math.ceil(rejection.msBeforeNext / 60_000);
      const delay = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
      throw new HttpError(429, 'too_many_attempts', `Too many attempts. Try again in ${delay}.`);
    }
  }
  return { consumeAttempt, refundAttempt: () => limiter.reward(key), resetCounter: () => limiter.delete(key) };
}

function createSignInCounters(context: RequestContext, email: string) {
  return {
    accountAndAddress: createCounter(context, 'signInPerAccountAndAddress', `${email} ${context.clientAddress}`),
    address: createCounter(context, 'signInPerAddress', context.clientAddress),
    account: createCounter(context, 'signInPerAccount', email),
  };
}

export async function resetSignInLimit(context: RequestContext, email: string): Promise<void> {
  const { accountAndAddress, account } = createSignInCounters(context, email);
  await Promise.all([accountAndAddress.resetCounter(), account.resetCounter()]);
}

/**
 * Runs `checkPassword` within the sign-in limits. The attempt is counted first, so that parallel guesses cannot
 * exceed a limit, and refunded on success. Call it outside a transaction: the counters use the pool.
 */
export async function limitPasswordAttempts(
  context: RequestContext,
  email: string,
  checkPassword: () => Promise<boolean>,
): Promise<boolean> {
  const { accountAndAddress, address, account } = createSignInCounters(context, email);
  // In this order, one blocked client consumes neither the address's attempts nor the account's.
  for (const counter of [accountAndAddress, address, account]) await counter.consumeAttempt();
  const isCorrect = await checkPassword();
  if (isCorrect) await Promise.all([address.refundAttempt(), resetSignInLimit(context, email)]);
  return isCorrect;
}

export async function limitResetRequests(context: RequestContext, email: string): Promise<void> {
  await createCounter(context, 'resetPerAccount', email).consumeAttempt();
  await createCounter(context, 'resetPerAddress', context.clientAddress).consumeAttempt();
}
