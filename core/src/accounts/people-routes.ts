import * as z from 'zod';
import { createOptionalTextSchema, idSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { createPageSchema, pageInputFields } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { inviteeSchema, inviteSchema, MAX_INVITES_PER_REQUEST, rolesSchema } from './inputs';
import { ALL_ROLES, OFFICE_ROLES } from './roles';
import { ACCOUNT_STATUSES, guardianSchema, personDetailSchema, personSchema } from './schemas';

const personRoute = {
  path: '/users/:id',
  access: ['admin'],
  input: z.object({ id: idSchema }),
  references: { id: 'user' },
  output: personDetailSchema,
} as const;

const guardiansRoute = {
  path: '/children/:childId/guardians',
  references: { childId: 'child' },
  output: createPageSchema(guardianSchema),
} as const;

export const peopleRoutes = {
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Invite one person by mail',
    access: ['admin'],
    input: inviteSchema.extend({ id: idSchema.optional() }),
    output: personSchema,
  },
  createInvites: {
    method: 'POST',
    path: '/invites/bulk',
    summary: 'Invite several people with the same roles. Emails that already have an account are skipped',
    access: ['admin'],
    input: z.object({
      id: idSchema.optional(),
      people: z
        .array(inviteeSchema.partial({ name: true }))
        .min(1)
        .max(MAX_INVITES_PER_REQUEST),
      roles: rolesSchema,
    }),
    output: z.object({ invitedCount: z.number(), skippedEmails: z.array(z.string()) }),
  },
  sendInvites: {
    method: 'POST',
    path: '/invites/send',
    summary: 'Mail a new invite to each of these users who has not joined. Their earlier links stop working',
    access: ['admin'],
    input: z.object({ id: idSchema.optional(), userIds: z.array(idSchema).min(1).max(LIMITS.importRows) }),
    references: { userIds: 'user' },
    output: z.object({ invitedCount: z.number() }),
  },
  sendPendingInvites: {
    method: 'POST',
    path: '/invites/send-pending',
    summary: 'Mail a new invite to everyone in this status',
    access: ['admin'],
    input: z.object({ id: idSchema.optional(), status: z.enum(['invited', 'notInvited']) }),
    output: z.object({ invitedCount: z.number() }),
  },
  listUsers: {
    method: 'GET',
    path: '/users',
    summary:
      'People by name. `search` also matches emails and children; the role `staff` includes coordinators and medics',
    access: OFFICE_ROLES,
    input: z.object({
      search: createOptionalTextSchema(100).optional(),
      role: z.enum(ALL_ROLES).optional(),
      status: z.enum(ACCOUNT_STATUSES).optional(),
      ...pageInputFields,
    }),
    output: createPageSchema(personSchema),
  },
  countUsers: {
    method: 'GET',
    path: '/user-counts',
    summary: 'The number of people in each account status',
    access: ['admin'],
    input: emptySchema,
    output: z.record(z.enum(ACCOUNT_STATUSES), z.number()),
  },
  getUser: { ...personRoute, method: 'GET', summary: 'One person', access: OFFICE_ROLES },
  updateUser: {
    ...personRoute,
    method: 'PATCH',
    summary: 'Change a person’s roles, or correct the name or email of one who has not joined',
    input: inviteSchema.partial().extend({ id: idSchema }),
  },
  removeUser: { ...personRoute, method: 'DELETE', summary: 'Remove a person’s access, or revoke their invite' },
  signOutUser: {
    ...personRoute,
    method: 'POST',
    path: '/users/:id/sign-out',
    summary: 'Revoke every token of a person, such as one who lost a phone',
  },
  listGuardians: {
    ...guardiansRoute,
    method: 'GET',
    summary: 'A child’s guardians, the first guardian first',
    access: OFFICE_ROLES,
    input: z.object({ childId: idSchema }),
  },
  linkGuardian: {
    ...guardiansRoute,
    method: 'POST',
    summary: 'Link another guardian to a child, inviting them if they are new. Every guardian is told',
    access: ['admin'],
    input: inviteeSchema.extend({ childId: idSchema }),
  },
  unlinkGuardian: {
    ...guardiansRoute,
    method: 'DELETE',
    path: '/children/:childId/guardians/:userId',
    summary: 'Unlink a guardian from a child who has another',
    access: ['admin'],
    input: z.object({ childId: idSchema, userId: idSchema }),
    references: { childId: 'child', userId: 'user' },
  },
} as const satisfies RouteTable;
