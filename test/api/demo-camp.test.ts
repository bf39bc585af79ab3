import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDemoServer } from '../support/demo-server';

let camp;

beforeAll(async () => {
  camp = await startDemoServer();
});
afterAll(() => camp?.server.close());

test('the demo camp has a running session, two open ones and a draft', async () => {
  const coordinator = await camp.signInAs('coordinator');

  const { items } = await coordinator.call(sessionsRoutes.listSessions, {});

  expect(items.map(({ status }) => status)).toEqual(['running', 'open', 'open', 'draft']);
});
