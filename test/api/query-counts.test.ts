import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { createApiCaller } from '../../dev/server/api-caller';
import { addCampActivity, listReadRequests } from '../support/busy-camp';
import { createLargeCamp } from '../support/large-camp';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

async function countQueriesByRoute(childCount) {
  const camp = await createLargeCamp(server, { childCount });
  await addCampActivity(server, camp);
  await server.context.eventBus.drain();
  const requests = (await listReadRequests(server, camp)).filter(({ route }) => route.output !== 'file');
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const queryCounts = [];
  for (const { route, user, input } of requests) {
    querySpy.mockClear();
    await createApiCaller(server.http, user.token).call(route, input);
    // A bare `select` is the LISTEN connection's periodic probe.
    queryCounts.push([route.name, querySpy.mock.calls.filter(([statement]) => statement !== 'select').length]);
  }
  return queryCounts;
}

test('no list or detail route makes more queries for 60 children than for 6', async () => {
  expect(await countQueriesByRoute(60)).toEqual(await countQueriesByRoute(6));
});
