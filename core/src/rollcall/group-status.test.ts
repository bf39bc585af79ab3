import { describe, expect, test } from 'vitest';
import { listPeriodsOnDate } from './day-plan';
import { listGroupStatuses } from './group-status';
import { getScheduledRollCallId } from './schedule';
import { tallyRollCall } from './tally';

const toInstant = (time) => `2027-07-10T${time}:00.000Z`;
const [MORNING_SLOT, NOON_SLOT] = ['08:00', '12:00'].map((time) => ({
  date: '2027-07-10',
  time,
  dueAt: toInstant(time),
}));

function buildChild(id, fields = {}) {
  return { id, groupId: 'otters', status: 'checkedIn', checkedInAt: toInstant('06:00'), ...fields };
}

function buildRoster(children = [buildChild('ada'), buildChild('ben')]) {
  const groups = [
    { id: 'badgers', leaderId: 'lena' },
    { id: 'otters', leaderId: 'sam' },
  ];
  return { children, groups, rooms: [], staff: [], rollCallSlots: [MORNING_SLOT, NOON_SLOT] };
}

function buildRollCall(startTime, markedChildIds, fields = {}) {
  const startedAt = toInstant(startTime);
  const marksByChildId = new Map(
    markedChildIds.map((childId) => [childId, { childId, state: 'present', at: startedAt }]),
  );
  return {
    groupId: 'otters',
    dueAt: null,
    startedAt,
    closedAt: null,
    unmarkedChildIds: null,
    marksByChildId,
    ...fields,
  };
}

function getOttersStatus(time, rollCalls = [], roster = buildRoster()) {
  return listGroupStatuses(roster, rollCalls, toInstant(time), 'sam')[0];
}

describe('listGroupStatuses', () => {
  test('the user’s own group comes first, and the children without a group last', () => {
    const roster = buildRoster([null, 'badgers', 'otters'].map((groupId) => buildChild(String(groupId), { groupId })));
    const statuses = listGroupStatuses(roster, [], toInstant('07:00'), 'sam');
    expect(statuses.map(({ group }) => group?.id)).toEqual(['otters', 'badgers', undefined]);
  });

  test.each([
    ['07:29', undefined, undefined],
    ['07:30', MORNING_SLOT, undefined],
    ['08:14', MORNING_SLOT, undefined],
    ['08:15', MORNING_SLOT, MORNING_SLOT],
    ['11:45', NOON_SLOT, MORNING_SLOT],
  ])('a roll call opens 30 minutes early and is overdue after 15 (at %s)', (time, dueSlot, overdueSlot) => {
    expect(getOttersStatus(time)).toMatchObject({ dueSlot, overdueSlot });
  });

  test('a roll call that is started but not completed is still overdue', () => {
    expect(getOttersStatus('08:20', [buildRollCall('08:01', ['ada'])]).overdueSlot).toBe(MORNING_SLOT);
  });

  test('a complete roll call on the spot stands in for the scheduled one', () => {
    const status = getOttersStatus('09:30', [buildRollCall('09:00', ['ada', 'ben'])]);
    expect(status).toMatchObject({ dueSlot: undefined, overdueSlot: undefined });
  });

  test('the last count is no longer shown once the next roll call opens', () => {
    const status = getOttersStatus('11:45', [buildRollCall('08:01', ['ada', 'ben'])]);
    expect(status).toMatchObject({ tally: undefined, dueSlot: NOON_SLOT });
  });

  test('a group is not overdue for a roll call before its children arrived', () => {
    const roster = buildRoster([buildChild('ada', { checkedInAt: toInstant('10:00') })]);
    expect(getOttersStatus('10:30', [], roster).overdueSlot).toBeUndefined();
  });
});

describe('tallyRollCall', () => {
  test('nobody is present by default', () => {
    expect(tallyRollCall(buildRoster(), buildRollCall('08:00', []), true).counts).toMatchObject({
      present: 0,
      unmarked: 2,
    });
  });

  test('a finished roll call keeps its children after they move between groups', () => {
    const roster = buildRoster([buildChild('ada'), buildChild('ben', { groupId: 'badgers' }), buildChild('newcomer')]);
    const rollCall = buildRollCall('08:00', ['ada'], { closedAt: toInstant('08:05'), unmarkedChildIds: ['ben'] });
    expect(tallyRollCall(roster, rollCall, true).children.map(({ id }) => id)).toEqual(['ada', 'ben']);
  });
});

test('a scheduled roll call’s id is fixed, so that phones on different releases agree on it', () => {
  expect(getScheduledRollCallId('session', 'otters', MORNING_SLOT)).toBe('f6fcfefa-cef3-5cbb-a0d4-2845e04a5206');
});

test('a night shift is listed on both of its dates in the camp’s time zone', () => {
  const shifts = [{ startAt: '2027-07-11T03:00:00.000Z', endAt: '2027-07-11T12:00:00.000Z' }];
  const dates = ['2027-07-09', '2027-07-10', '2027-07-11', '2027-07-12'];
  expect(dates.map((date) => listPeriodsOnDate(shifts, date, 'America/Chicago').length)).toEqual([0, 1, 1, 0]);
});
