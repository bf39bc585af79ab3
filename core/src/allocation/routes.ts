import * as z from 'zod';
import { idSchema } from '../common/fields';
import type { RouteTable } from '../common/route';
import { registrationSchema } from '../registration/schemas';
import { groupRoutes } from './group-routes';
import { roomRoutes } from './room-routes';
import { ALLOCATION_KINDS, allocationsSchema, moveSchema } from './schemas';

const MAX_MOVES_PER_REQUEST = 5000;

export const allocationRoutes = {
  ...groupRoutes,
  ...roomRoutes,
  setAllocation: {
    method: 'PUT',
    path: '/registrations/:id/allocation',
    summary: 'Set a child’s group, room or both. An omitted field is kept, and null clears it',
    access: ['coordinator'],
    input: z.object({ id: idSchema, groupId: idSchema.nullish(), roomId: idSchema.nullish() }),
    references: { id: 'registration', groupId: 'group', roomId: 'room' },
    output: registrationSchema,
  },
  getAllocations: {
    method: 'GET',
    path: '/allocations',
    summary: 'A session’s rooms and groups, and every child who holds a place in it',
    access: ['coordinator'],
    input: z.object({ sessionId: idSchema }),
    references: { sessionId: 'session' },
    output: allocationsSchema,
  },
  printAllocations: {
    method: 'GET',
    path: '/allocations/pdf',
    summary: 'A session’s room lists or group lists, as a PDF',
    access: ['coordinator'],
    input: z.object({ sessionId: idSchema, kind: z.enum(ALLOCATION_KINDS) }),
    references: { sessionId: 'session' },
    output: 'file',
  },
  moveCampers: {
    method: 'POST',
    path: '/allocations/moves',
    summary: 'Move children between rooms or between groups, all or none. Refused if a child is no longer at `fromId`',
    access: ['coordinator'],
    input: z.object({
      sessionId: idSchema,
      kind: z.enum(ALLOCATION_KINDS),
      moves: z
        .array(moveSchema)
        .min(1)
        .max(MAX_MOVES_PER_REQUEST)
        .refine(
          (moves) => new Set(moves.map((move) => move.registrationId)).size === moves.length,
          'Move each child only once',
        ),
    }),
    references: { sessionId: 'session' },
    output: allocationsSchema,
  },
} as const satisfies RouteTable;
