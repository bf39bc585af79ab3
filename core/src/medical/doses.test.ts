import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDoseAlerts, listGiveWarnings, listUnsyncedDevices } from './dose-checks';
import { buildDoses, getDoseState } from './doses';
import { DOSE_OUTCOMES } from './facts';
import { buildRound } from './round';

const getInstant = (time, day = 10) => `2027-07-${day}T${time}:00.000Z`;
const dueAt = getInstant('08:00');
const order = {
  id: 'first',
  lineId: 'first',
  prn: false,
  endedAt: null,
  minIntervalHours: null,
  maxDailyDoses: null,
  dueInstants: [dueAt],
};
const prnOrder = { ...order, prn: true, dueInstants: [], minIntervalHours: 4, maxDailyDoses: 2 };
const prnReplacement = { ...prnOrder, id: 'second' };
const newPrnDose = { order: prnReplacement, dueAt: null, records: [] };

function buildRecord(time, fields) {
  return {
    id: time,
    orderId: 'first',
    dueAt,
    outcome: 'given',
    at: getInstant(time),
    delayMinutes: 0,
    correctsId: null,
    ...fields,
  };
}

const buildPrnDoses = (...times) =>
  buildDoses(
    [prnOrder, prnReplacement],
    times.map((time) => buildRecord(time)),
  );
const listKinds = (entries) => entries.map(({ kind }) => kind);

test('a dose is missed from exactly 60 minutes after it was due', () => {
  expect(getDoseState(buildDoses([order], [])[0], getInstant('09:00'))).toBe('missed');
});

test('records give the same doses in any arrival order', () => {
  const recordArbitrary = fc
    .tuple(fc.constantFrom('08:05', '08:10'), fc.record({ id: fc.uuid(), outcome: fc.constantFrom(...DOSE_OUTCOMES) }))
    .map(([time, fields]) => buildRecord(time, fields));
  const permutationsArbitrary = fc
    .uniqueArray(recordArbitrary, { selector: ({ id }) => id })
    .chain((records) => fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })));

  fc.assert(
    fc.property(permutationsArbitrary, ([records, shuffledRecords]) => {
      expect(buildDoses([order], shuffledRecords)).toEqual(buildDoses([order], records));
    }),
  );
});

test('one dose given under an order and under its replacement is a double dose', () => {
  const records = [buildRecord('08:05'), buildRecord('08:10', { orderId: 'second' })];

  expect(listKinds(listDoseAlerts(buildDoses([order, { ...order, id: 'second' }], records)))).toEqual(['doubleDose']);
});

test('an 08:00 dose given offline and given again at its new time is a double dose', () => {
  const orders = [
    { ...order, endedAt: getInstant('08:20') },
    { ...order, id: 'second' },
  ];
  const records = [buildRecord('08:05'), buildRecord('09:00', { orderId: 'second', dueAt: getInstant('09:00') })];

  expect(listKinds(listDoseAlerts(buildDoses(orders, records)))).toEqual(['doubleDose']);
});

test('a dose given offline after its order was stopped raises an alert', () => {
  const doses = buildDoses([{ ...order, endedAt: getInstant('07:00'), dueInstants: [] }], [buildRecord('08:05')]);

  expect(listKinds(listDoseAlerts(doses))).toEqual(['orderEnded']);
});

test('a dose that is refused and then given raises no alert', () => {
  const records = [buildRecord('08:05', { outcome: 'refused' }), buildRecord('08:20')];

  expect(listDoseAlerts(buildDoses([order], records))).toEqual([]);
});

test.each([
  [['08:00'], getInstant('11:59'), ['tooSoon']],
  [['08:00'], getInstant('12:00'), []],
  [['08:00', '20:00'], getInstant('07:59', 11), ['tooMany']],
  [['08:00', '20:00'], getInstant('08:00', 11), []],
])('after PRN doses at %j under the replaced order, one at %s warns of %j', (times, givenAt, expectedKinds) => {
  expect(listKinds(listGiveWarnings(newPrnDose, buildPrnDoses(...times), givenAt))).toEqual(expectedKinds);
});

test('a PRN dose over the daily limit raises an alert', () => {
  expect(listKinds(listDoseAlerts(buildPrnDoses('08:00', '13:00', '18:00')))).toEqual(['tooMany']);
});

test('a dose entered late counts from when it was given', () => {
  const doses = buildDoses([prnOrder], [buildRecord('11:00', { delayMinutes: 180 })]);

  expect(listGiveWarnings(newPrnDose, doses, getInstant('12:00'))).toEqual([]);
});

test('giving a missed dose of a stopped order warns', () => {
  const [dose] = buildDoses([{ ...order, endedAt: getInstant('09:30') }], []);

  expect(listKinds(listGiveWarnings(dose, [dose], getInstant('10:00')))).toEqual(['orderEnded']);
});

test.each([
  ['08:05', []],
  ['08:20', ['Dan']],
])('at %s an 08:00 dose names the unsynced phones of %j', (time, expectedNames) => {
  const devices = [
    { userName: 'Dan', lastSyncedAt: getInstant('07:40') },
    { userName: 'Eve', lastSyncedAt: getInstant('08:04') },
  ];

  const unsyncedDevices = listUnsyncedDevices(buildDoses([order], [])[0], devices, getInstant(time));

  expect(unsyncedDevices.map(({ userName }) => userName)).toEqual(expectedNames);
});

test('a dose due at 23:30 is still on the round at 00:10', () => {
  const dueInstants = [getInstant('23:30'), getInstant('23:30', 11)];

  const round = buildRound(buildDoses([{ ...order, dueInstants }], []), getInstant('00:10', 11));

  expect(round).toMatchObject({ due: [{ dueAt: dueInstants[0] }], upcoming: [{ dueAt: dueInstants[1] }] });
});

test('the round lists the most overdue dose first', () => {
  const doses = buildDoses([{ ...order, dueInstants: [getInstant('08:30'), dueAt] }], []);

  expect(buildRound(doses, getInstant('08:40')).due[0].dueAt).toBe(dueAt);
});

test('a recorded dose keeps its position until the round is opened again', () => {
  const doses = buildDoses([order], [buildRecord('08:05')]);

  expect(buildRound(doses, getInstant('08:06'), getInstant('08:01'))).toMatchObject({ due: [{ dueAt }], recorded: [] });
  expect(buildRound(doses, getInstant('08:06'))).toMatchObject({ due: [], recorded: [{ dueAt }] });
});
