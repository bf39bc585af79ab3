import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { defineArea } from '../platform/area';
import { moveCampers, setAllocation } from './move-campers';
import { printAllocations } from './print-allocations';
import { getAllocations, listGroups, listRooms } from './read-allocations';
import { createGroup, deleteGroup, updateGroup } from './write-groups';
import { copyRooms, createRoom, createRooms, deleteRoom, updateRoom } from './write-rooms';

export const allocationArea = defineArea({
  routes: allocationRoutes,
  handlers: {
    listGroups,
    createGroup,
    updateGroup,
    deleteGroup,
    listRooms,
    createRoom,
    createRooms,
    copyRooms,
    updateRoom,
    deleteRoom,
    setAllocation,
    getAllocations,
    printAllocations,
    moveCampers,
  },
  resources: { group: { table: 'groups' }, room: { table: 'rooms' } },
  constraintErrors: {
    rooms_within_capacity: { code: 'room_full', message: 'The room is full: all its beds are taken.' },
  },
});
