import { addCalendarDays, getZonedDate } from '@bunkbell/core/common/dates';
import { createSignIn } from '@bunkbell/server/platform/access/authenticate';
import { systemClock } from '@bunkbell/server/platform/open-context';
import { toInstant } from '@bunkbell/server/platform/zoned-time';
import { createApiCaller, type ApiCaller } from '../server/api-caller';
import type { DevServer } from '../server/build-dev-server';
import { DEMO_LOGINS, type DemoLogin } from './logins';

export const DEMO_TIMEZONE = 'Europe/London';

export const DEMO_SESSION_IDS = {
  running: 'de300000-0000-4000-8000-000000000101',
  open: 'de300000-0000-4000-8000-000000000102',
  full: 'de300000-0000-4000-8000-000000000103',
  draft: 'de300000-0000-4000-8000-000000000104',
};

/** What a seeding step uses to act as the demo camp's people, at a time of its choice. */
export function createDemoCamp(server: DevServer) {
  const { db } = server.context;
  const today = getZonedDate(new Date(), DEMO_TIMEZONE);
  const callersByUserId = new Map<string, ApiCaller & { id: string }>();

  async function signInUser(userId: string) {
    const caller = callersByUserId.get(userId) ?? {
      id: userId,
      ...createApiCaller(server.http, await createSignIn({ ...server.context, clock: systemClock }, userId)),
    };
    callersByUserId.set(userId, caller);
    return caller;
  }

  async function signInAs(login: DemoLogin) {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', DEMO_LOGINS[login].email)
      .executeTakeFirstOrThrow();
    return signInUser(user.id);
  }

  /** The date `dayOffset` days from today. */
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);
  const getInstant = (dayOffset: number, time: string) => toInstant(getDate(dayOffset), time, DEMO_TIMEZONE);
  /** Moves the server's clock until the end of the current step. */
  const setTime = (dayOffset: number, time: string) => server.clock.setTime(getInstant(dayOffset, time));

  return { server, db, signInUser, signInAs, getDate, getInstant, setTime };
}

export type DemoCamp = ReturnType<typeof createDemoCamp>;
