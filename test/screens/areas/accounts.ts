import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { DEMO_SESSION_IDS } from '../../../dev/demo/demo-camp';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { invitePerson, readLinkToken } from '../../support/account-links';
import { getButton } from '../../support/browser-test';

async function getPersonPath(camp, email) {
  const { id } = await camp.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirstOrThrow();
  return `/people/${id}`;
}

async function createInvitePath(camp) {
  const invitee = { name: 'Nadia Haddad', email: 'nadia.haddad@example.org' };
  return `/invite?token=${(await invitePerson(camp.server, await camp.signInAs('admin'), invitee)).linkToken}`;
}

async function createResetPath({ server }) {
  const { email } = DEMO_LOGINS.newParent;
  await server.anonymous.call(accountsRoutes.requestPasswordReset, { email });
  return `/reset-password?token=${await readLinkToken(server, email)}`;
}

export default [
  { name: 'sign-in', path: '/sign-in' },
  { name: 'forgot-password', path: '/forgot-password' },
  { name: 'accept-invite', path: createInvitePath },
  { name: 'reset-password', path: createResetPath },
  { name: 'account', login: 'staffParent', path: '/account' },
  {
    name: 'change-password',
    login: 'parent',
    path: '/account',
    prepare: (page) => getButton(page, 'Change password').click(),
  },
  { name: 'people', login: 'admin', path: '/people' },
  { name: 'invite', login: 'admin', path: '/people?invite=parent' },
  { name: 'person', login: 'admin', path: (camp) => getPersonPath(camp, DEMO_LOGINS.parent.email) },
  {
    name: 'person-picker',
    login: 'coordinator',
    path: `/sessions/${DEMO_SESSION_IDS.running}/late-arrival`,
    prepare: (page) => getButton(page, 'Parent').click(),
  },
  { name: 'settings', login: 'admin', path: '/settings' },
];
