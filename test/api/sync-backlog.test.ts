import { LIMITS } from '@bunkbell/core/common/limits';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createEmergencyCamp } from '../support/emergency-camp';
import { createSimulatedPhone } from '../support/simulated-phone';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;
let phone;

beforeEach(async () => {
  camp = await createEmergencyCamp(server, 2);
  phone = await createSimulatedPhone(server, camp.coordinator);
});

const recordFact = (kind, fact) => phone.recordFacts({ [kind]: [{ ...phone.createFactFields(), ...fact }] });

/** Queues a whole upload of marks for the first child. */
function fillOutbox(rollCall, state) {
  const mark = { rollCallId: rollCall.id, childId: camp.children[0].id, state };
  const rollMarks = range(LIMITS.syncUploadRecords).map(() => ({ ...phone.createFactFields(), ...mark }));
  return phone.recordFacts({ rollMarks });
}

async function markAllSafeAndEnd(emergency) {
  await fillOutbox(emergency, 'safe');
  await phone.markChild(emergency.id, camp.children[1].id, 'safe');
  await recordFact('emergencyActions', camp.buildAction('end', emergency));
}

test('a safe mark goes in the first upload, ahead of older routine marks', async () => {
  const emergency = await camp.startEmergency();
  const rollCall = { ...phone.createFactFields(), groupId: null, startedAt: camp.getInstant() };
  await recordFact('rollCalls', rollCall);
  await fillOutbox(rollCall, 'present');
  await phone.markChild(emergency.id, camp.children[1].id, 'safe');
  phone.interceptRequest = (send) => send().then(() => Promise.reject(new Error('Connection lost')));

  await expect(phone.uploadOutbox()).rejects.toThrow('Connection lost');

  expect((await camp.getBoard(emergency)).counts.safe).toBe(1);
});

test('an End behind more safe marks than one upload holds is accepted', async () => {
  const emergency = await camp.startEmergency();
  await markAllSafeAndEnd(emergency);

  await phone.uploadOutbox();

  expect(await camp.getBoard(emergency)).toMatchObject({ status: 'ended', counts: { unaccounted: 0 } });
  expect(phone.state.outbox).toEqual([]);
});

test('an emergency started after such an End begins with nobody safe', async () => {
  await markAllSafeAndEnd(await camp.startEmergency());
  camp.advanceMinutes(1);
  const secondStart = camp.buildStart();
  await recordFact('emergencies', secondStart);

  await phone.uploadOutbox();

  expect(await camp.getBoard(secondStart)).toMatchObject({ id: secondStart.id, status: 'active', counts: { safe: 0 } });
});

test('a long emergency that was started and ended offline alarms nobody', async () => {
  const start = camp.buildStart();
  await recordFact('emergencies', start);
  await markAllSafeAndEnd(start);

  await phone.uploadOutbox();
  await server.runJobs();

  expect(await camp.getBoard(start)).toMatchObject({ status: 'ended', counts: { safe: 2 } });
  expect(camp.listPushes(camp.staff)).toEqual([]);
});

test('an all-clear keeps its reason and time when it is uploaded with its marks and a later start', async () => {
  const emergency = await camp.startEmergency();
  for (const child of camp.children) await phone.markChild(emergency.id, child.id, 'safe');
  const end = camp.buildAction('end', emergency);
  await recordFact('emergencyActions', end);
  camp.advanceMinutes(1);
  await recordFact('emergencies', camp.buildStart({ previousId: emergency.id }));

  await phone.uploadOutbox();

  expect(await camp.getBoard(emergency)).toMatchObject({ endReason: 'allClear', endedAt: end.at });
});
