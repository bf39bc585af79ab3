import * as z from 'zod';
import { createTextSchema } from '../common/fields';
import { emptySchema, type RouteTable } from '../common/route';
import {
  acceptInviteSchema,
  changePasswordSchema,
  forgotPasswordSchema,
  linkTokenSchema,
  ownDetailsSchema,
  redeemLinkSchema,
  signInSchema,
} from './inputs';
import { ALL_ROLES } from './roles';
import { LINK_PURPOSES, profileSchema, signInResultSchema } from './schemas';

const publicAction = { method: 'POST', access: 'public' } as const;
const privateAction = { access: ALL_ROLES, input: emptySchema, output: emptySchema, skipsChangeEvent: true } as const;

export const ownAccountRoutes = {
  signIn: {
    ...publicAction,
    path: '/auth/login',
    summary: 'Exchange an email and password for a token',
    input: signInSchema,
    output: signInResultSchema,
  },
  checkLink: {
    ...publicAction,
    path: '/auth/check-link',
    summary: 'Whom an invite or reset link is for. The link stays usable',
    input: z.object({ token: linkTokenSchema, purpose: z.enum(LINK_PURPOSES) }),
    output: z.object({ email: z.string(), name: z.string(), organisationName: z.string() }),
  },
  acceptInvite: {
    ...publicAction,
    path: '/auth/accept-invite',
    summary: 'Set a first password with an invite’s token, and sign in',
    input: acceptInviteSchema,
    output: signInResultSchema,
  },
  requestPasswordReset: {
    ...publicAction,
    path: '/auth/forgot-password',
    summary: 'Mail a reset link. The reply is the same for every email',
    input: forgotPasswordSchema,
    output: emptySchema,
  },
  resetPassword: {
    ...publicAction,
    path: '/auth/reset-password',
    summary: 'Set a new password with a reset link’s token, revoke every sign-in, and sign in',
    input: redeemLinkSchema,
    output: signInResultSchema,
  },
  signOut: { ...privateAction, method: 'POST', path: '/auth/logout', summary: 'Revoke the calling token' },
  signOutOtherDevices: {
    ...privateAction,
    method: 'POST',
    path: '/auth/logout-others',
    summary: 'Revoke all of the caller’s tokens except the calling one',
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their organisation',
    access: ALL_ROLES,
    input: emptySchema,
    output: profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the caller’s name or phone number',
    access: ALL_ROLES,
    input: ownDetailsSchema.partial(),
    output: profileSchema,
  },
  changePassword: {
    ...privateAction,
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the caller’s password, and revoke their other tokens',
    input: changePasswordSchema,
  },
  setPushToken: {
    ...privateAction,
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Store this device’s push token, and register it with the push gateway',
    input: z.object({ token: createTextSchema(4096) }),
  },
  deletePushToken: {
    ...privateAction,
    method: 'DELETE',
    path: '/me/push-token',
    summary: 'Forget this device’s push token',
  },
} as const satisfies RouteTable;
