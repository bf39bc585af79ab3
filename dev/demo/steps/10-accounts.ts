import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { createOrganisation } from '@bunkbell/server/accounts/organisation';
import { acceptDemoInvite, addDemoUser } from '../add-user';
import { DEMO_TIMEZONE, type DemoCamp } from '../demo-camp';
import { DEMO_LOGINS, DEMO_ORGANISATION_ID, type DemoPerson } from '../logins';

const OTHER_TEAM_MEMBERS: DemoPerson[] = [
  { name: 'Callum Doyle', email: 'callum@larchlake.example', phone: '07700 900111', roles: ['staff'] },
  { name: 'Hana Kovač', email: 'hana@larchlake.example', phone: '07700 900112', roles: ['staff'] },
  { name: 'Idris Bello', email: 'idris@larchlake.example', phone: '07700 900113', roles: ['staff'] },
  { name: 'Megan Pryce', email: 'megan@larchlake.example', phone: '07700 900114', roles: ['staff'] },
  { name: 'Daniel Osei', email: 'daniel@larchlake.example', phone: '07700 900115', roles: ['medic'] },
];

const PENDING_INVITES = [
  { dayOffset: -20, name: 'Ruth Ellery', email: 'ruth.ellery@example.org' },
  { dayOffset: -4, name: 'Bilal Qureshi', email: 'bilal.qureshi@example.org' },
  { dayOffset: -1, name: 'Fiona Tremayne', email: 'fiona.tremayne@example.org' },
];

export default async function seedAccounts(camp: DemoCamp): Promise<void> {
  camp.setTime(-75, '10:00');
  const { admin: firstUser, ...otherLogins } = DEMO_LOGINS;
  const inviteUrl = await createOrganisation(
    camp.server.context,
    { id: DEMO_ORGANISATION_ID, name: 'Larch Lake Camp', currency: 'GBP', timezone: DEMO_TIMEZONE },
    firstUser,
  );
  const admin = await acceptDemoInvite(camp, inviteUrl, firstUser);
  await admin.call(accountsRoutes.updateOrganisation, {
    contactEmail: 'office@larchlake.example',
    contactPhone: '01632 960100',
  });
  for (const person of [...Object.values(otherLogins), ...OTHER_TEAM_MEMBERS]) await addDemoUser(camp, person);

  for (const { dayOffset, ...invitee } of PENDING_INVITES) {
    camp.setTime(dayOffset, '11:20');
    await admin.call(accountsRoutes.createInvite, { ...invitee, roles: ['parent'] });
  }
}
