import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';

export const MEDICAL_MARKER = 'Zyxmarker';

const markFields = (...fieldNames) => Object.fromEntries(fieldNames.map((name) => [name, MEDICAL_MARKER]));

/** Writes `MEDICAL_MARKER` to every medical text field of a child, and resolves to the uploaded facts. */
export async function plantMedicalMarker({ parent, medic, childId, sessionId, startDate, endDate, at }) {
  const profile = await parent.call(medicalRoutes.updateMedicalProfile, {
    id: childId,
    allergies: [MEDICAL_MARKER],
    medications: [markFields('drug', 'dose', 'instructions')],
    ...markFields('conditions', 'dietary', 'gpDetails'),
  });
  const requestId = profile.medications[0].id;
  await medic.call(medicalRoutes.declineMedication, { id: childId, sessionId, requestId, ...markFields('reason') });

  const orderFields = {
    childId,
    startDate,
    endDate,
    times: ['08:00'],
    ...markFields('drug', 'dose', 'route', 'instructions'),
  };
  const order = await medic.call(medicalRoutes.createOrder, orderFields);
  const stoppedOrder = await medic.call(medicalRoutes.createOrder, orderFields);
  await medic.call(medicalRoutes.stopOrder, { id: stoppedOrder.id, ...markFields('reason') });

  const facts = {
    // Two records of one dose, so that the double-dose alert is sent.
    doseRecords: [1, 2].map(() => ({
      id: randomUUID(),
      orderId: order.id,
      dueAt: at,
      at,
      outcome: 'given',
      ...markFields('note'),
    })),
    clinicVisits: [{ id: randomUUID(), childId, at, ...markFields('complaint', 'treatment') }],
  };
  await medic.call(syncRoutes.uploadFacts, facts);
  return facts;
}
