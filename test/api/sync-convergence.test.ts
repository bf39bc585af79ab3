import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { EMERGENCY_STATES, ROUTINE_STATES } from '@bunkbell/core/rollcall/marks';
import { chunk, range, sortBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSimulatedPhone } from '../support/simulated-phone';
import { connectSocket } from '../support/socket-client';
import { createRollCallCamp } from '../support/sync-records';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
const CHILD_COUNT = 3;
const PHONE_COUNT = 5;
const HOUR_MS = 3_600_000;

const childIndexArbitrary = fc.nat(CHILD_COUNT - 1);
const stateArbitrary = fc.constantFrom(...ROUTINE_STATES, ...EMERGENCY_STATES);

/** The merge rule restated as a sort, independently of the code under test. */
function listExpectedWinnerIds(marks) {
  const bestFirst = sortBy(marks, [({ state }) => Number(state === 'safe'), 'at', 'id']).reverse();
  return uniqBy(bestFirst, ({ rollCallId, childId }) => rollCallId + childId)
    .map(({ id }) => id)
    .sort();
}

function listShownMarkIds(phone, marks) {
  return [...new Set(marks.map(({ rollCallId, childId }) => phone.getShownMark(rollCallId, childId).id))].sort();
}

/** Returns a function that gives the id of the roll call that takes marks of a state. */
async function insertRollCallPair(camp) {
  const fields = {
    orgId: camp.orgId,
    sessionId: camp.session.id,
    startedAt: camp.getInstant(-60),
    startedBy: camp.staff.id,
  };
  const [routine, emergency] = ['routine', 'emergency'].map((kind) => ({ ...fields, id: randomUUID(), kind }));
  await server.db.insertInto('rollCalls').values([routine, emergency]).execute();
  return (state) => (ROUTINE_STATES.includes(state) ? routine.id : emergency.id);
}

test('any order, duplication and batching of the same marks gives the same state on phone and server', async () => {
  const camp = await createRollCallCamp(server, CHILD_COUNT);
  const pullingPhone = await createSimulatedPhone(server, camp.staff);
  const listeningPhone = await createSimulatedPhone(server, camp.medic);
  // Few distinct times, so that ties are common.
  const instants = [-3, -2, -1].map(camp.getInstant);
  const markArbitrary = fc.record({
    idPrefix: fc.nat(9),
    childIndex: childIndexArbitrary,
    state: stateArbitrary,
    at: fc.constantFrom(...instants),
    deliveryRanks: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  });

  async function checkDelivery(drafts, batchSize) {
    const getRollCallId = await insertRollCallPair(camp);
    const marks = drafts.map(({ idPrefix, childIndex, state, at }, index) =>
      camp.buildMark({
        id: `${idPrefix}${index + 10}${randomUUID().slice(3)}`,
        sessionId: camp.session.id,
        rollCallId: getRollCallId(state),
        childId: camp.children[childIndex].id,
        state,
        at,
      }),
    );
    const deliveries = drafts.flatMap(({ deliveryRanks }, index) =>
      deliveryRanks.map((rank) => ({ rank, mark: marks[index] })),
    );
    const batches = chunk(
      sortBy(deliveries, ['rank']).map(({ mark }) => mark),
      batchSize,
    );

    for (const rollMarks of batches) await camp.uploadRecords({ rollMarks });
    for (const rollMarks of batches.toReversed()) await listeningPhone.receiveFacts({ rollMarks });
    await pullingPhone.catchUp();

    const expectedIds = listExpectedWinnerIds(marks);
    const { rollMarks: serverWinners } = await camp.uploadRecords({ rollMarks: marks });
    expect(serverWinners.map(({ id }) => id).sort()).toEqual(expectedIds);
    expect(listShownMarkIds(pullingPhone, marks)).toEqual(expectedIds);
    expect(listShownMarkIds(listeningPhone, marks)).toEqual(expectedIds);
  }

  const marksArbitrary = fc.array(markArbitrary, { minLength: 6, maxLength: 16 });
  await fc.assert(fc.asyncProperty(marksArbitrary, fc.integer({ min: 1, max: 20 }), checkDelivery), {
    seed: 2027,
    numRuns: 30,
  });
});

const NETWORK_CONDITIONS = {
  reliable: (send) => send(),
  dropsRequest: () => Promise.reject(new Error('Dropped request')),
  dropsResponse: (send) => send().then(() => Promise.reject(new Error('Dropped response'))),
  repeatsRequest: async (send) => (await Promise.all([send(), send()]))[1],
};

/** A restart closes the local camp under a sync that is in flight. Any other failure is a fault. */
function ignoreInjectedFailure(error) {
  if (!/^Dropped|^LocalCamp is closed/.test(error.message)) throw error;
}

async function createSimulation(seed) {
  const camp = await createRollCallCamp(server, CHILD_COUNT);
  const emergency = await camp.coordinator.call(emergencyRoutes.startEmergency, {
    sessionId: camp.session.id,
    type: 'evacuation',
  });
  const { events } = await connectSocket(server, camp.staff, ['sync', `emergency:${emergency.id}`]);
  const phones = await Promise.all(
    range(PHONE_COUNT).map(async () => createSimulatedPhone(server, await camp.addUser(['staff']))),
  );
  for (const [index, phone] of phones.entries()) {
    const conditionArbitrary = fc.constantFrom('reliable', 'reliable', ...Object.keys(NETWORK_CONDITIONS));
    const conditions = fc.sample(fc.noBias(conditionArbitrary), { seed: seed + index, numRuns: 500 });
    phone.interceptRequest = (send) => NETWORK_CONDITIONS[conditions.pop()](send);
  }
  // No phone has heard of this roll call, so each may start it offline.
  const scheduledRollCall = { id: randomUUID(), sessionId: camp.session.id, groupId: camp.group.id };
  const recordedMarks = [];
  const pendingSyncs = [];

  const actions = {
    async mark(phone, { childIndex, state }) {
      const rollCallId = ROUTINE_STATES.includes(state) ? scheduledRollCall.id : emergency.rollCallId;
      if (!phone.state.facts.rollCalls.some(({ id }) => id === rollCallId)) {
        await phone.recordFacts({ rollCalls: [{ ...scheduledRollCall, startedAt: phone.createFactFields().at }] });
      }
      recordedMarks.push(await phone.markChild(rollCallId, camp.children[childIndex].id, state));
    },
    sync: (phone) => phone.catchUp().catch(ignoreInjectedFailure),
    syncInBackground: (phone) => void pendingSyncs.push(actions.sync(phone)),
    restart: (phone) => phone.restartApp(),
    changeClock: (phone, { clockErrorHours }) => Object.assign(phone, { clockErrorMs: clockErrorHours * HOUR_MS }),
    // Socket events arrive late, repeatedly or never.
    receiveEvent(phone, { eventIndex }) {
      const event = events[eventIndex % events.length];
      return phone.receiveFacts(event.type === 'mark.safe' ? { rollMarks: event.marks } : event);
    },
  };
  return { camp, phones, actions, recordedMarks, pendingSyncs };
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('mark', 'mark', 'mark', 'sync', 'syncInBackground', 'restart', 'changeClock', 'receiveEvent'),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  childIndex: childIndexArbitrary,
  state: stateArbitrary,
  clockErrorHours: fc.integer({ min: -30, max: 30 }),
  eventIndex: fc.nat(),
});

test.each([100, 200, 300])(
  'five phones with dropped and repeated requests, restarts and wrong clocks agree and lose no mark (seed %i)',
  async (seed) => {
    const { camp, phones, actions, recordedMarks, pendingSyncs } = await createSimulation(seed);
    const listHeldMarks = (phone) => [...phone.state.marksByRollCallId.values()].flat();

    for (const step of fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: 200 })) {
      const phone = phones[step.phoneIndex];
      server.clock.advanceTime(5000);
      await actions[step.action](phone, step);
      const ownIds = recordedMarks.filter(({ byUserId }) => byUserId === phone.user.id).map(({ id }) => id);
      expect(listHeldMarks(phone).map(({ id }) => id)).toEqual(expect.arrayContaining(ownIds));
    }
    await Promise.all(pendingSyncs);
    for (const phone of phones) phone.interceptRequest = NETWORK_CONDITIONS.reliable;
    await Promise.all(phones.map((phone) => phone.uploadOutbox()));
    await Promise.all(phones.map((phone) => phone.catchUp()));

    const { rollMarks, rollCalls } = await camp.pullChanges();
    const toSyncedList = (facts) => sortBy(facts, ['id']).map((fact) => ({ ...fact, synced: true }));
    expect(recordedMarks.length).toBeGreaterThan(50);
    for (const { at: _stampedAt, ...mark } of recordedMarks)
      expect(rollMarks.find(({ id }) => id === mark.id)).toMatchObject(mark);
    for (const phone of phones) {
      expect(phone.state.outbox).toEqual([]);
      expect(sortBy(listHeldMarks(phone), ['id'])).toEqual(toSyncedList(rollMarks));
      expect(sortBy(phone.state.facts.rollCalls, ['id'])).toEqual(toSyncedList(rollCalls));
    }
  },
);
