import { gunzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';
import { createRollCallCamp } from '../support/sync-records';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;
beforeEach(async () => {
  camp = await createRollCallCamp(server, 1);
  await camp.addChild({ session: camp.session, firstName: '小明', medical: { allergies: ['Peanuts'] } });
});

function requestChanges(user, acceptEncoding = 'identity') {
  const headers = { authorization: `Bearer ${user.token}`, 'accept-encoding': acceptEncoding };
  return server.http.inject({ url: `/sync/changes?sessionId=${camp.session.id}`, headers });
}

test('a gzip response decompresses to the content of the plain one', async () => {
  const { cursor, ...plainContent } = (await requestChanges(camp.staff)).json();

  const response = await requestChanges(camp.staff, 'gzip, deflate, br');

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(response.rawPayload))).toMatchObject(plainContent);
});

test('a client that refuses gzip gets plain JSON', async () => {
  const response = await requestChanges(camp.staff, 'gzip;q=0');

  expect(response.json().roster.children).toHaveLength(2);
});

test('a response that reuses the roster has the marks made since it was loaded', async () => {
  await requestChanges(camp.staff, 'gzip');
  const mark = camp.buildMark();
  await camp.uploadRecords({ rollMarks: [mark] });

  const response = await requestChanges(camp.staff, 'gzip');

  expect(JSON.parse(gunzipSync(response.rawPayload)).rollMarks).toMatchObject([mark]);
});

test('a roster that a medic has just downloaded is not served to other staff', async () => {
  const medicResponse = await requestChanges(camp.medic);

  const staffResponse = await requestChanges(camp.staff);

  expect(medicResponse.body).toContain('Peanuts');
  expect(staffResponse.body).not.toContain('Peanuts');
});

test('each medic’s download of one roster is audited under their own name', async () => {
  const secondMedic = await camp.addUser(['medic']);

  await requestChanges(camp.medic);
  await requestChanges(secondMedic);

  const entries = await server.db
    .selectFrom('auditEntries')
    .select('userId')
    .where('subjectId', '=', camp.session.id)
    .where('action', '=', 'session.medicalRecordsDownloaded')
    .orderBy('id')
    .execute();
  expect(entries).toEqual([{ userId: camp.medic.id }, { userId: secondMedic.id }]);
});
