import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { defineArea } from '../platform/area';
import { copyScheduleDay } from './copy-day';
import { getDaySchedule, listClashes } from './read-schedule';
import { setRollCallTimes } from './roll-call-times';
import { createOuting, deleteOuting, updateOuting } from './write-outings';
import { createShift, deleteShift, updateShift } from './write-shifts';

export const scheduleArea = defineArea({
  routes: scheduleRoutes,
  handlers: {
    getDaySchedule,
    listClashes,
    copyScheduleDay,
    setRollCallTimes,
    createOuting,
    updateOuting,
    deleteOuting,
    createShift,
    updateShift,
    deleteShift,
  },
  resources: { outing: { table: 'outings' }, rosterShift: { table: 'rosterShifts' } },
  constraintErrors: {
    outings_group_in_session: { code: 'group_not_in_session', message: 'That group belongs to another session.' },
  },
});
