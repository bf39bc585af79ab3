import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createMedicalCamp } from '../support/medical-camp';
import { extractPdfText } from '../support/pdf';
import { useTestServer } from '../support/use-test-server';

const { exportChildChart, exportKitchenSheet, exportSessionCharts } = medicalRoutes;
const server = useTestServer();
let camp;

beforeEach(async () => {
  camp = await createMedicalCamp(server);
});

const readPdf = async (route, { id }) => extractPdfText((await camp.medic.request(route, { id })).bytes);
const uploadVisit = (fields) =>
  camp.uploadFacts({
    clinicVisits: [
      {
        id: randomUUID(),
        childId: camp.child.id,
        at: camp.getInstant('06:30'),
        complaint: 'Splinter',
        treatment: 'Tweezers',
        ...fields,
      },
    ],
  });

test('a chart lists allergies, given and missed doses, and visits', async () => {
  const order = await camp.addOrder({ times: ['08:00', '13:00'] });
  camp.setTime('15:00');
  await camp.uploadDose(order, { note: 'With juice' });
  await uploadVisit();

  expect(await readPdf(exportChildChart, camp.child)).toMatch(
    /Ben Carter.*Allergies: Peanuts.*Given 10 Jul 2027, 08:05 Mo Medic With juice.*13:00 Cetirizine · 10 mg Missed.*Splinter Tweezers/,
  );
});

test('a chart prints the whole of the longest visit', async () => {
  await uploadVisit({ treatment: `${'Observed and rested. '.repeat(189)}Discharged` });

  expect(await readPdf(exportChildChart, camp.child)).toContain('Discharged');
});

test('a session’s charts leave out children with no order and no visit', async () => {
  await camp.addChild({ session: camp.session, firstName: 'Healthy' });
  await uploadVisit();

  const text = await readPdf(exportSessionCharts, camp.session);

  expect(text).toContain('Ben Carter');
  expect(text).not.toContain('Healthy');
});

test('the kitchen sheet lists allergies and diets, and no condition', async () => {
  await camp.saveProfile({ dietary: 'Halal', conditions: 'Epilepsy' });

  const text = await readPdf(exportKitchenSheet, camp.session);

  expect(text).toContain('Ben Carter Peanuts Halal');
  expect(text).not.toContain('Epilepsy');
});

test('the kitchen sheet lists a child whose allergies are unanswered', async () => {
  await camp.addChild({ session: camp.session, firstName: 'Łucja', lastName: 'Nowak', medical: null });

  expect(await readPdf(exportKitchenSheet, camp.session)).toContain('Łucja Nowak Not answered');
});

test('changes, downloads and exports are audited, without the kind of change', async () => {
  await camp.saveProfile({ conditions: 'Asthma' });
  await camp.addOrder();
  await uploadVisit();
  await camp.pullChanges();
  await readPdf(exportChildChart, camp.child);

  const entries = await server.db.selectFrom('auditEntries').select('action').where('orgId', '=', camp.orgId).execute();

  expect(entries.map(({ action }) => action).sort()).toEqual([
    'medicalRecord.exported',
    'medicalRecord.updated',
    'medicalRecord.updated',
    'medicalRecord.updated',
    'session.medicalEntriesDownloaded',
    'session.medicalRecordsDownloaded',
  ]);
});
