import * as z from 'zod';
import { createTextSchema, emailSchema, phoneSchema } from '../common/fields';
import { ALL_ROLES } from './roles';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
export const MAX_INVITES_PER_REQUEST = 1000;

const existingPasswordSchema = z.string().min(1, 'Enter your password').max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH)
  .refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const linkTokenSchema = z.string().min(1).max(200);
export const personNameSchema = createTextSchema(100, 'Enter a name');

export const rolesSchema = z
  .array(z.enum(ALL_ROLES))
  .min(1, 'Choose at least one role')
  .max(ALL_ROLES.length)
  .overwrite((roles) => ALL_ROLES.filter((role) => roles.includes(role)));

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export const forgotPasswordSchema = z.object({ email: emailSchema });
export const redeemLinkSchema = z.object({ token: linkTokenSchema, password: newPasswordSchema });
export const acceptInviteSchema = redeemLinkSchema.extend({ name: personNameSchema.optional() });
export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export const ownDetailsSchema = z.object({ name: personNameSchema, phone: phoneSchema.nullable() });

export const inviteeSchema = z.object({ email: emailSchema, name: personNameSchema });
export type Invitee = z.output<typeof inviteeSchema>;
export const inviteSchema = inviteeSchema.extend({ roles: rolesSchema });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const organisationFieldsSchema = z.object({
  name: createTextSchema(100, 'Enter the organisation’s name'),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a currency code like GBP'),
  // Abbreviations and offsets are refused: they follow no clock changes, and PostgreSQL reads them differently.
  timezone: z
    .string()
    .max(64)
    .refine((name) => /^UTC$|\//.test(name) && isTimeZone(name), 'Use a time zone like Europe/London'),
  contactEmail: emailSchema.nullable(),
  contactPhone: phoneSchema.nullable(),
});
