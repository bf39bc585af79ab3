import { getZonedTime } from '@bunkbell/core/common/dates';
import { shiftInstant } from '@bunkbell/core/medical/instants';
import type { MedicationOrder } from '@bunkbell/core/medical/orders';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { DEMO_SESSION_IDS, DEMO_TIMEZONE, type DemoCamp } from '../demo-camp';
import { DEMO_VISITS, listDemoOrders } from '../medical-cases';

const HALF_HOUR_MS = 30 * 60_000;
const sessionId = DEMO_SESSION_IDS.running;

async function findFamily(camp: DemoCamp, childName: string) {
  const child = await camp.db
    .selectFrom('children')
    .innerJoin('registrations', 'registrations.childId', 'children.id')
    .select(['children.id', 'parentId', 'registrations.id as registrationId'])
    .where('sessionId', '=', sessionId)
    .where(sql`first_name || ' ' || last_name`, '=', childName)
    .executeTakeFirstOrThrow();
  return { ...child, parent: await camp.signInUser(child.parentId) };
}

/** Each family asks for its medicine before camp, and the medic confirms it on the first day. */
async function seedOrders(camp: DemoCamp, roundAt: string): Promise<MedicationOrder[]> {
  const medic = await camp.signInAs('medic');
  const defaults = {
    sessionId,
    route: 'By mouth',
    startDate: camp.getDate(-2),
    endDate: camp.getDate(4),
    skipsPastDoses: true,
  };
  const orders: MedicationOrder[] = [];
  for (const [childName, order] of listDemoOrders(getZonedTime(roundAt, DEMO_TIMEZONE))) {
    const { id, parent } = await findFamily(camp, childName);
    camp.setTime(-6, '19:20');
    const medications = [...orders.filter(({ childId }) => childId === id), order];
    const profile = await parent.call(medicalRoutes.updateMedicalProfile, { id, medications });
    camp.setTime(-2, '11:15');
    const requestId = profile.medications?.at(-1)?.id;
    orders.push(await medic.call(medicalRoutes.createOrder, { ...defaults, ...order, childId: id, requestId }));
  }
  return orders;
}

async function seedDoses(camp: DemoCamp, orders: MedicationOrder[], now: string): Promise<void> {
  const medic = await camp.signInAs('medic');
  const getOrderId = (drug: string) => orders.find((order) => order.drug === drug)?.id;
  const pages = await Promise.all(
    [-2, -1, 0].map((offset) => medic.call(medicalRoutes.listDoses, { sessionId, date: camp.getDate(offset) })),
  );
  const doses = pages.flatMap(({ items }) => items);
  const pastDoses = doses.filter(({ state }) => state === 'missed');
  const missedDose = pastDoses.findLast(({ orderId }) => orderId === getOrderId('Amoxicillin'));
  const refusedDose = pastDoses.find(({ orderId }) => orderId === getOrderId('Omeprazole'));
  const currentDoses = doses.filter(
    ({ state, orderId }) => state === 'due' && orderId === getOrderId('Emollient cream'),
  );

  const records = [...pastDoses, ...currentDoses]
    .filter((dose) => dose !== missedDose)
    .map((dose, index) => ({
      orderId: dose.orderId,
      dueAt: dose.dueAt,
      at: dose.state === 'due' ? dose.dueAt : shiftInstant(dose.dueAt, 2 + (index % 9)),
      ...(dose === refusedDose && { outcome: 'refused', note: 'Felt sick. Offered again after breakfast.' }),
    }));
  const prnRecords = [
    { orderId: getOrderId('Salbutamol'), at: shiftInstant(now, -1298), note: 'Wheezy after the relay' },
    { orderId: getOrderId('Paracetamol'), at: shiftInstant(now, -90), note: 'Headache' },
  ];
  const doseRecords = [...records, ...prnRecords].map((record) => ({ id: randomUUID(), outcome: 'given', ...record }));
  await medic.call(syncRoutes.uploadFacts, { doseRecords });
}

async function seedVisits(camp: DemoCamp, now: string): Promise<void> {
  const medic = await camp.signInAs('medic');
  const clinicVisits = [];
  for (const { childName, minutesAgo, ...visit } of DEMO_VISITS) {
    const { id: childId } = await findFamily(camp, childName);
    clinicVisits.push({ ...visit, id: randomUUID(), childId, at: shiftInstant(now, -minutesAgo) });
  }
  await medic.call(syncRoutes.uploadFacts, { clinicVisits });
  const { registrationId } = await findFamily(camp, 'Maya Cohen');
  await medic.call(medicalRoutes.setMustSeeMedic, { id: registrationId, mustSeeMedic: true });
}

async function seedWaitingChanges(camp: DemoCamp, now: string): Promise<void> {
  const imogen = await findFamily(camp, 'Imogen Shaw');
  camp.setTime(-3, '21:05');
  const medications = [{ drug: 'Chlorphenamine', dose: '2 mg', instructions: 'Only if she is stung' }];
  await imogen.parent.call(medicalRoutes.updateMedicalProfile, { id: imogen.id, medications });

  const medic = await camp.signInAs('medic');
  camp.setTime(-2, '11:30');
  for (const { id } of await camp.db.selectFrom('medicalChanges').select('id').where('isUnseen', '=', true).execute()) {
    await medic.call(medicalRoutes.markChangeSeen, { id });
  }

  const nia = await findFamily(camp, 'Nia Campbell');
  camp.server.clock.setTime(shiftInstant(now, -50));
  await nia.parent.call(medicalRoutes.updateMedicalProfile, { id: nia.id, allergies: ['Tree nuts', 'Kiwi'] });
}

export default async function seedMedical(camp: DemoCamp): Promise<void> {
  const now = new Date().toISOString();
  const roundAt = new Date(Math.floor(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString();
  const orders = await seedOrders(camp, roundAt);
  await seedWaitingChanges(camp, now);
  camp.server.clock.setTime(now);
  await seedDoses(camp, orders, now);
  await seedVisits(camp, now);
}
