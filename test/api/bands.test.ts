import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { bandsRoutes } from '@bunkbell/core/bands/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { extractPdfText } from '../support/pdf';
import { useTestServer } from '../support/use-test-server';

const { createBand, printBands } = bandsRoutes;
const UID = '04A224B2C35E80';
const OTHER_UID = '04FFEEDDCCBBAA';
const server = useTestServer();
let camp, session, zara, ben;

const postBand = (child, fields) =>
  camp.staff.request(createBand, { id: UID, childId: child.id, locked: true, ...fields });
const printSheet = (fields) => camp.staff.request(printBands, { sessionId: session.id, ...fields });
const uploadEvents = (...bandEvents) => camp.staff.call(syncRoutes.uploadFacts, { bandEvents });

function buildEvent(child, action, minutesAgo, fields) {
  const at = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  return { id: randomUUID(), sessionId: session.id, childId: child.id, bandId: UID, action, at, ...fields };
}

async function listActiveBands(sessionId = session.id) {
  const { roster } = await camp.staff.call(syncRoutes.getChanges, { sessionId });
  return roster.bands.filter((band) => band.revokedAt === null);
}

beforeEach(async () => {
  camp = await createCamp(server);
  session = await camp.addSession();
  zara = await camp.addChild({ session, firstName: 'Zara', lastName: 'Okafor' });
  ben = await camp.addChild({ session, firstName: 'Ben', lastName: 'Carter' });
});

describe('POST /bands', () => {
  test('stores the UID as upper-case hex', async () => {
    const { body } = await postBand(zara, { id: '04:a2:24:b2:c3:5e:80' });

    expect(body).toMatchObject({ id: UID, childId: zara.id, locked: true, writtenBy: camp.staff.id });
  });

  test('answers a repeat with the first result', async () => {
    const { body } = await postBand(zara);

    expect((await postBand(zara)).body).toEqual(body);
  });

  test.each([
    [true, 'Locked – cannot rewrite'],
    [false, 'Band already assigned'],
  ])('refuses another child’s band whose lock is %s with "%s"', async (locked, message) => {
    await postBand(zara, { locked });

    expect(await postBand(ben)).toMatchObject({ status: 409, body: { message } });
  });

  test('locks a band that was written for the same child', async () => {
    await postBand(zara, { locked: false });

    expect((await postBand(zara)).body.locked).toBe(true);
  });

  test('never unlocks a band', async () => {
    await postBand(zara);

    expect((await postBand(zara, { locked: false })).body.code).toBe('band_locked');
  });

  test('gives one tag to only one of two children at once', async () => {
    const responses = await Promise.all([postBand(zara), postBand(ben)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('revokes the child’s previous tag', async () => {
    await postBand(zara, { id: OTHER_UID });

    await postBand(zara);

    expect(await listActiveBands()).toMatchObject([{ id: UID }]);
  });

  test('is not affected by another organisation’s band with the same UID', async () => {
    const otherCamp = await createCamp(server);
    await otherCamp.staff.call(createBand, { id: UID, childId: (await otherCamp.addChild()).id, locked: true });

    expect((await postBand(zara)).status).toBe(200);
  });
});

describe('band events from a phone', () => {
  test('a write and its lock, uploaded twice, give one locked band', async () => {
    const events = [buildEvent(zara, 'written', 2), buildEvent(zara, 'locked', 1)];
    await uploadEvents(...events);

    expect((await uploadEvents(...events)).refused).toEqual([]);
    expect(await listActiveBands()).toMatchObject([{ id: UID, childId: zara.id, locked: true }]);
  });

  test('a write to another child’s tag is refused, and holds up nothing else', async () => {
    await postBand(zara, { locked: false });
    const refusedEvent = buildEvent(ben, 'written', 2);

    const { refused, bandEvents } = await uploadEvents(
      refusedEvent,
      buildEvent(ben, 'locked', 1, { bandId: OTHER_UID }),
    );

    expect(refused).toMatchObject([{ id: refusedEvent.id, message: 'Band already assigned' }]);
    expect(bandEvents).toMatchObject([{ bandId: OTHER_UID }]);
  });

  test('a band that was written and then lost while offline ends up revoked', async () => {
    const { refused } = await uploadEvents(buildEvent(zara, 'revoked', 1), buildEvent(zara, 'locked', 2));

    expect([refused, await listActiveBands()]).toEqual([[], []]);
  });

  test('a write that arrives late does not displace a newer band', async () => {
    await postBand(zara, { id: OTHER_UID });

    await uploadEvents(buildEvent(zara, 'locked', 30));

    expect(await listActiveBands()).toMatchObject([{ id: OTHER_UID }]);
  });

  test('an event for another organisation’s child is forbidden', async () => {
    const otherCamp = await createCamp(server);

    const { refused } = await otherCamp.staff.call(syncRoutes.uploadFacts, {
      bandEvents: [buildEvent(zara, 'locked', 1)],
    });

    expect(refused).toMatchObject([{ code: 'forbidden' }]);
  });
});

describe('printed bands', () => {
  test('printing again gives a child the same code', async () => {
    await printSheet({ childId: zara.id });
    const firstBands = await listActiveBands();

    await printSheet({ childId: zara.id });

    expect(await listActiveBands()).toEqual([{ ...firstBands[0], kind: 'printed' }]);
  });

  test('a replaced band is printed with a new code', async () => {
    await printSheet({ childId: zara.id });
    const [{ id: bandId }] = await listActiveBands();
    await uploadEvents(buildEvent(zara, 'revoked', 0, { bandId }));

    await printSheet({ childId: zara.id });

    expect(await listActiveBands()).toMatchObject([{ id: expect.not.stringMatching(bandId) }]);
  });

  test('printing leaves a child’s NFC band working', async () => {
    await postBand(zara);

    await printSheet({ childId: zara.id });

    expect((await listActiveBands()).map((band) => band.kind).sort()).toEqual(['printed', 'tag']);
  });

  test('children who have an NFC band can be left out', async () => {
    await postBand(zara);

    const text = await extractPdfText((await printSheet({ skipsChildrenWithTags: true })).bytes);

    expect([text.includes('Ben Carter'), text.includes('Zara')]).toEqual([true, false]);
  });
});

test('a band that went home with the child does not count for their next session', async () => {
  await postBand(zara);
  await camp.staff.call(arrivalsRoutes.checkOut, { id: zara.registrationId, collectorId: camp.parent.id });
  const { id: sessionId } = await camp.addSession();
  const registration = { orgId: camp.orgId, sessionId, childId: zara.id, status: 'accepted' };
  await server.db.insertInto('registrations').values(registration).execute();

  expect((await camp.staff.call(arrivalsRoutes.listStays, { sessionId })).items).toMatchObject([{ hasBand: false }]);
});
