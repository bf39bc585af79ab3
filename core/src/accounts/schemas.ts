import * as z from 'zod';
import { ALL_ROLES } from './roles';

export const userSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  roles: z.array(z.enum(ALL_ROLES)),
});
export type User = z.output<typeof userSchema>;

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
