import * as z from 'zod';
import { instantSchema } from '../common/fields';
import { ALL_ROLES } from './roles';

const userSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  roles: z.array(z.enum(ALL_ROLES)),
});
export type User = z.output<typeof userSchema>;

/** Someone invited or imported by email alone is listed under that email until they join. */
export function hasKnownName(user: Pick<User, 'name' | 'email'>): boolean {
  return user.name !== user.email;
}

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  contactEmail: z.string().nullable(),
  contactPhone: z.string().nullable(),
});
export type Organisation = z.output<typeof organisationSchema>;

export const profileSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  /** Which optional gateways the server was started with. */
  capabilities: z.object({ payments: z.boolean(), push: z.boolean() }),
});
export type Profile = z.output<typeof profileSchema>;

export const signInResultSchema = z.object({ token: z.string(), roles: userSchema.shape.roles, user: userSchema });
export type SignInResult = z.output<typeof signInResultSchema>;

export const ACCOUNT_STATUSES = ['active', 'invited', 'notInvited', 'removed'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const LINK_PURPOSES = ['invite', 'reset'] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];

/** A user as the office sees them. */
export const personSchema = userSchema.extend({
  status: z.enum(ACCOUNT_STATUSES),
  invitedAt: instantSchema.nullable(),
  /** Why an invited user cannot join with the invite that was last sent. */
  inviteProblem: z.enum(['expired', 'undelivered']).nullable(),
  children: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type Person = z.output<typeof personSchema>;

export const personDetailSchema = personSchema.extend({
  deviceCount: z.number(),
  lastActiveAt: instantSchema.nullable(),
});
export type PersonDetail = z.output<typeof personDetailSchema>;

export const guardianSchema = personSchema
  .pick({ id: true, name: true, email: true, phone: true, status: true, inviteProblem: true })
  .extend({ isFirstGuardian: z.boolean() });
export type Guardian = z.output<typeof guardianSchema>;

export const SETUP_STEPS = ['contact', 'session', 'fees', 'team', 'families', 'open'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const setupSchema = z.object({
  completedSteps: z.array(z.enum(SETUP_STEPS)),
  firstSessionId: z.string().nullable(),
  isCurrencyLocked: z.boolean(),
});
export type Setup = z.output<typeof setupSchema>;
