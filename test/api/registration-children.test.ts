import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { messagesRoutes } from '@bunkbell/core/messages/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import {
  addOpenSession,
  addSecondGuardian,
  createRegistrationForm,
  GRANDMOTHER,
  THEO,
} from '../support/registration-form';
import { useTestServer } from '../support/use-test-server';

const { getChild, listChildren, updateChild, deleteChild, eraseChild, getChildPhoto, setChildPhoto } =
  registrationRoutes;
const { startEmergency, endEmergency } = emergencyRoutes;
const server = useTestServer();
let camp;
let session;

beforeEach(async () => {
  camp = await createCamp(server);
  session = await addOpenSession(camp);
});

async function uploadPhoto(childId) {
  const bytes = await sharp({ create: { width: 1200, height: 900, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '54/1 27/1 0/1' } })
    .jpeg()
    .toBuffer();
  return camp.parent.call(setChildPhoto, { id: childId }, { fileName: 'photo.jpg', bytes });
}

function sendMessage(audience, text) {
  return camp.coordinator.call(messagesRoutes.sendMessage, { audience, subject: text, body: text });
}

/** The tables, in every schema, that have a row whose text matches `pattern`. */
async function findTablesContaining(pattern) {
  const { pool } = server.context;
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const scans = tables.map(({ name }) => `select '${name}' as name from ${name} as entry where entry::text ~* $1`);
  const { rows } = await pool.query(scans.join(' union '), [pattern]);
  return rows.map(({ name }) => name);
}

test('acceptance check 11: a parent who requests another parent’s child by id is denied', async () => {
  const { id } = await camp.addChild({ parent: await camp.addUser(['parent']) });

  expect((await camp.parent.request(registrationRoutes.getVisibleChild, { id })).status).toBe(403);
});

test('a parent who is also a coordinator lists only their own children', async () => {
  const staffParent = await camp.addUser(['coordinator', 'parent']);
  await camp.addChild();
  const { id } = await camp.addChild({ parent: staffParent });

  expect((await staffParent.call(listChildren, {})).items).toMatchObject([{ id }]);
});

test('a second guardian can edit the child', async () => {
  const { id } = await camp.addChild({ lastName: 'Okafor' });
  const guardian = await addSecondGuardian(server, camp, id);

  const child = await guardian.call(updateChild, { id, firstName: 'Teo', collectors: [GRANDMOTHER] });

  expect(child).toMatchObject({ firstName: 'Teo', lastName: 'Okafor', collectors: [GRANDMOTHER] });
});

test('staff cannot read a registration of a closed session', async () => {
  const { registrationId } = await camp.addChild({ session: await camp.addSession({ status: 'closed' }) });

  expect((await camp.staff.request(registrationRoutes.getRegistration, { id: registrationId })).status).toBe(403);
});

describe('photos', () => {
  test('a photo is resized and stripped of its location', async () => {
    const { id } = await camp.addChild();
    await uploadPhoto(id);

    const { width, height, exif } = await sharp((await camp.parent.request(getChildPhoto, { id })).bytes).metadata();

    expect({ width, height, exif }).toEqual({ width: 512, height: 512, exif: undefined });
  });

  test('a file that is not a photo is refused, and the earlier photo stays', async () => {
    const { id } = await camp.addChild();
    const { photoId } = await uploadPhoto(id);

    const response = await camp.parent.request(
      setChildPhoto,
      { id },
      { fileName: 'a.jpg', bytes: Buffer.from('text') },
    );

    expect(response.status).toBe(400);
    expect((await camp.parent.call(getChild, { id })).photoId).toBe(photoId);
  });

  test.each([
    [200, 'accepted', 'open'],
    [200, 'checkedIn', 'running'],
    [403, 'cancelled', 'running'],
    [403, 'checkedOut', 'closed'],
  ])(
    'staff get %i for the photo of a child who is %s in a session that is %s',
    async (expectedStatus, status, sessionStatus) => {
      const { id } = await camp.addChild({ status, session: await camp.addSession({ status: sessionStatus }) });
      await uploadPhoto(id);

      expect((await camp.staff.request(getChildPhoto, { id })).status).toBe(expectedStatus);
    },
  );
});

describe('deletion', () => {
  test('a deleted child’s name and medical text are nowhere in the database', async () => {
    const personalText = 'quillon|zybrandt|lingonberr|narcolepsy|mirabel';
    const { id, childId } = await camp.parent.call(
      registrationRoutes.submitRegistration,
      createRegistrationForm(session, {
        child: { ...THEO, firstName: 'Quillon', lastName: 'Zybrandt' },
        collectors: [{ ...GRANDMOTHER, name: 'Mirabel Stone' }],
        medical: { allergies: ['Lingonberries'] },
      }),
    );
    await camp.parent.call(medicalRoutes.updateMedicalProfile, { id: childId, conditions: 'Narcolepsy' });
    await camp.coordinator.call(registrationRoutes.acceptRegistration, { id });
    await camp.parent.call(registrationRoutes.cancelRegistration, { id, reason: 'Quillon is away that week' });
    expect(await findTablesContaining(personalText)).toEqual(
      expect.arrayContaining(['public.children', 'public.mails']),
    );
    expect(await findTablesContaining('mailId')).toEqual(['graphile_worker._private_jobs']);

    await camp.parent.call(deleteChild, { id: childId });

    expect(await findTablesContaining(personalText)).toEqual([]);
  });

  test('deleting a child removes their photo', async () => {
    const { id } = await camp.addChild();
    await uploadPhoto(id);

    await camp.parent.call(deleteChild, { id });

    expect(await findTablesContaining(id)).toEqual(['public.audit_entries']);
  });

  test('deleting a submitted child frees the place and keeps the credited charges', async () => {
    const { id, childId } = await camp.parent.call(
      registrationRoutes.submitRegistration,
      createRegistrationForm(session),
    );

    await camp.parent.call(deleteChild, { id: childId });

    const lineItems = await server.db.selectFrom('lineItems').selectAll().where('registrationId', '=', id).execute();
    const sessions = await server.db
      .selectFrom('sessions')
      .select('placesTaken')
      .where('id', '=', session.id)
      .execute();
    expect(lineItems.map(({ amountMinor }) => amountMinor).sort()).toEqual([-30_000, 30_000]);
    expect(sessions).toEqual([{ placesTaken: 0 }]);
  });

  test.each(['accepted', 'checkedIn', 'checkedOut'])('a parent cannot delete a child who is %s', async (status) => {
    const { id } = await camp.addChild({ session, status });

    const response = await camp.parent.request(deleteChild, { id });

    expect(response).toMatchObject({ status: 409, body: { message: expect.stringContaining('Explorers Week') } });
  });

  test('a pending payment blocks deletion', async () => {
    const { id, registrationId } = await camp.addChild({ session, status: 'submitted' });
    const payment = { orgId: camp.orgId, registrationId, amountMinor: 100, status: 'pending' };
    await server.db.insertInto('payments').values(payment).execute();

    expect((await camp.parent.request(deleteChild, { id })).body.message).toContain('still processing');
  });

  test('a second guardian cannot delete', async () => {
    const { id } = await camp.addChild();
    const guardian = await addSecondGuardian(server, camp, id);

    expect((await guardian.request(deleteChild, { id })).status).toBe(403);
  });

  test('an admin erases a former camper whose sessions are all closed', async () => {
    const { id } = await camp.addChild({ status: 'checkedOut', session: await camp.addSession({ status: 'closed' }) });

    await camp.admin.call(eraseChild, { id });

    expect((await camp.parent.call(listChildren, {})).items).toEqual([]);
  });

  test('erasing removes the child’s name from messages and from the reason for an emergency’s override', async () => {
    const pastSession = await camp.addSession();
    const child = await camp.addChild({ session: pastSession, firstName: 'Zephyrine', lastName: 'Marsh (Jr.)' });
    const { id } = await camp.coordinator.call(startEmergency, { sessionId: pastSession.id, type: 'evacuation' });
    await camp.coordinator.call(endEmergency, { id, overrideReason: 'Zephyrine is with the nurse' });
    await sendMessage({ kind: 'family', id: camp.parent.id }, 'Zephyrine’s coat');
    await sendMessage({ kind: 'all' }, 'Well done, Zephyrine Marsh (Jr.)');
    await server.db.updateTable('sessions').set({ status: 'closed' }).where('id', '=', pastSession.id).execute();

    await camp.admin.call(eraseChild, { id: child.id });

    expect(await findTablesContaining('Zephyrine')).toEqual([]);
  });

  test('erasing leaves another child’s first name in a message to all parents', async () => {
    const child = await camp.addChild({ firstName: 'Theo', lastName: 'Okafor' });
    const { id } = await sendMessage({ kind: 'all' }, 'Theo Okafor and Theo Marsh won');

    await camp.admin.call(eraseChild, { id: child.id });

    expect((await camp.parent.call(messagesRoutes.getMessage, { id })).body).toBe('[name removed] and Theo Marsh won');
  });

  test('a parent cannot change a message to all parents by deleting a child named after its words', async () => {
    const child = await camp.addChild({ firstName: 'Kit', lastName: 'list' });
    const { id } = await sendMessage({ kind: 'all' }, 'Kit list');

    await camp.parent.call(deleteChild, { id: child.id });

    expect((await camp.parent.call(messagesRoutes.getMessage, { id })).body).toBe('Kit list');
  });

  test('an admin cannot erase a camper before their session has closed', async () => {
    const { id } = await camp.addChild({ status: 'checkedOut', session: await camp.addSession() });

    expect((await camp.admin.request(eraseChild, { id })).body.code).toBe('child_not_erasable');
  });
});
