import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';

const DAY_OFFSETS = [-2, -1, 0, 1, 2, 3, 4];

const ACTIVITIES = [
  { title: 'Canoeing', place: 'Boathouse' },
  { title: 'Ridge walk', place: 'Larch Fell' },
  { title: 'Archery', place: 'Top field' },
  { title: 'Den building', place: 'Beech Wood' },
  { title: 'Raft racing', place: 'North shore' },
  { title: 'Climbing', place: 'Old quarry' },
  { title: 'Pond dipping', place: 'Mill pond' },
  { title: 'Orienteering', place: 'Heron Island' },
];

const OUTING_SLOTS = [
  { startTime: '09:30', endTime: '12:00' },
  { startTime: '14:00', endTime: '16:30' },
];

const DUTIES = [
  { role: 'Kitchen and dining hall', startTime: '07:00', endTime: '14:00' },
  { role: 'Waterfront lifeguard', startTime: '09:00', endTime: '17:00' },
  { role: 'Evening programme', startTime: '16:00', endTime: '22:00' },
  { role: 'Night duty', startTime: '22:00', endTime: '07:00' },
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export default async function seedSchedule(camp: DemoCamp): Promise<void> {
  camp.setTime(-5, '11:00');
  const sessionId = DEMO_SESSION_IDS.running;
  const coordinator = await camp.signInAs('coordinator');
  const medic = await camp.signInAs('medic');
  const date = camp.getDate(0);
  const { groups, staff } = await coordinator.call(scheduleRoutes.getDaySchedule, { id: sessionId, date });

  await coordinator.call(scheduleRoutes.setRollCallTimes, {
    id: sessionId,
    times: ['08:00', '12:30', '18:00', '21:00'],
  });

  const leaderIds = new Set(groups.flatMap((group) => group.leaderId ?? []));
  const otherStaff = staff.filter(({ id }) => !leaderIds.has(id) && id !== coordinator.id && id !== medic.id);
  const shifts = [
    { userId: coordinator.id, role: 'Duty coordinator', startTime: '07:30', endTime: '21:30' },
    { userId: medic.id, role: 'Clinic', startTime: '07:30', endTime: '21:00' },
    ...[...leaderIds].map((userId) => ({ userId, role: 'Group leader', startTime: '07:30', endTime: '17:00' })),
    ...[...leaderIds].map((userId) => ({ userId, role: 'Cabin duty', startTime: '19:30', endTime: '22:00' })),
    ...otherStaff.map(({ id }, index) => ({ userId: id, ...getCyclicItem(DUTIES, index) })),
  ];
  await Promise.all(shifts.map((shift) => coordinator.call(scheduleRoutes.createShift, { ...shift, sessionId, date })));
  await coordinator.call(scheduleRoutes.copyScheduleDay, {
    id: sessionId,
    fromDate: date,
    toDates: DAY_OFFSETS.map(camp.getDate),
  });

  const outings = DAY_OFFSETS.flatMap((dayOffset) =>
    groups.map((group, groupIndex) => ({
      ...getCyclicItem(ACTIVITIES, groupIndex + dayOffset + ACTIVITIES.length),
      // The children arrive on the first morning.
      ...getCyclicItem(OUTING_SLOTS, dayOffset === DAY_OFFSETS[0] ? 1 : groupIndex),
      sessionId,
      groupId: group.id,
      leaderId: group.leaderId,
      date: camp.getDate(dayOffset),
    })),
  );
  await Promise.all(outings.map((outing) => coordinator.call(scheduleRoutes.createOuting, outing)));
}
