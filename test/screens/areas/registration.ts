import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { DEMO_SESSION_IDS } from '../../../dev/demo/demo-camp';
import { getButton, getField } from '../../support/browser-test';
import { advanceSteps, advanceToReview, fillChildDetails } from '../../support/registration-pages';

function findRegistration(camp, firstName) {
  return camp.server.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .select(['registrations.id', 'childId'])
    .where('firstName', '=', firstName)
    .executeTakeFirstOrThrow();
}

const getTheoPath = async (camp) => `/child/${(await findRegistration(camp, 'Theo')).childId}`;

function createFormEntry(name, advanceForm) {
  async function prepare(page, camp) {
    await fillChildDetails(page, 'Kit', undefined, camp.getDate(-3300));
    await advanceForm?.(page);
  }
  return { name: `form-${name}`, login: 'parent', path: '/register', prepare };
}

export default [
  { name: 'home', login: 'parent', path: '/home' },
  { name: 'home-new-parent', login: 'newParent', path: '/home' },
  createFormEntry('child'),
  createFormEntry('session', (page) => advanceSteps(page, 1, 2)),
  createFormEntry('contacts', (page) => advanceSteps(page, 1, 3)),
  createFormEntry('consents', (page) => advanceSteps(page, 1, 5)),
  createFormEntry('review', (page) => advanceToReview(page, 1)),
  { name: 'child', login: 'parent', path: getTheoPath },
  { name: 'child-contacts', login: 'parent', path: async (camp) => `${await getTheoPath(camp)}/contacts` },
  {
    name: 'child-consents',
    login: 'parent',
    path: async (camp) => `${await getTheoPath(camp)}/consents/${(await findRegistration(camp, 'Theo')).id}`,
  },
  { name: 'child-cancel', login: 'parent', path: getTheoPath, prepare: (page) => getButton(page, /^Cancel/).click() },
  {
    name: 'office-list',
    login: 'admin',
    path: '/registrations',
  },
  {
    name: 'office-waitlist',
    login: 'coordinator',
    path: '/registrations',
    async prepare(page, camp) {
      const coordinator = await camp.signInAs('coordinator');
      await coordinator.call(sessionsRoutes.updateSession, { id: DEMO_SESSION_IDS.full, capacity: 10 });
      await getField(page, 'Session').selectOption(DEMO_SESSION_IDS.full);
      await page.getByRole('checkbox', { name: 'Select Arthur Penrose' }).check();
    },
  },
  {
    name: 'office-detail',
    login: 'admin',
    path: async (camp) => `/registrations/${(await findRegistration(camp, 'Sid')).id}`,
  },
  { name: 'office-late-arrival', login: 'coordinator', path: `/sessions/${DEMO_SESSION_IDS.running}/late-arrival` },
];
