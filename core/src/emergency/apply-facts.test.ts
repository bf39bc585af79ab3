import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEmergencyFacts } from './apply-facts';
import { createUndecidedEmergency, isDeclared } from './emergency';

const getInstant = (minute) => new Date(Date.UTC(2027, 6, 12, 3, minute)).toISOString();

function buildStart(id, minute, { role = 'coordinator', ...fields } = {}) {
  const start = { id, sessionId: 'session', type: 'evacuation', isDrill: false, startedAt: getInstant(minute) };
  return createUndecidedEmergency({ ...start, ...fields }, { id: 'user', roles: [role] });
}

function buildAction(kind, emergencyId, minute, targetId = null) {
  return { id: `${kind}-${emergencyId}`, kind, emergencyId, targetId, at: getInstant(minute), byUserId: 'user' };
}

/** Applies each record as an upload of its own, and returns the emergencies by id. */
function applyInTurn(records) {
  let emergencies = [];
  for (const record of records) {
    const [starts, actions] = record.kind ? [[], [record]] : [[record], []];
    ({ emergencies } = applyEmergencyFacts([...emergencies, ...starts], actions, () => true));
  }
  return Object.fromEntries(emergencies.map((emergency) => [emergency.id, emergency]));
}

const anyId = fc.nat(7).map(String);
const anyHistory = fc
  .array(
    fc.record({
      kind: fc.constantFrom('start', 'start', 'start', 'end', 'join', 'file'),
      minute: fc.nat(6),
      type: fc.constantFrom('evacuation', 'lockdown'),
      isDrill: fc.boolean(),
      role: fc.constantFrom('coordinator', 'staff'),
      previousId: anyId,
      emergencyId: anyId,
    }),
    { minLength: 4, maxLength: 16 },
  )
  .map((steps) =>
    applyInTurn(
      steps.map(({ kind, minute, emergencyId, ...fields }, index) =>
        kind === 'start'
          ? buildStart(String(index), minute, fields)
          : buildAction(kind, emergencyId, minute, fields.previousId),
      ),
    ),
  );

function checkEveryHistory(assertHistory) {
  fc.assert(fc.property(anyHistory, assertHistory), { numRuns: 2000 });
}

test('no history leaves two emergencies active', () => {
  checkEveryHistory((emergenciesById) => {
    expect(Object.values(emergenciesById).filter(({ status }) => status === 'active').length).toBeLessThan(2);
  });
});

test('no history counts a drill for a real emergency, or a roll call for one that was never declared', () => {
  checkEveryHistory((emergenciesById) => {
    for (const rollCall of Object.values(emergenciesById).filter(({ status }) => status === 'joined')) {
      const target = emergenciesById[rollCall.joinedToId];
      expect(isDeclared(target) && (target.isDrill || !rollCall.isDrill)).toBe(true);
    }
  });
});

test('a drill never replaces a real emergency', () => {
  const { emergency } = applyInTurn([
    buildStart('emergency', 0),
    buildStart('drill', 5, { isDrill: true, previousId: 'emergency' }),
  ]);
  expect(emergency.status).toBe('active');
});

test('a stand-down between a roll call and the emergency keeps it from joining by itself', () => {
  const { earlyAlarm } = applyInTurn([
    buildStart('otherAlarm', 0, { role: 'staff' }),
    buildAction('file', 'otherAlarm', 1),
    buildStart('emergency', 2),
    buildStart('earlyAlarm', 0, { role: 'staff' }),
  ]);
  expect(earlyAlarm.status).toBe('pending');
});

test('a recount begun offline does not inherit the marks of the emergency that its first count joined', () => {
  const { recount } = applyInTurn([
    buildStart('emergency', 0),
    buildStart('firstCount', 1),
    buildStart('recount', 5, { previousId: 'firstCount' }),
  ]);
  expect(recount.status).toBe('pending');
});

test('an end made offline does not close an emergency that someone has raised again since', () => {
  const { emergency } = applyInTurn([
    buildStart('emergency', 0),
    buildStart('alarm', 9, { role: 'staff' }),
    buildAction('end', 'emergency', 5),
  ]);
  expect(emergency.status).toBe('active');
});
