import * as z from 'zod';
import { TEAM_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import { createPageSchema } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { MAX_ROOMS_PER_BATCH, roomFieldsSchema, roomSchema } from './schemas';

const newRoomSchema = roomFieldsSchema.extend({ id: idSchema.optional() });

export const roomRoutes = {
  listRooms: {
    method: 'GET',
    path: '/rooms',
    summary: 'All of a session’s rooms, by building and name',
    access: TEAM_ROLES,
    input: z.object({ sessionId: idSchema }),
    references: { sessionId: 'session' },
    output: createPageSchema(roomSchema),
  },
  createRoom: {
    method: 'POST',
    path: '/rooms',
    summary: 'Create a room',
    access: ['coordinator'],
    input: newRoomSchema.extend({ sessionId: idSchema }),
    references: { sessionId: 'session' },
    output: roomSchema,
  },
  createRooms: {
    method: 'POST',
    path: '/rooms/batch',
    summary: 'Create several rooms. Answers with all of the session’s rooms',
    access: ['coordinator'],
    input: z.object({ sessionId: idSchema, rooms: z.array(newRoomSchema).min(1).max(MAX_ROOMS_PER_BATCH) }),
    references: { sessionId: 'session' },
    output: createPageSchema(roomSchema),
  },
  copyRooms: {
    method: 'POST',
    path: '/rooms/copy',
    summary: 'Copy the rooms that another session has and this one lacks. Answers with all of this session’s rooms',
    access: ['coordinator'],
    input: z.object({ sessionId: idSchema, sourceSessionId: idSchema }),
    references: { sessionId: 'session', sourceSessionId: 'session' },
    output: createPageSchema(roomSchema),
  },
  updateRoom: {
    method: 'PATCH',
    path: '/rooms/:id',
    summary: 'Change a room’s name, building or beds',
    access: ['coordinator'],
    input: roomFieldsSchema.partial().extend({ id: idSchema }),
    references: { id: 'room' },
    output: roomSchema,
  },
  deleteRoom: {
    method: 'DELETE',
    path: '/rooms/:id',
    summary: 'Delete a room. Its children become unallocated',
    access: ['coordinator'],
    input: z.object({ id: idSchema }),
    references: { id: 'room' },
    output: emptySchema,
  },
} as const satisfies RouteTable;
