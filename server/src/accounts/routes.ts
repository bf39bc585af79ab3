import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { defineArea } from '../platform/area';
import { deleteExpiredAccountRecords } from './expired-records';
import { requestPasswordReset, sendPasswordResetJob } from './forgot-password';
import { linkGuardian, listGuardians, unlinkGuardian } from './guardians';
import { createInvite, createInvites, EmailTakenError, sendInvites, sendPendingInvites } from './invites';
import { checkLink } from './links';
import { getRegionOptions, getSetup, updateOrganisation } from './organisation';
import { getProfile, updateProfile } from './profile';
import { deletePushToken, setPushToken, unregisterPushTokenJob } from './push-token';
import { countUsers, getUser, listUsers } from './read-people';
import { acceptInvite, changePassword, resetPassword } from './set-password';
import { signIn } from './sign-in';
import { signOut, signOutOtherDevices } from './sign-out';
import { removeUser, signOutUser, updateUser } from './write-people';

export const accountsArea = defineArea({
  routes: accountsRoutes,
  handlers: {
    signIn,
    checkLink,
    acceptInvite,
    requestPasswordReset,
    resetPassword,
    signOut,
    signOutOtherDevices,
    getProfile,
    updateProfile,
    changePassword,
    setPushToken,
    deletePushToken,
    createInvite,
    createInvites,
    sendInvites,
    sendPendingInvites,
    listUsers,
    countUsers,
    getUser,
    updateUser,
    removeUser,
    signOutUser,
    listGuardians,
    linkGuardian,
    unlinkGuardian,
    updateOrganisation,
    getRegionOptions,
    getSetup,
  },
  resources: { user: { table: 'users' } },
  jobs: [sendPasswordResetJob, unregisterPushTokenJob],
  sweeps: { deleteExpiredAccountRecords },
  constraintErrors: { users_email_key: new EmailTakenError() },
});
