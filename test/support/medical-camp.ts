import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { toInstant } from '@bunkbell/server/platform/zoned-time';
import { randomUUID } from 'node:crypto';
import { createCamp } from './camp';

/** A London camp with one checked-in child. It sets the server's clock to 07:00 on `date`. */
export async function createMedicalCamp(server, date = '2027-07-10') {
  const getInstant = (time, day = date) => toInstant(day, time, 'Europe/London');
  const setTime = (time, day) => server.clock.setTime(getInstant(time, day));
  setTime('07:00');
  const camp = await createCamp(server);
  const session = await camp.addSession();
  const medical = { allergies: ['Peanuts'], updatedAt: getInstant('06:00') };
  const child = await camp.addChild({ session, firstName: 'Ben', lastName: 'Carter', medical });
  const orderFields = {
    drug: 'Cetirizine',
    dose: '10 mg',
    times: ['08:00'],
    startDate: date,
    endDate: camp.getDate(5),
    prn: false,
  };
  const uploadFacts = (facts, user = camp.medic) => user.call(syncRoutes.uploadFacts, facts);

  return {
    ...camp,
    session,
    child,
    orderFields,
    getInstant,
    setTime,
    uploadFacts,
    addOrder: (fields) => camp.medic.call(medicalRoutes.createOrder, { ...orderFields, childId: child.id, ...fields }),
    saveProfile: (fields, user = camp.parent) =>
      user.call(medicalRoutes.updateMedicalProfile, { id: child.id, ...fields }),
    listDoses: async (day = date) =>
      (await camp.medic.call(medicalRoutes.listDoses, { sessionId: session.id, date: day })).items,
    pullChanges: (user = camp.medic) => user.call(syncRoutes.getChanges, { sessionId: session.id }),
    uploadDose: (order, fields, user) =>
      uploadFacts(
        {
          doseRecords: [
            {
              id: randomUUID(),
              orderId: order.id,
              dueAt: getInstant('08:00'),
              outcome: 'given',
              at: getInstant('08:05'),
              ...fields,
            },
          ],
        },
        user,
      ),
    async listMailSubjects(user) {
      const mails = await server.db
        .selectFrom('mails')
        .select('content')
        .where('userId', '=', user.id)
        .orderBy('createdAt')
        .execute();
      return mails.map(({ content }) => content.subject);
    },
  };
}
