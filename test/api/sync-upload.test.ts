import { expect, test } from 'vitest';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { createRollCallCamp } from '../support/sync-records';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

test('an uploaded mark reaches another phone with the roster', async () => {
  const camp = await createRollCallCamp(server);
  const mark = camp.buildMark({ state: 'absent' });
  expect(await camp.uploadRecords({ rollMarks: [mark] })).toMatchObject({ rollMarks: [mark], refused: [] });
  const changes = await camp.pullChanges(undefined, camp.medic);
  expect(changes).toMatchObject({ rollMarks: [mark], rollCalls: [camp.rollCall] });
  expect(changes.roster.children).toHaveLength(3);
  expect((await camp.pullChanges(changes.cursor, camp.medic)).roster).toBeUndefined();
  expect((await camp.medic.call(syncRoutes.startSync, { deviceId: 'a' })).sessionIds).toEqual([camp.session.id]);
});
